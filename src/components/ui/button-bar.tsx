import { Children, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { GAP } from "../../lib/tokens"

const styles = StyleSheet.create({
    bar: { flexDirection: "row", flexWrap: "wrap", columnGap: GAP.small },
    place: { flexGrow: 1, maxWidth: "100%" },
})

/** Buttons side by side, which wrap when the text is large. */
export function ButtonBar({ children }: { children: ReactNode }): ReactNode {
    return <View style={styles.bar}>{Children.map(children, (child) => child && <View style={styles.place}>{child}</View>)}</View>
}

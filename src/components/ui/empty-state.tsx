import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { GAP } from "../../lib/tokens"
import { AppText } from "./app-text"

const styles = StyleSheet.create({
    empty: { alignItems: "center", gap: GAP.small, padding: GAP.wide },
    centred: { textAlign: "center" },
})

/** Says that there is nothing here, and what to do next. */
export function EmptyState({ title, advice, children }: { title: string; advice: string; children?: ReactNode }): ReactNode {
    return (
        <View style={styles.empty}>
            <AppText kind="itemTitle" style={styles.centred}>
                {title}
            </AppText>
            <AppText colour="faded" style={styles.centred}>
                {advice}
            </AppText>
            {children}
        </View>
    )
}

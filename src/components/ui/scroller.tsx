import type { ReactNode } from "react"
import { ScrollView, StyleSheet } from "react-native"
import { GAP } from "../../lib/tokens"

const styles = StyleSheet.create({ content: { gap: GAP.large, paddingHorizontal: GAP.large, paddingTop: GAP.tiny, paddingBottom: GAP.wide } })

/** The scrolling body of a page or panel. Its buttons work on the first tap while the keyboard is open. */
export function Scroller({ children }: { children: ReactNode }): ReactNode {
    return (
        <ScrollView contentContainerStyle={styles.content} keyboardShouldPersistTaps="handled">
            {children}
        </ScrollView>
    )
}

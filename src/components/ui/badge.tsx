import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { usePalette } from "../../context/PaletteContext"
import { CORNER, GAP, tinted, type Tone } from "../../lib/tokens"
import { AppText } from "./app-text"

const styles = StyleSheet.create({
    badge: { flexDirection: "row", alignItems: "center", gap: 6, paddingHorizontal: GAP.small, paddingVertical: 1, borderWidth: 1, borderRadius: CORNER.round },
    dot: { width: 6, height: 6, borderRadius: CORNER.round },
})

/** A pill with a dot and a word. */
export function Badge({ tone, children }: { tone: Tone; children: string }): ReactNode {
    const palette = usePalette()
    return (
        <View style={[styles.badge, { borderColor: tinted(palette[tone]).borderColor, backgroundColor: palette.card }]}>
            <View style={[styles.dot, { backgroundColor: palette[tone] }]} />
            <AppText kind="overline" colour={tone}>
                {children}
            </AppText>
        </View>
    )
}

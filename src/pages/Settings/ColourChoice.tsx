import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { CheckIcon } from "../../components/ui/icons"
import { Touchable } from "../../components/ui/touchable"
import { OUTLINE_COLOURS } from "../../lib/settings"
import { CORNER, GAP, PALETTES } from "../../lib/tokens"

const styles = StyleSheet.create({
    choices: { flexDirection: "row", flexWrap: "wrap", gap: GAP.small },
    target: { alignItems: "center", justifyContent: "center" },
    swatch: { width: 36, height: 36, alignItems: "center", justifyContent: "center", borderRadius: CORNER.round },
})

/** The outline colours, with a tick on the chosen one. */
export function ColourChoice({ value, onChange }: { value: string; onChange(colour: string): void }): ReactNode {
    return (
        <View role="radiogroup" aria-label="Overlay colour" style={styles.choices}>
            {Object.entries(OUTLINE_COLOURS).map(([name, colour]) => (
                <Touchable key={name} role="radio" label={name} aria-checked={colour === value} onPress={() => onChange(colour)} style={styles.target}>
                    <View style={[styles.swatch, { backgroundColor: colour }]}>{colour === value && <CheckIcon size={20} color={PALETTES.dark.page} />}</View>
                </Touchable>
            ))}
        </View>
    )
}

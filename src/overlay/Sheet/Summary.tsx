import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { CapturedText } from "../../components/CapturedText"
import { AppText } from "../../components/ui/app-text"
import type { UiNode } from "../../lib/hierarchy"
import { GAP } from "../../lib/tokens"

const FITTING = 35

const styles = StyleSheet.create({
    line: { flexDirection: "row", alignItems: "center", gap: GAP.small },
    name: { minWidth: 40 },
    value: { flex: 1 },
})

/** A class or id is known by its end, so a long one loses its start. */
function endOf(name: string | null): string | null {
    return name && name.length > FITTING ? `…${name.slice(1 - FITTING)}` : name || null
}

function Line({ name, value, cut }: { name: string; value: string | null; cut: "head" | "tail" }): ReactNode {
    return (
        <View style={styles.line}>
            <AppText kind="overline" colour="faded" style={styles.name}>
                {name}
            </AppText>
            <CapturedText testID={`summary-${name}`} value={value} longest={200} numberOfLines={1} ellipsizeMode={cut} style={styles.value} />
        </View>
    )
}

/** The selected element's class, text and id. Its description stands in where it has no text. */
export function Summary({ node }: { node: UiNode }): ReactNode {
    return (
        <View aria-live="polite">
            <Line name="class" value={endOf(node.className)} cut="head" />
            <Line name={node.text === null && node.contentDesc !== null ? "desc" : "text"} value={node.text ?? node.contentDesc} cut="tail" />
            <Line name="id" value={endOf(node.resourceId)} cut="head" />
        </View>
    )
}

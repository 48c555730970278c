import { memo, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { paletteStyles } from "../../context/PaletteContext"
import { kindOf, labelOf } from "../../lib/describe/names"
import type { UiNode } from "../../lib/hierarchy"
import { GAP, TARGET, tinted } from "../../lib/tokens"
import { AppText } from "../ui/app-text"
import { IconButton } from "../ui/icon-button"
import { ChevronDownIcon, ChevronRightIcon } from "../ui/icons"
import { Touchable } from "../ui/touchable"

interface TreeLineProps {
    node: UiNode
    open: boolean
    selected: boolean
    matched: boolean
    onToggle(node: UiNode): void
    onOpen(node: UiNode): void
}

// Past this depth a row would have no width left, so it gives its depth as a number instead.
const DEEPEST_INDENT = 18

const useStyles = paletteStyles((palette) =>
    StyleSheet.create({
        line: { flexDirection: "row", alignItems: "center" },
        selected: { backgroundColor: tinted(palette.accent).backgroundColor },
        leaf: { width: TARGET },
        words: { flex: 1, justifyContent: "center", paddingRight: GAP.medium },
        label: { textAlign: "left" },
    })
)

/** One row of the tree. */
export const TreeLine = memo(function TreeLine({ node, open, selected, matched, onToggle, onOpen }: TreeLineProps): ReactNode {
    const styles = useStyles()
    const kind = kindOf(node)
    const label = labelOf(node)
    const name = `${kind} ${label}`.trim()
    return (
        <View testID="tree-line" style={[styles.line, selected && styles.selected, { paddingLeft: Math.min(node.depth, DEEPEST_INDENT) * GAP.small }]}>
            {node.childCount > 0 ? (
                <IconButton label={`${open ? "Collapse" : "Expand"} ${name}`} icon={open ? ChevronDownIcon : ChevronRightIcon} colour="faded" onPress={() => onToggle(node)} />
            ) : (
                <View style={styles.leaf} />
            )}
            <Touchable label={name} onPress={() => onOpen(node)} style={styles.words}>
                <AppText kind="code" colour={matched ? "accent" : "ink"} numberOfLines={1}>
                    {node.depth > DEEPEST_INDENT && `${node.depth} · `}
                    {kind}
                    {!node.exposed && " (invisible)"}
                </AppText>
                {label !== "" && (
                    <AppText kind="code" colour={selected ? "ink" : "faded"} numberOfLines={1} style={styles.label}>
                        {label}
                    </AppText>
                )}
            </Touchable>
        </View>
    )
})

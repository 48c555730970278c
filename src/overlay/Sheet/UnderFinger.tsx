import { useEffect, useRef, type ReactElement, type ReactNode } from "react"
import { FlatList, PixelRatio, StyleSheet, View } from "react-native"
import { AppText } from "../../components/ui/app-text"
import { Touchable } from "../../components/ui/touchable"
import { paletteStyles } from "../../context/PaletteContext"
import { describeSize } from "../../lib/describe/lengths"
import { hintFor, kindOf, levelAmong } from "../../lib/describe/names"
import type { Capture, UiNode } from "../../lib/hierarchy"
import { CORNER, GAP, LETTERING, tinted } from "../../lib/tokens"

const CARD_WIDTH = 128

const useStyles = paletteStyles((palette) =>
    StyleSheet.create({
        strip: { flexDirection: "row", alignItems: "center", gap: GAP.small, marginRight: -GAP.medium },
        place: { minWidth: 40 },
        card: { marginRight: GAP.tiny, paddingHorizontal: GAP.small, paddingVertical: 3, borderWidth: 1, borderColor: palette.strongLine, borderRadius: CORNER.control },
        chosen: { ...tinted(palette.accent), borderColor: palette.accent },
        heading: { flexDirection: "row", gap: GAP.tiny },
        kind: { flex: 1, fontFamily: LETTERING.itemTitle.fontFamily },
        hint: { textAlign: "left" },
    })
)

/** Every element under the last tap, one tap each, and where the selected one stands among them. */
export function UnderFinger({ capture, nodes, selected, onSelect }: { capture: Capture; nodes: readonly UiNode[]; selected: UiNode; onSelect(node: UiNode): void }): ReactNode {
    const styles = useStyles()
    const list = useRef<FlatList<UiNode>>(null)
    const place = nodes.indexOf(selected)
    const width = CARD_WIDTH * Math.max(1, PixelRatio.getFontScale())
    const pitch = width + GAP.tiny

    useEffect(() => {
        if (place >= 0) list.current?.scrollToOffset({ offset: Math.max(0, (place - 0.5) * pitch), animated: false })
    }, [nodes, place, pitch])

    const card = ({ item, index }: { item: UiNode; index: number }): ReactElement => {
        const [kind, hint, size] = [kindOf(item), hintFor(capture, item), describeSize(capture, item)]
        const level = levelAmong(nodes, index)
        const chosen = item === selected
        return (
            <Touchable
                role="radio"
                label={`${kind}, ${hint}, ${size}, level ${level}${item.clickable ? ", clickable" : ""}`}
                aria-checked={chosen}
                onPress={() => onSelect(item)}
                style={[styles.card, { width }, chosen && styles.chosen]}
            >
                <View style={styles.heading}>
                    <AppText kind="fine" colour={chosen ? "accent" : "ink"} numberOfLines={1} style={styles.kind}>
                        {kind}
                    </AppText>
                    <AppText kind="fine" colour={chosen ? "ink" : "faded"}>{`L${level}`}</AppText>
                </View>
                <AppText kind="fine" numberOfLines={1} style={styles.hint}>
                    {hint}
                </AppText>
                <AppText kind="fine" colour={chosen ? "ink" : "faded"} numberOfLines={1}>
                    {item.clickable && "tap · "}
                    {size.replace(/ (?=[×\d])/g, "")}
                </AppText>
            </Touchable>
        )
    }

    return (
        <View style={styles.strip}>
            <AppText kind="fine" colour="faded" style={styles.place}>{`${place < 0 ? "–" : place + 1} of ${nodes.length}`}</AppText>
            <FlatList
                ref={list}
                horizontal
                role="radiogroup"
                aria-label="Elements under your finger"
                data={nodes}
                extraData={selected}
                renderItem={card}
                keyExtractor={(_, at) => String(at)}
                getItemLayout={(_, index) => ({ index, length: pitch, offset: index * pitch })}
                initialNumToRender={6}
                windowSize={9}
            />
        </View>
    )
}

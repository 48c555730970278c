import { useMemo, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import Svg, { Path, Rect } from "react-native-svg"
import { AppText } from "../components/ui/app-text"
import { describeSize, sizeOf } from "../lib/describe/lengths"
import { areaOf, overlapsScreen, type Capture, type UiNode } from "../lib/hierarchy"
import { GAP, PALETTES } from "../lib/tokens"
import { labelPlace, viewBoxOf, type Dock, type Frame } from "./geometry"

const { page: DARK, ink: LIGHT } = PALETTES.dark

const styles = StyleSheet.create({
    layer: { ...StyleSheet.absoluteFill, pointerEvents: "none" },
    label: { position: "absolute", paddingHorizontal: 6, borderWidth: 1, borderRadius: GAP.tiny, color: LIGHT, backgroundColor: DARK },
})

function Canvas({ frame, children }: { frame: Frame; children: ReactNode }): ReactNode {
    return (
        <Svg width={frame.width} height={frame.height} viewBox={viewBoxOf(frame)} preserveAspectRatio="none">
            {children}
        </Svg>
    )
}

/** Nested layouts often share their bounds, so each rectangle is drawn once. */
function everyRectangle(capture: Capture): string {
    const onScreen = capture.nodes.filter(({ bounds }) => overlapsScreen(capture, bounds) && areaOf(bounds) > 0)
    return [...new Set(onScreen.map(({ bounds }) => `M${bounds.left} ${bounds.top}H${bounds.right}V${bounds.bottom}H${bounds.left}Z`))].join("")
}

/** Every element's bounds, faintly. It has its own canvas, so that a tap does not draw them all again. */
export function AllBounds({ capture, frame, colour }: { capture: Capture; frame: Frame; colour: string }): ReactNode {
    return useMemo(
        () => (
            <View style={styles.layer}>
                <Canvas frame={frame}>
                    <Path testID="all-bounds" d={everyRectangle(capture)} fill="none" stroke={colour} strokeOpacity={0.55} strokeWidth={frame.scale * 0.75} />
                </Canvas>
            </View>
        ),
        [capture, frame, colour]
    )
}

/** The selected element's outline and size. A dark and a light casing make the colour read on any content. */
export function Outline({ capture, node, frame, dock, colour }: { capture: Capture; node: UiNode; frame: Frame; dock: Dock; colour: string }): ReactNode {
    const [width, height] = sizeOf(node).map((side) => Math.max(0, side))
    const box = { x: node.bounds.left, y: node.bounds.top, width, height }
    return (
        <View style={styles.layer}>
            <Canvas frame={frame}>
                <Rect {...box} fill="none" stroke={LIGHT} strokeOpacity={0.8} strokeWidth={frame.scale * 5} />
                <Rect {...box} fill="none" stroke={DARK} strokeOpacity={0.8} strokeWidth={frame.scale * 3.5} />
                <Rect {...box} testID="outline" fill={colour} fillOpacity={0.14} stroke={colour} strokeWidth={frame.scale * 2} />
            </Canvas>
            <AppText kind="code" numberOfLines={1} maxFontSizeMultiplier={1} style={[styles.label, labelPlace(frame, node.bounds, dock), { borderColor: colour }]}>
                {describeSize(capture, node)}
            </AppText>
        </View>
    )
}

import { memo, type ReactNode } from "react"
import { View } from "react-native"
import { usePalette } from "../../context/PaletteContext"
import { areaOf, buildCapture, type Snapshot } from "../../lib/hierarchy"
import { DrawnNode, isDrawn, type Paint } from "./DrawnNode"

const MOST_DRAWN = 600
// On a layer of its own, the drawing is not painted again for each change in the overlay.
const OWN_LAYER = { overflow: "hidden", backfaceVisibility: "hidden" } as const
const PAINTS: Record<"light" | "dark", Paint> = {
    light: { ground: "#fbf8ff", ink: "#1b1b21", soft: "#4a55a226", edge: "#767680", brand: "#4a55a2" },
    dark: { ground: "#131318", ink: "#e4e1e9", soft: "#bcc2ff2b", edge: "#90909a", brand: "#bcc2ff" },
}

/** The app being inspected, drawn from its nodes. It goes through a capture, so that a password is masked here too. */
export const OtherApp = memo(function OtherApp({ screen, scale }: { screen: Snapshot; scale: number }): ReactNode {
    const paint = PAINTS[usePalette().scheme]
    const nodes = buildCapture(screen).nodes.filter((node) => areaOf(node.bounds) > 0 && isDrawn(node))
    return (
        <View testID="other-app" aria-hidden style={{ width: screen.screenWidth / scale, height: screen.screenHeight / scale, backgroundColor: paint.ground, ...OWN_LAYER }}>
            {nodes.slice(0, MOST_DRAWN).map((node) => (
                <DrawnNode key={node.slot} node={node} scale={scale} paint={paint} />
            ))}
        </View>
    )
})

import { isTextField, type UiNode } from "../node"
import { nextSiblingOf, previousSiblingOf } from "../relatives"
import type { Landmarks } from "./landmarks"
import type { ToolView } from "./tool-view"

const FARTHEST = 4

/** Flattened layouts have no node for a row, so a control is found from the label on its line, or else a field from the label above it. */
export function viaNeighbour(view: ToolView, landmarks: Landmarks, node: UiNode): string | null {
    const search = (axis: "following" | "preceding", farthest: number, fits: (other: UiNode) => boolean): string | null => {
        const away = axis === "following" ? previousSiblingOf : nextSiblingOf
        const passed: UiNode[] = []
        for (let other = away(view.capture, node); other && passed.length < farthest; other = away(view.capture, other)) {
            const label = fits(other) && view.has(other) && landmarks.at(other)
            const step = label && view.stepBy(node, [], passed)
            if (step) return `${label.source}/${axis}-sibling::${step}[1]`
            passed.push(other)
        }
        return null
    }
    const onItsLine = ({ bounds }: UiNode): boolean => bounds.top < node.bounds.bottom && node.bounds.top < bounds.bottom
    return search("following", FARTHEST, onItsLine) ?? search("preceding", FARTHEST, onItsLine) ?? search("following", 1, () => isTextField(node))
}

import { isTextFieldClass, type UiNode } from "../node"
import { nextSiblingOf, parentOf, previousSiblingOf } from "../relatives"
import { flagCondition } from "./condition"
import type { Barrier, Landmarks } from "./landmarks"
import { holdsRows, scrolls } from "./lists"
import { namedRoot } from "./plain-styles"
import type { Path, ToolView } from "./tool-view"

/** An ancestor of the wanted node, or the node itself, with the steps from it down to that node. */
interface Rung {
    node: UiNode
    down: string
}

const FARTHEST_NEIGHBOUR = 4

function stable(source: string): Path {
    return { source, positional: false }
}

/** Goes from a landmark up to the lowest rung that holds one, then down. */
function viaLabel(landmarks: Landmarks, rungs: readonly Rung[], barrier: Barrier, titledOnly = false): string | null {
    for (const { node, down } of rungs) {
        const label = landmarks.below(node, barrier)
        if (label && (label.titled || !titledOnly)) return label.source + "/..".repeat(label.node.depth - node.depth) + down
    }
    return null
}

/** A title nearby often gives a shorter path than a far ancestor does. It must be in no row of a list, since that row may go. */
function fromAncestor(landmarks: Landmarks, rungs: readonly Rung[], path: Path): Path {
    const labelled = viaLabel(landmarks, rungs, "possibleRows", true)
    return labelled && labelled.length < path.source.length ? stable(labelled) : path
}

/** Flattened layouts have no node for a row, so a control is found from the label on its line, and a field from the label above it. */
function viaNeighbour(view: ToolView, landmarks: Landmarks, node: UiNode): string | null {
    const isField = node.editable || isTextFieldClass(node.className)
    const middle = (node.bounds.top + node.bounds.bottom) / 2
    for (const [next, axis] of [
        [previousSiblingOf, "following"],
        [nextSiblingOf, "preceding"],
    ] as const) {
        const passed: UiNode[] = []
        for (let other = next(view.capture, node); other && passed.length < FARTHEST_NEIGHBOUR; other = next(view.capture, other)) {
            const labels = (other.bounds.top <= middle && middle < other.bounds.bottom) || (isField && axis === "following" && passed.length === 0)
            const label = labels && view.has(other) && landmarks.at(other)
            const step = label && view.stepBy(node, [], passed)
            if (step) return `${label.source}/${axis}-sibling::${step}[1]`
            passed.push(other)
        }
    }
    return null
}

function stepByKind(view: ToolView, node: UiNode): string | null {
    for (const flag of ["scrollable", "password", "checkable", "clickable"] as const) {
        const condition = flagCondition(node, flag)
        const step = condition && view.stepAmong(node, [condition], view.siblingsOf(node))
        if (step) return step
    }
    return null
}

/** Finds a node that has no name and holds no label to set it apart from its siblings. */
function lastResort(view: ToolView, landmarks: Landmarks, { node, down }: Rung, parent: UiNode): Path {
    const beside = viaNeighbour(view, landmarks, node)
    const byKind = beside && holdsRows(view, parent) ? null : stepByKind(view, node)
    if (beside && !byKind) return { source: beside + down, positional: true }
    const above = anchoredPath(view, landmarks, parent)
    return { source: `${above.source}/${byKind ?? view.positionStep(node)}${down}`, positional: above.positional || !byKind }
}

/** The path least likely to break: the node's own name, else a label in its row or a named ancestor, and a position only as the last resort. */
export function anchoredPath(view: ToolView, landmarks: Landmarks, target: UiNode): Path {
    const rungs: Rung[] = []
    for (let rung: Rung = { node: target, down: "" }; ;) {
        const { node, down } = rung
        const own = landmarks.at(node)
        if (own) return fromAncestor(landmarks, rungs, stable(own.source + down))

        const parent = parentOf(view.capture, node)
        if (!parent) {
            const root = namedRoot(view, node)
            return fromAncestor(landmarks, rungs, { ...root, source: root.source + down })
        }

        rungs.push(rung)
        const step = landmarks.stepTo(node)
        // The only row of its class in a list is still a row: another may join it.
        const labelled = (!step || scrolls(parent)) && viaLabel(landmarks, rungs, !step && holdsRows(view, parent) ? "scrolling" : "rows")
        if (labelled) return stable(labelled)
        if (!step) return lastResort(view, landmarks, rung, parent)
        rung = { node: parent, down: `/${step}${down}` }
    }
}

import type { UiNode } from "../node"
import { parentOf } from "../relatives"
import { flagCondition } from "./condition"
import { Landmarks, type Barrier, type Landmark } from "./landmarks"
import { holdsRows, scrolls, scrollsRows } from "./lists"
import { viaNeighbour } from "./neighbour"
import { namedRoot } from "./plain-styles"
import { bestLabel, stepByInnerLabel } from "./row-label"
import type { Path, ToolView } from "./tool-view"

/** An ancestor of the wanted node, or the node itself, with the steps from it down to that node. */
interface Rung {
    node: UiNode
    down: string
}

function stable(source: string): Path {
    return { source, positional: false }
}

/** Goes from a landmark up to the lowest rung that holds it, then down. */
function via(label: Landmark, rungs: readonly Rung[]): string {
    const { slot, depth } = label.node
    const { node, down } = rungs.find((rung) => rung.node.slot <= slot && slot < rung.node.endSlot) as Rung
    return label.source + "/..".repeat(depth - node.depth) + down
}

/** Writes the path least likely to break: the node's own name, else a label in its row or a named ancestor, and a position only as the last resort. */
export class AnchoredPaths {
    private readonly landmarks: Landmarks
    private readonly known = new Map<UiNode, Path>()

    constructor(private readonly view: ToolView) {
        this.landmarks = new Landmarks(view)
    }

    /** Returns the path to a node. */
    to(target: UiNode): Path {
        let path = this.known.get(target)
        if (!path) this.known.set(target, (path = this.climb(target)))
        return path
    }

    /** Goes up for as long as the way back down needs no position. */
    private climb(target: UiNode): Path {
        const { view, landmarks } = this
        const rungs: Rung[] = []
        for (let rung: Rung = { node: target, down: "" }; ;) {
            const { node, down } = rung
            const own = landmarks.at(node)
            if (own) return this.orNearbyTitle(rungs, stable(own.source + down))

            const parent = parentOf(view.capture, node)
            if (!parent) {
                const root = namedRoot(view, node)
                return this.orNearbyTitle(rungs, { ...root, source: root.source + down })
            }

            rungs.push(rung)
            const step = landmarks.stepTo(node)
            if (!step) return this.amongLookalikes(rungs, parent)
            // The only row of its class in a list is still a row: another may join it.
            const labelled = scrollsRows(parent) && this.viaRowLabel(rungs, "rows")
            if (labelled) return labelled
            rung = { node: parent, down: `/${step}${down}` }
        }
    }

    /** A title nearby often gives a shorter path than a far ancestor does. It must be in no row of a list, since that row may go. */
    private orNearbyTitle(rungs: readonly Rung[], path: Path): Path {
        for (const { node } of rungs) {
            const title = this.landmarks.below(node, "possibleRows").find(({ kind }) => kind === "title")
            if (!title) continue
            const source = via(title, rungs)
            return source.length < path.source.length ? stable(source) : path
        }
        return path
    }

    private viaRowLabel(rungs: readonly Rung[], barrier: Barrier): Path | undefined {
        const nearestFirst = new Set(rungs.flatMap(({ node }) => this.landmarks.below(node, barrier)))
        const label = bestLabel(this.view, this.landmarks, rungs[rungs.length - 1].node, [...nearestFirst])
        return label && stable(via(label, rungs))
    }

    /** Finds the top rung, which neither its class nor a name of its own sets apart from its siblings. */
    private amongLookalikes(rungs: readonly Rung[], parent: UiNode): Path {
        const { view } = this
        const { node, down } = rungs[rungs.length - 1]
        const isRow = holdsRows(view, parent)
        const labelled = this.viaRowLabel(rungs, isRow ? "scrolling" : "rows")
        if (labelled) return labelled

        const beside = viaNeighbour(view, this.landmarks, node)
        const step = (isRow && !scrolls(node) && stepByInnerLabel(view, parent, node)) || (isRow && beside ? null : this.stepByKind(node))
        if (beside && !step) return { source: beside + down, positional: true }
        const above = this.to(parent)
        return { source: `${above.source}/${step ?? view.positionStep(node)}${down}`, positional: above.positional || !step }
    }

    private stepByKind(node: UiNode): string | null {
        for (const flag of ["scrollable", "password", "checkable", "clickable"] as const) {
            const condition = flagCondition(node, flag)
            const step = condition && this.view.stepAmong(node, [condition], this.view.siblingsOf(node))
            if (step) return step
        }
        return null
    }
}

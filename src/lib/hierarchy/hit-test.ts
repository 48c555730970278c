import type { Capture } from "./capture"
import { areaOf, type UiNode } from "./node"

/** A child may lie outside its parent, so every node is looked at. */
function containing({ nodes }: Capture, x: number, y: number): UiNode[] {
    const found: UiNode[] = []
    for (let slot = 0, count = nodes.length; slot < count; slot++) {
        const bounds = nodes[slot].bounds
        if (y < bounds.bottom && y >= bounds.top && x < bounds.right && x >= bounds.left) found.push(nodes[slot])
    }
    return found
}

function byPickOrder(a: UiNode, b: UiNode): number {
    return b.depth - a.depth || b.drawingOrder - a.drawingOrder || areaOf(a.bounds) - areaOf(b.bounds) || b.slot - a.slot
}

function isLabelledOrClickable(node: UiNode): boolean {
    return node.clickable || node.longClickable || node.text !== null || node.contentDesc !== null
}

/** Lists every node under a point: the pick, then those with a label or a click, smallest first, then the rest, deepest first. */
export function nodesAt(capture: Capture, x: number, y: number): UiNode[] {
    const [pick, ...others] = containing(capture, x, y).sort(byPickOrder)
    if (!pick) return []
    const likely = others.filter(isLabelledOrClickable).sort((a, b) => areaOf(a.bounds) - areaOf(b.bounds))
    return [pick, ...likely, ...others.filter((node) => !isLabelledOrClickable(node))]
}

/** Picks the node at a point: the deepest, then the one drawn last, then the smaller, then the later. */
export function hitTest(capture: Capture, x: number, y: number): UiNode | null {
    return nodesAt(capture, x, y)[0] ?? null
}

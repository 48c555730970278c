import { nodesAt, parentOf, type Capture, type UiNode } from "../hierarchy"
import type { Cover } from "../overlay-host/types"

/** A place on the screen, in pixels. */
export interface Point {
    x: number
    y: number
}

/** The selected element, and how the user came to it. */
export interface Selection {
    node: UiNode | null
    /** Every element under the last tap, the pick first. */
    underFinger: readonly UiNode[]
    /** Where another tap would go on to the parent. */
    point: Point | null
    /** Why the last tap selected nothing: it hit another window, or no element. */
    miss: Cover["kind"] | "outside" | null
}

/** The selection before any tap. */
export const NO_SELECTION: Selection = { node: null, underFinger: [], point: null, miss: null }

/** Selects by a tap. One within `slop` pixels of the last goes on to the parent, and from the root back to the pick. */
export function afterTap(capture: Capture, current: Selection, point: Point, slop: number, covers: readonly Cover[]): Selection {
    const { x, y } = point
    const cover = covers.find(({ bounds: [left, top, right, bottom] }) => x >= left && x < right && y >= top && y < bottom)
    if (cover) return { ...NO_SELECTION, miss: cover.kind }

    const repeated = current.point !== null && Math.hypot(x - current.point.x, y - current.point.y) <= slop
    const parent = repeated && current.node && parentOf(capture, current.node)
    if (parent) return { ...current, node: parent, point }

    const underFinger = nodesAt(capture, x, y)
    return underFinger.length > 0 ? { node: underFinger[0], underFinger, point, miss: null } : { ...NO_SELECTION, miss: "outside" }
}

/** Selects a given element. The list from the last tap stays, so that the user can go back to it. */
export function afterChoice(current: Selection, node: UiNode): Selection {
    return { node, underFinger: current.underFinger, point: current.underFinger.includes(node) ? current.point : null, miss: null }
}

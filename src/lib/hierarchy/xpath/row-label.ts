import type { UiNode } from "../node"
import { namingCondition } from "./condition"
import { isLasting, type Landmark, type Landmarks } from "./landmarks"
import type { ToolView } from "./tool-view"

const ROWS_COMPARED = 8
const NODES_IN_A_ROW = 60

function partsOf({ capture }: ToolView, row: UiNode): UiNode[] {
    return capture.nodes.slice(row.slot + 1, Math.min(row.endSlot, row.slot + NODES_IN_A_ROW))
}

/** Returns the nodes that stand where this one does, in the first few other rows. */
function columnOf(view: ToolView, row: UiNode, node: UiNode): UiNode[] {
    const alike = (other: UiNode): UiNode[] => partsOf(view, other).filter(({ className, resourceId }) => className === node.className && resourceId === node.resourceId)
    const place = alike(row).indexOf(node)
    const rows = view.siblingsOf(row).slice(0, ROWS_COMPARED)
    return rows.flatMap((other) => (other !== row && other.className === row.className ? (alike(other)[place] ?? []) : []))
}

function worthOf(view: ToolView, landmarks: Landmarks, row: UiNode, { node, kind }: Landmark): number {
    if (kind === "id") return 0
    const column = columnOf(view, row, node)
    const distinctness = column.some((cell) => !landmarks.at(cell)) ? 0 : column.length === 0 ? 1 : 2
    return 2 * distinctness + (kind === "title" ? 2 : 1)
}

/** Chooses what names a row: a text whose column differs in every row, and of those a title. A status or an id that only this row has today may be another's tomorrow. */
export function bestLabel(view: ToolView, landmarks: Landmarks, row: UiNode, candidates: readonly Landmark[]): Landmark | undefined {
    if (candidates.length < 2) return candidates[0]
    const worths = candidates.map((candidate) => worthOf(view, landmarks, row, candidate))
    return candidates[worths.indexOf(Math.max(...worths))]
}

/** Writes the step to a row that tests for a label which no other row has, though something outside the list may. */
export function stepByInnerLabel(view: ToolView, list: UiNode, row: UiNode): string | null {
    const inOtherRow = ({ slot }: UiNode): boolean => slot > list.slot && slot < list.endSlot && (slot <= row.slot || slot >= row.endSlot)
    for (const part of partsOf(view, row)) {
        for (const field of ["text", "contentDesc"] as const) {
            const label = view.has(part) && isLasting(part, field) && namingCondition(view.capture, part, field)
            if (label && !label.candidates.some((other) => inOtherRow(other) && view.has(other) && label.accepts(other))) return `${view.tagOf(row)}[.//*[${label.source}]]`
        }
    }
    return null
}

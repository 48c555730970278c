import { perCapture, type Capture, type UiNode } from "../hierarchy"

/** Which parts of a capture's tree are showing. The arrays have one entry for each slot. */
export interface TreeView {
    open: Uint8Array
    /** Present during a search. */
    search: { matches: Uint8Array; leadsToMatch: Uint8Array; count: number } | null
}

/** Above this many nodes the tree warns that it is large. */
export const LARGE_TREE = 5000

const searchTextsOf = perCapture(({ nodes }) => nodes.map((node) => `${node.className}\0${node.resourceId ?? ""}\0${node.text ?? ""}\0${node.contentDesc ?? ""}`.toLowerCase()))

/** Returns the view with every node expanded, or every node collapsed. */
export function uniformView(capture: Capture, open: boolean): TreeView {
    return { open: new Uint8Array(capture.nodeCount).fill(open ? 1 : 0), search: null }
}

/** Returns the view that opens the ancestors of each node whose text, description, id or class contains the query, in any case. */
export function searchView(capture: Capture, query: string): TreeView {
    const wanted = query.trim().toLowerCase()
    if (wanted === "") return uniformView(capture, true)
    const texts = searchTextsOf(capture)
    const matches = new Uint8Array(capture.nodeCount)
    const leadsToMatch = new Uint8Array(capture.nodeCount)
    let count = 0
    for (let slot = capture.nodeCount - 1; slot >= 0; slot--) {
        if (texts[slot].includes(wanted)) count += matches[slot] = 1
        const { parentSlot } = capture.nodes[slot]
        if (parentSlot >= 0 && (matches[slot] || leadsToMatch[slot])) leadsToMatch[parentSlot] = 1
    }
    return { open: leadsToMatch.slice(), search: { matches, leadsToMatch, count } }
}

/** Returns the view with one node expanded or collapsed. */
export function toggled(view: TreeView, node: UiNode): TreeView {
    const open = view.open.slice()
    open[node.slot] ^= 1
    return { ...view, open }
}

/** Lists the rows to show. A search hides the branches that lead to no match, though a match itself opens in full. */
export function visibleRows({ nodes }: Capture, { open, search }: TreeView): UiNode[] {
    const rows: UiNode[] = []
    for (let slot = 0; slot < nodes.length;) {
        const node = nodes[slot]
        const shown = !search || search.matches[slot] || search.leadsToMatch[slot] || (node.parentSlot >= 0 && !search.leadsToMatch[node.parentSlot])
        if (shown) rows.push(node)
        slot = shown && open[slot] ? slot + 1 : node.endSlot
    }
    return rows
}

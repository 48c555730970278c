import type { UiNode } from "../node"
import type { ToolView } from "./tool-view"

const LIST_CLASS = /(RecyclerView|ListView|GridView|ScrollView|ViewPager2?)$/
const FEWEST_ROWS = 3
// A title, a summary and a date are three childless siblings too, so it takes more of those to make a list.
const FEWEST_BARE_ROWS = 6

/** Tells whether Android itself treats a node as a list, whose rows come and go as it scrolls. */
export function scrolls(node: UiNode): boolean {
    return node.scrollable || LIST_CLASS.test(node.className)
}

/** Tells whether a node is a list, or has enough children of one shape to be one. */
export function holdsRows(view: ToolView, node: UiNode): boolean {
    if (scrolls(node)) return true
    const counts = new Map<string, number>()
    return view.childrenOf(node).some((child) => {
        const shape = `${child.className} ${child.childCount}`
        const count = (counts.get(shape) ?? 0) + 1
        counts.set(shape, count)
        return count >= (child.childCount > 0 ? FEWEST_ROWS : FEWEST_BARE_ROWS)
    })
}

/** Tells whether a node could be a list, however short: two of its children share a class. */
export function mayHoldRows(view: ToolView, node: UiNode): boolean {
    const classes = new Set<string>()
    return scrolls(node) || view.childrenOf(node).some(({ className }) => classes.size === classes.add(className).size)
}

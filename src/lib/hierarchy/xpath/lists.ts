import type { UiNode } from "../node"
import type { ToolView } from "./tool-view"

const LIST_CLASS = /(RecyclerView|ListView|GridView|ScrollView|ViewPager2?)$/
// A title, a summary and a date are three childless siblings too, so it takes more of those to make a list.
const FEWEST_BARE_ROWS = 5

/** Tells whether Android itself treats a node as a list, whose rows come and go as it scrolls. */
export function scrolls(node: UiNode): boolean {
    return node.scrollable || LIST_CLASS.test(node.className)
}

/** Tells whether a scrolling node's children are rows. A ScrollView's only child is its whole content instead. */
export function scrollsRows(node: UiNode): boolean {
    return scrolls(node) && !(node.childCount === 1 && node.className.endsWith("ScrollView"))
}

/** Tells whether a node is a list, or looks like one: two of its children have one class and size, or three have one class and as many children. */
export function holdsRows(view: ToolView, node: UiNode): boolean {
    if (scrolls(node)) return true
    const counts = new Map<string, number>()
    const count = (shape: string): number => {
        counts.set(shape, (counts.get(shape) ?? 0) + 1)
        return counts.get(shape) ?? 0
    }
    return view.childrenOf(node).some(({ className, childCount, slot, endSlot }) => {
        if (childCount === 0) return count(className) >= FEWEST_BARE_ROWS
        return count(`${className} of size ${endSlot - slot}`) >= 2 || count(`${className} over ${childCount}`) >= 3
    })
}

/** Tells whether a node could be a list, however short: two of its children share a class. */
export function mayHoldRows(view: ToolView, node: UiNode): boolean {
    const classes = new Set<string>()
    return scrolls(node) || view.childrenOf(node).some(({ className }) => classes.size === classes.add(className).size)
}

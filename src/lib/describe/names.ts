import { descendantCount, shortClass, shortId, type Capture, type UiNode } from "../hierarchy"

const LONGEST_LABEL = 80
const NODES_SEARCHED = 30

function oneLine(value: string): string {
    return value.slice(0, LONGEST_LABEL).replace(/\s+/g, " ").trim()
}

function wordsOf(node: UiNode): string {
    return oneLine(node.text ?? "") || oneLine(node.contentDesc ?? "") || oneLine(node.hintText ?? "")
}

/** Returns a node's class without its package. */
export function kindOf(node: UiNode): string {
    return shortClass(node.className) || "(no class)"
}

/** Returns a node's own words and short id on one line, which is empty if it has neither. */
export function labelOf(node: UiNode): string {
    const words = wordsOf(node)
    return [words && `“${words}”`, node.resourceId && `#${oneLine(shortId(node.resourceId))}`].filter(Boolean).join(" ")
}

/** Returns something to know a node by: its own label, or else what it holds. */
export function hintFor({ nodes }: Capture, node: UiNode): string {
    const own = labelOf(node)
    if (own) return own
    const descendants = descendantCount(node)
    const inner = descendants <= NODES_SEARCHED && nodes.slice(node.slot + 1, node.endSlot).find(wordsOf)
    if (inner) return `holds “${wordsOf(inner)}”`
    return descendants === 0 ? "empty" : `holds ${countOf(descendants, "element")}`
}

/** Sets a listed node apart from wrappers that look the same: its depth, and a letter where others of its class share that too. */
export function levelAmong(nodes: readonly UiNode[], at: number): string {
    const { depth, className } = nodes[at]
    const peers = nodes.filter((node) => node.depth === depth && node.className === className)
    const place = peers.indexOf(nodes[at])
    return peers.length === 1 ? String(depth) : `${depth}${place < 26 ? String.fromCharCode(97 + place) : `.${place + 1}`}`
}

/** Writes a whole number with commas. `toLocaleString` would cross into Java on Android, at every tap. */
export function withCommas(count: number): string {
    return String(count).replace(/\B(?=(\d{3})+$)/g, ",")
}

/** Writes a count with its noun. */
export function countOf(count: number, noun: string, plural = `${noun}s`): string {
    return `${withCommas(count)} ${count === 1 ? noun : plural}`
}

import type { Capture } from "../capture"
import { isMasked, type UiNode } from "../node"
import { holdersOf, looseHoldersOf, normalizeSpace, type NamingField } from "../value-index"
import { withoutForbidden } from "../xml-text"

/** One test inside a predicate, both as XPath and as the same test on nodes. */
export interface Condition {
    source: string
    accepts(node: UiNode): boolean
}

/** A test of an id, text or description, which can list its possible matches without a search. */
export interface NamingCondition extends Condition {
    candidates: readonly UiNode[]
}

const ATTRIBUTES = { resourceId: "resource-id", text: "text", contentDesc: "content-desc", className: "class", packageName: "package" }
const BREAK = /[\t\r\n]/
// These end a line in editors and in JavaScript, yet `normalize-space()` leaves them in.
const UNWRITABLE_BREAK = /[\u0085\u2028\u2029]/

/** Writes a string as an XPath 1.0 literal, which has no escapes. */
function literal(value: string): string {
    if (!value.includes("'")) return `'${value}'`
    const parts = value.split(/('+)/).filter((part) => part !== "")
    const quoted = parts.map((part) => (part.startsWith("'") ? `"${part}"` : `'${part}'`))
    return `concat(${quoted.join(", ")}${quoted.length === 1 ? ", ''" : ""})`
}

/** Tests for a node's value of an attribute. Returns null where no one-line test can express it. */
export function valueCondition(node: UiNode, field: keyof typeof ATTRIBUTES): Condition | null {
    const value = node[field]
    if (!value || UNWRITABLE_BREAK.test(value) || withoutForbidden(value) !== value) return null
    const attribute = `@${ATTRIBUTES[field]}`
    if (BREAK.test(value)) {
        const normalized = normalizeSpace(value)
        if (!normalized) return null
        return { source: `normalize-space(${attribute})=${literal(normalized)}`, accepts: (other) => normalizeSpace(other[field] ?? "") === normalized }
    }
    // A forbidden character in another node's value turns into "?" in the tool's tree.
    const accepts = value.includes("?") ? (other: UiNode) => withoutForbidden(other[field] ?? "") === value : (other: UiNode) => other[field] === value
    return { source: `${attribute}=${literal(value)}`, accepts }
}

/** Tests for a node's id, text or description. A password's bullets are never used, since the tool sees something else. */
export function namingCondition(capture: Capture, node: UiNode, field: NamingField): NamingCondition | null {
    const value = node[field]
    if (value === null || isMasked(node, field)) return null
    const condition = valueCondition(node, field)
    if (!condition) return null
    const holders = BREAK.test(value) || value.includes("?") ? looseHoldersOf : holdersOf
    return { source: condition.source, accepts: condition.accepts, candidates: holders(capture, field, value) }
}

/** Tests that a flag which says what kind of element this is has been set. */
export function flagCondition(node: UiNode, flag: "scrollable" | "password" | "checkable" | "clickable"): Condition | null {
    return node[flag] ? { source: `@${flag}='true'`, accepts: (other) => other[flag] } : null
}

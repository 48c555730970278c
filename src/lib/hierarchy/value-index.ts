import type { Capture } from "./capture"
import type { UiNode } from "./node"
import { withoutForbidden } from "./xml-text"

/** The fields by which a script can name a node. */
export type NamingField = "resourceId" | "text" | "contentDesc"

type Index = Map<string, UiNode[]>

const indexes = new WeakMap<Capture, Record<string, Index | undefined>>()
const NONE: readonly UiNode[] = []

/** Does what XPath's `normalize-space()` does, for which a no-break space is not a space. */
export function normalizeSpace(value: string): string {
    return value.replace(/[ \t\r\n]+/g, " ").replace(/^ | $/g, "")
}

function blur(value: string): string {
    return normalizeSpace(withoutForbidden(value))
}

function buildIndex({ nodes }: Capture, field: NamingField, blurred: boolean): Index {
    const index: Index = new Map()
    for (let slot = 0, count = nodes.length; slot < count; slot++) {
        const value = nodes[slot][field]
        if (value === null) continue
        const key = blurred ? blur(value) : value
        const holders = index.get(key)
        if (holders) holders.push(nodes[slot])
        else index.set(key, [nodes[slot]])
    }
    return index
}

function indexOf(capture: Capture, field: NamingField, blurred: boolean): Index {
    let built = indexes.get(capture)
    if (!built) indexes.set(capture, (built = {}))
    return (built[blurred ? `${field}~` : field] ??= buildIndex(capture, field, blurred))
}

/** Lists the nodes that hold exactly this value. */
export function holdersOf(capture: Capture, field: NamingField, value: string): readonly UiNode[] {
    return indexOf(capture, field, false).get(value) ?? NONE
}

/** Lists the nodes that hold this value once white space is normalized and forbidden characters are replaced. */
export function looseHoldersOf(capture: Capture, field: NamingField, value: string): readonly UiNode[] {
    return indexOf(capture, field, true).get(blur(value)) ?? NONE
}

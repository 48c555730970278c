import type { Capture } from "./capture"
import type { UiNode } from "./node"
import { perCapture } from "./per-capture"
import { withoutForbidden } from "./xml-text"

/** The fields by which a script can name a node. */
export type NamingField = "resourceId" | "text" | "contentDesc"

type Index = Map<string, UiNode[]>

const indexesOf = perCapture((): Record<string, Index | undefined> => ({}))
const NONE: readonly UiNode[] = []

/** Returns what XPath's `normalize-space()` gives for a value in a tool's tree. For that, a no-break space is not a space. */
export function normalizeSpace(value: string): string {
    return withoutForbidden(value)
        .replace(/[ \t\r\n]+/g, " ")
        .replace(/^ | $/g, "")
}

function buildIndex({ nodes }: Capture, field: NamingField, loose: boolean): Index {
    const index: Index = new Map()
    for (let slot = 0, count = nodes.length; slot < count; slot++) {
        const value = nodes[slot][field]
        if (value === null) continue
        const key = loose ? normalizeSpace(value) : value
        const holders = index.get(key)
        if (holders) holders.push(nodes[slot])
        else index.set(key, [nodes[slot]])
    }
    return index
}

function indexOf(capture: Capture, field: NamingField, loose: boolean): Index {
    return (indexesOf(capture)[loose ? `${field}~` : field] ??= buildIndex(capture, field, loose))
}

/** Lists the nodes that hold exactly this value. */
export function holdersOf(capture: Capture, field: NamingField, value: string): readonly UiNode[] {
    return indexOf(capture, field, false).get(value) ?? NONE
}

/** Lists the nodes that hold this value once white space is normalized and forbidden characters are replaced. */
export function looseHoldersOf(capture: Capture, field: NamingField, value: string): readonly UiNode[] {
    return indexOf(capture, field, true).get(normalizeSpace(value)) ?? NONE
}

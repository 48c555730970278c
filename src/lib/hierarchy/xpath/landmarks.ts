import { isTextField, type UiNode } from "../node"
import type { NamingField } from "../value-index"
import { valueCondition } from "./condition"
import { holdsRows, mayHoldRows, scrolls } from "./lists"
import type { ToolView } from "./tool-view"

/** A node that a path can start from, because one search finds it alone. */
export interface Landmark {
    node: UiNode
    source: string
    /** What names it: a short text in words, other text such as a time, an initial or an icon's glyph, or only an id. */
    kind: "title" | "text" | "id"
}

/** Which containers a search for landmarks stays out of, from the fewest to the most. */
export type Barrier = "scrolling" | "rows" | "possibleRows"

const NAMINGS: readonly NamingField[][] = [["resourceId"], ["contentDesc"], ["text"], ["resourceId", "contentDesc"], ["resourceId", "text"]]
// The keyboard's window has these ids too, and uiautomator2 searches it along with the app's.
const IN_EVERY_WINDOW = new Set<string | null>(["android:id/content", "android:id/statusBarBackground", "android:id/navigationBarBackground"])
const LETTER = /[A-Za-z\u00c0-\u1fff\u3040-\ud7ff]/
const INITIALS = /^(.|[A-Z]{2})$/
const LONGEST_TITLE = 60
const MOST_GATHERED = 8
const NONE: readonly Landmark[] = []

/** Tells whether a node has a value that should outlive this capture. Text that a user typed will not. */
export function isLasting(node: UiNode, field: NamingField): boolean {
    if (!node[field]?.trim()) return false
    return field !== "text" || !(isTextField(node) || node.password || node.rangeValue !== null)
}

function kindOf(node: UiNode, fields: readonly NamingField[]): Landmark["kind"] {
    const field = fields[fields.length - 1]
    const label = node[field] ?? ""
    if (field === "resourceId") return "id"
    return label.length <= LONGEST_TITLE && LETTER.test(label) && !INITIALS.test(label) ? "title" : "text"
}

function firstNaming(node: UiNode, write: (fields: NamingField[]) => string | null): Landmark | null {
    for (const fields of NAMINGS) {
        const source = fields.every((field) => isLasting(node, field)) && write(fields)
        if (source) return { node, source, kind: kindOf(node, fields) }
    }
    return null
}

/** Finds the names by which nodes will still be known tomorrow, and remembers them. */
export class Landmarks {
    private readonly own = new Map<UiNode, Landmark | null>()
    private readonly inner: Record<Barrier, Map<UiNode, readonly Landmark[]>> = { scrolling: new Map(), rows: new Map(), possibleRows: new Map() }

    constructor(private readonly view: ToolView) {}

    /** Returns the node as a landmark, if its own id, description or text is unique. */
    at(node: UiNode): Landmark | null {
        if (node.resourceId === null && node.contentDesc === null && node.text === null) return null
        let landmark = this.own.get(node)
        if (landmark === undefined) {
            const inThisApp = IN_EVERY_WINDOW.has(node.resourceId) ? valueCondition(node, "packageName") : null
            this.own.set(node, (landmark = firstNaming(node, (fields) => this.view.searchBy(node, fields, inThisApp))))
        }
        return landmark
    }

    /** Writes the step from a node's parent, if its class or a lasting name sets it apart from its siblings. */
    stepTo(node: UiNode): string | null {
        const siblings = this.view.siblingsOf(node)
        return this.view.stepBy(node, [], siblings) ?? firstNaming(node, (fields) => this.view.stepBy(node, fields, siblings))?.source ?? null
    }

    /** Lists the first few landmarks below a node. */
    below(node: UiNode, barrier: Barrier): readonly Landmark[] {
        if (node.childCount === 0) return NONE
        const known = this.inner[barrier].get(node)
        if (known) return known
        const found: Landmark[] = []
        for (const child of this.bars(node, barrier) ? [] : this.view.childrenOf(node)) {
            const own = this.at(child)
            if (own) found.push(own)
            if (found.push(...this.below(child, barrier).slice(0, MOST_GATHERED - found.length)) >= MOST_GATHERED) break
        }
        this.inner[barrier].set(node, found)
        return found
    }

    private bars(node: UiNode, barrier: Barrier): boolean {
        if (barrier === "scrolling") return scrolls(node)
        return barrier === "rows" ? holdsRows(this.view, node) : mayHoldRows(this.view, node)
    }
}

import { isTextFieldClass, type UiNode } from "../node"
import type { NamingField } from "../value-index"
import { valueCondition } from "./condition"
import { holdsRows, mayHoldRows, scrolls } from "./lists"
import type { ToolView } from "./tool-view"

/** A node that a path can start from, because one search finds it alone. */
export interface Landmark {
    node: UiNode
    source: string
    /** It is named by a short text in words, which is likely the title of its row. Times, counts and icon glyphs are not. */
    titled: boolean
}

/** Which containers a search for a landmark stays out of, from the fewest to the most. */
export type Barrier = "scrolling" | "rows" | "possibleRows"

const NAMINGS: readonly NamingField[][] = [["resourceId"], ["contentDesc"], ["text"], ["resourceId", "contentDesc"], ["resourceId", "text"]]
// The keyboard's window has these ids too, and uiautomator2 searches it along with the app's.
const IN_EVERY_WINDOW = new Set<string | null>(["android:id/content", "android:id/statusBarBackground", "android:id/navigationBarBackground"])
const LETTER = /[A-Za-z\u00c0-\u1fff\u3040-\ud7ff]/
const LONGEST_TITLE = 60

function isLasting(node: UiNode, field: NamingField): boolean {
    if (!node[field]?.trim()) return false
    return field !== "text" || !(node.editable || node.password || node.rangeValue !== null || isTextFieldClass(node.className))
}

function isTitle(label: string | null): boolean {
    return label !== null && label.length <= LONGEST_TITLE && LETTER.test(label)
}

/** Finds the names by which nodes will still be known tomorrow, and remembers them. */
export class Landmarks {
    private readonly own = new Map<UiNode, Landmark | null>()
    private readonly inner = { scrolling: new Map<UiNode, Landmark | null>(), rows: new Map<UiNode, Landmark | null>(), possibleRows: new Map<UiNode, Landmark | null>() }

    constructor(private readonly view: ToolView) {}

    /** Returns the node as a landmark, if its own id, description or text is unique. Text that a user typed does not count. */
    at(node: UiNode): Landmark | null {
        if (node.resourceId === null && node.contentDesc === null && node.text === null) return null
        let landmark = this.own.get(node)
        if (landmark === undefined) {
            const inThisApp = IN_EVERY_WINDOW.has(node.resourceId) ? valueCondition(node, "packageName") : null
            const named = this.firstNaming(node, (fields) => this.view.searchBy(node, fields, inThisApp))
            landmark = named && { node, source: named.source, titled: named.fields.some((field) => field !== "resourceId" && isTitle(node[field])) }
            this.own.set(node, landmark)
        }
        return landmark
    }

    /** Writes the step from a node's parent, if its class or a lasting name sets it apart from its siblings. */
    stepTo(node: UiNode): string | null {
        const siblings = this.view.siblingsOf(node)
        return this.view.stepBy(node, [], siblings) ?? this.firstNaming(node, (fields) => this.view.stepBy(node, fields, siblings))?.source ?? null
    }

    /** Returns the first titled landmark below a node, or else the first of any kind. */
    below(node: UiNode, barrier: Barrier): Landmark | null {
        if (node.childCount === 0) return null
        let best = this.inner[barrier].get(node)
        if (best !== undefined) return best
        best = null
        for (const child of this.bars(node, barrier) ? [] : this.view.childrenOf(node)) {
            const own = this.at(child)
            const inner = own?.titled ? null : this.below(child, barrier)
            const found = inner?.titled ? inner : (own ?? inner)
            if (!best || found?.titled) best = found
            if (best?.titled) break
        }
        this.inner[barrier].set(node, best)
        return best
    }

    private bars(node: UiNode, barrier: Barrier): boolean {
        if (barrier === "scrolling") return scrolls(node)
        return barrier === "rows" ? holdsRows(this.view, node) : mayHoldRows(this.view, node)
    }

    private firstNaming(node: UiNode, write: (fields: NamingField[]) => string | null): { source: string; fields: NamingField[] } | null {
        for (const fields of NAMINGS) {
            const source = fields.every((field) => isLasting(node, field)) && write(fields)
            if (source) return { source, fields }
        }
        return null
    }
}

import type { Capture } from "../capture"
import type { UiNode } from "../node"
import { childrenOf, parentOf } from "../relatives"
import type { NamingField } from "../value-index"
import { namingCondition, valueCondition, type Condition } from "./condition"

/** `class` is for Appium and uiautomator2, where the class is the tag. `node` is for dumps, where every tag is `node`. */
export type Dialect = "class" | "node"

/** An XPath or a part of one, and whether it counts siblings anywhere. */
export interface Path {
    source: string
    positional: boolean
}

interface Descent {
    node: UiNode
    root: UiNode
    steps: string
}

const ANY = "*"
const LONG_LIST = 32
const PLAIN_NAME = /^[A-Za-z_][\w-]*(\.[\w-]+)*$/

/** A capture as one kind of tool sees it: which nodes there are, what their tags are, and so what a step selects. */
export class ToolView {
    private readonly tags = new Map<string, string>()
    private readonly families = new Map<UiNode | null, UiNode[]>()
    /** By slot: the place among siblings of one tag, or minus the place among all, or 0 until counted. */
    private readonly positions: Int32Array
    /** Steps known to select several of a long list of candidates, so that each is found out once. */
    private readonly ambiguous = new WeakMap<readonly UiNode[], Set<string>>()
    private lastDescent: Descent | null = null

    constructor(
        readonly capture: Capture,
        readonly dialect: Dialect,
        private readonly exposedOnly: boolean
    ) {
        this.positions = new Int32Array(capture.nodeCount)
    }

    /** Tells whether the tool lists a node at all. */
    has(node: UiNode): boolean {
        return node.exposed || !this.exposedOnly
    }

    /** Returns the name test for a node, which is `*` where the tools disagree on its tag. */
    tagOf({ className }: UiNode): string {
        if (this.dialect === "node") return "node"
        let tag = this.tags.get(className)
        if (tag === undefined) {
            const dotted = className.replace(/[$@#&]/g, ".")
            this.tags.set(className, (tag = PLAIN_NAME.test(dotted) ? dotted : ANY))
        }
        return tag
    }

    /** Returns the children of a node, or the roots for null. */
    childrenOf(parent: UiNode | null): readonly UiNode[] {
        let children = this.families.get(parent)
        if (!children) this.families.set(parent, (children = childrenOf(this.capture, parent).filter((child) => this.has(child))))
        return children
    }

    /** Returns the node and its siblings. */
    siblingsOf(node: UiNode): readonly UiNode[] {
        return this.childrenOf(parentOf(this.capture, node))
    }

    /** Writes the step for a node if it would select none of the other candidates, or else returns null. */
    stepAmong(node: UiNode, conditions: readonly Condition[], candidates: readonly UiNode[]): string | null {
        const tag = this.tagOf(node)
        const step = conditions.length === 0 ? tag : `${tag}[${conditions.map((condition) => condition.source).join(" and ")}]`
        const known = this.ambiguous.get(candidates)
        if (known?.has(step)) return null
        const isRival = (other: UiNode): boolean => {
            const otherTag = this.tagOf(other)
            // A tag that the tools disagree on may turn out to be any other.
            return (otherTag === tag || otherTag === ANY || tag === ANY) && other !== node && this.has(other) && conditions.every((condition) => condition.accepts(other))
        }
        if (!candidates.some(isRival)) return step
        if (candidates.length > LONG_LIST) this.ambiguous.set(candidates, (known ?? new Set<string>()).add(step))
        return null
    }

    /** Writes a step that tests some of a node's fields, if one selects it alone among its siblings or in the whole window. */
    stepBy(node: UiNode, fields: readonly NamingField[], siblings?: readonly UiNode[], also?: Condition | null): string | null {
        const conditions = also ? [also] : []
        let candidates = siblings ?? this.capture.nodes
        for (const field of fields) {
            // Appium reports a slider's value in place of its text.
            if (field === "text" && node.rangeValue !== null && this.dialect === "class") return null
            const condition = namingCondition(this.capture, node, field)
            if (!condition) return null
            conditions.push(condition)
            if (!siblings && condition.candidates.length < candidates.length) candidates = condition.candidates
        }
        const step = this.stepAmong(node, conditions, candidates)
        if (step || this.dialect === "class") return step
        // In a dump the class is no tag, so it is tested as an attribute, and only where it is needed.
        const byClass = valueCondition(node, "className")
        return byClass && this.stepAmong(node, [byClass, ...conditions], candidates)
    }

    /** Writes `//tag[…]` on some of a node's fields, if that selects it alone. */
    searchBy(node: UiNode, fields: readonly NamingField[], also?: Condition | null): string | null {
        const step = this.stepBy(node, fields, undefined, also)
        return step && `//${step}`
    }

    /** Writes the step from a node's parent that counts siblings. */
    positionStep(node: UiNode): string {
        if (node.slot === node.parentSlot + 1) return `${this.tagOf(node)}[1]`
        if (this.positions[node.slot] === 0) this.countSiblings(node)
        const position = this.positions[node.slot]
        return position > 0 ? `${this.tagOf(node)}[${position}]` : `${ANY}[${-position}]`
    }

    /** Returns a node's root, and the steps by position from there. Three styles ask in turn, so the last answer is kept. */
    descentTo(node: UiNode): Descent {
        if (this.lastDescent?.node === node) return this.lastDescent
        const { nodes } = this.capture
        const steps: string[] = []
        let root = node
        for (; root.parentSlot >= 0; root = nodes[root.parentSlot]) steps.push(this.positionStep(root))
        return (this.lastDescent = { node, root, steps: steps.reverse().join("/") })
    }

    /** Once a sibling's tag is uncertain, it and all after it can be counted only among all siblings. */
    private countSiblings(node: UiNode): void {
        const counts = new Map<string, number>()
        let countable = true
        let place = 0
        for (const sibling of this.siblingsOf(node)) {
            const tag = this.tagOf(sibling)
            const count = (counts.get(tag) ?? 0) + 1
            counts.set(tag, count)
            countable &&= tag !== ANY
            place++
            this.positions[sibling.slot] = countable ? count : -place
        }
    }
}

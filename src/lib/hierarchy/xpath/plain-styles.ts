import type { UiNode } from "../node"
import { namingCondition, valueCondition } from "./condition"
import type { Path, ToolView } from "./tool-view"

function positionPath(view: ToolView, node: UiNode, pathToRoot: (root: UiNode) => Path): Path {
    const { root, steps } = view.descentTo(node)
    const start = pathToRoot(root)
    return steps ? { source: `${start.source}/${steps}`, positional: true } : start
}

function countedRoot(view: ToolView, root: UiNode): Path {
    return { source: `/hierarchy/${view.positionStep(root)}`, positional: true }
}

/** Names a root by its package, since a tool that lists every window may put the status bar first. */
export function namedRoot(view: ToolView, root: UiNode): Path {
    const byPackage = valueCondition(root, "packageName")
    const step = view.stepAmong(root, byPackage ? [byPackage] : [], view.siblingsOf(root))
    return step ? { source: `/hierarchy/${step}`, positional: false } : countedRoot(view, root)
}

/** The full path, with no text in it. */
export function absolutePath(view: ToolView, node: UiNode): Path {
    return positionPath(view, node, (root) => namedRoot(view, root))
}

/** The class and id if no other node has that id, or else the full path by position. */
export function indexedPath(view: ToolView, node: UiNode): Path {
    const id = namingCondition(view.capture, node, "resourceId")
    const unique = id && !id.candidates.some((other) => other !== node && view.has(other) && id.accepts(other))
    const source = unique && view.searchBy(node, ["resourceId"])
    return source ? { source, positional: false } : positionPath(view, node, (root) => countedRoot(view, root))
}

/** The class with the id, text or description, whichever first selects the node alone, or else the indexed path. */
export function attributesPath(view: ToolView, node: UiNode): Path {
    for (const field of ["resourceId", "text", "contentDesc"] as const) {
        const source = view.searchBy(node, [field])
        if (source) return { source, positional: false }
    }
    return indexedPath(view, node)
}

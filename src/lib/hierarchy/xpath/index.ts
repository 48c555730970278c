import type { Capture } from "../capture"
import type { UiNode } from "../node"
import { perCapture } from "../per-capture"
import { AnchoredPaths } from "./anchored"
import { absolutePath, attributesPath, indexedPath } from "./plain-styles"
import { ToolView, type Dialect, type Path } from "./tool-view"

export type { Dialect, Path }

/** The ways to write a node's XPath. */
export type XPathStyle = "indexed" | "attributes" | "anchored" | "absolute"

type Writer = Record<XPathStyle, (node: UiNode) => Path>

const writersOf = perCapture((): Record<string, Writer | undefined> => ({}))

function createWriter(view: ToolView): Writer {
    const anchored = new AnchoredPaths(view)
    return {
        indexed: (node) => indexedPath(view, node),
        attributes: (node) => attributesPath(view, node),
        anchored: (node) => anchored.to(node),
        absolute: (node) => absolutePath(view, node),
    }
}

/** Writes a node's XPath and tells whether it relies on a position. */
export function pathFor(capture: Capture, node: UiNode, style: XPathStyle, dialect: Dialect = "class"): Path {
    // Appium leaves out invisible nodes by default. A path to one of them is for a session that lists them all.
    const exposedOnly = dialect === "class" && node.exposed
    const writer = (writersOf(capture)[exposedOnly ? "exposed" : dialect] ??= createWriter(new ToolView(capture, dialect, exposedOnly)))
    return writer[style](node)
}

/** Writes an XPath 1.0 expression, on one line, that selects exactly this node in the captured window. */
export function xpathFor(capture: Capture, node: UiNode, style: XPathStyle, dialect: Dialect = "class"): string {
    return pathFor(capture, node, style, dialect).source
}

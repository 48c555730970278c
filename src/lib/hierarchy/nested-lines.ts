import type { Capture } from "./capture"
import type { UiNode } from "./node"

/** How a format writes a node without children, and the two ends of one with children. */
export interface NestedFormat {
    leaf(node: UiNode): string
    open(node: UiNode): string
    close(node: UiNode): string
}

/** Writes the nodes in a range of slots one to a line, indented by two spaces a level from `level` on. */
export function nestedLines({ nodes }: Capture, start: number, end: number, level: number, format: NestedFormat): string[] {
    const lines: string[] = []
    const write = (from: number, to: number, indent: string): void => {
        for (let slot = from; slot < to; slot = nodes[slot].endSlot) {
            const node = nodes[slot]
            if (node.childCount === 0) {
                lines.push(indent + format.leaf(node))
                continue
            }
            lines.push(indent + format.open(node))
            write(slot + 1, node.endSlot, `${indent}  `)
            lines.push(indent + format.close(node))
        }
    }
    write(start, end, "  ".repeat(level))
    return lines
}

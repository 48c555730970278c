import type { Capture, UiNode } from "../hierarchy"

/** Converts pixels to dp, to one decimal. The density must be known. */
export function toDp({ density }: Capture, pixels: number): number {
    return Math.round((pixels / (density ?? NaN)) * 10) / 10
}

/** Returns the width and height of a node, in pixels. */
export function sizeOf({ bounds }: UiNode): [number, number] {
    return [bounds.right - bounds.left, bounds.bottom - bounds.top]
}

/** Writes a node's size in whole dp, or in pixels where the density is unknown. */
export function describeSize(capture: Capture, node: UiNode): string {
    if (capture.density === null) return `${sizeOf(node).join(" × ")} px`
    const sides = sizeOf(node).map((side) => Math.round(toDp(capture, side)))
    return `${capture.densityGuessed ? "≈ " : ""}${sides.join(" × ")} dp`
}

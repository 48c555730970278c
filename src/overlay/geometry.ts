import type { Bounds } from "../lib/hierarchy"
import type { HostState } from "../lib/overlay-host/types"
import type { Point } from "../lib/session/selection"

/** The overlay's size in its own layout units, and how those map to screen pixels. */
export interface Frame extends Pick<HostState, "originX" | "originY" | "scale"> {
    width: number
    height: number
}

/** The edge that the sheet is docked to: top or bottom when upright, left or right in landscape. */
export type Dock = "start" | "end"

/** The most of the screen that the sheet takes. It is under half, so that one of the two edges always leaves a small element in view. */
export const SHEET_SHARE = 0.48

const PANEL_SHARES = { least: 0.56, greatest: 0.82 }
const PANEL_MARGIN = 0.015
const LABEL_HEIGHT = 22
const LABEL_WIDTH = 130

/** Converts a place in the overlay to screen pixels. */
export function toScreen({ originX, originY, scale }: Frame, x: number, y: number): Point {
    // A touch reaches JavaScript divided by the density as a 32-bit float, and may come back a hair short of its pixel.
    const HAIR = 0.001
    return { x: Math.floor(x * scale + originX + HAIR), y: Math.floor(y * scale + originY + HAIR) }
}

function toLocal({ originX, originY, scale }: Frame, { left, top, right, bottom }: Bounds): Bounds {
    return { left: (left - originX) / scale, top: (top - originY) / scale, right: (right - originX) / scale, bottom: (bottom - originY) / scale }
}

/** Returns the SVG view box in which one unit is one screen pixel. */
export function viewBoxOf({ originX, originY, scale, width, height }: Frame): string {
    return `${originX} ${originY} ${width * scale} ${height * scale}`
}

/** Tells whether the sheet docks to the sides. */
export function isLandscape({ width, height }: Frame): boolean {
    return width > height
}

/** Returns the other edge. */
export function opposite(dock: Dock): Dock {
    return dock === "start" ? "end" : "start"
}

/** Returns where an element starts and ends between the two edges, as shares of the distance. */
function spanOf(frame: Frame, bounds: Bounds): [number, number] {
    const { left, top, right, bottom } = toLocal(frame, bounds)
    return isLandscape(frame) ? [left / frame.width, right / frame.width] : [top / frame.height, bottom / frame.height]
}

/** Chooses the edge that hides less of an element. The sheet stays put unless moving clearly helps. */
export function dockClearOf(frame: Frame, bounds: Bounds, current: Dock): Dock {
    const [from, to] = spanOf(frame, bounds)
    const overlap = (start: number, end: number): number => Math.max(0, Math.min(to, end) - Math.max(from, start))
    const hidden = { start: overlap(0, SHEET_SHARE), end: overlap(1 - SHEET_SHARE, 1) }
    return hidden[current] > 1.5 * hidden[opposite(current)] ? opposite(current) : current
}

/** Returns the share of the screen that a panel takes: all the room beside the element, within limits that keep it readable. */
export function panelShare(frame: Frame, bounds: Bounds | null, dock: Dock): number {
    const [from, to] = bounds ? spanOf(frame, bounds) : [1, 0]
    const room = (dock === "start" ? from : 1 - to) - PANEL_MARGIN
    return Math.max(PANEL_SHARES.least, Math.min(PANEL_SHARES.greatest, room))
}

/** Places the size label just outside an element, on the side away from the sheet where there is room, and always on screen. */
export function labelPlace(frame: Frame, bounds: Bounds, dock: Dock): { left: number; top: number } {
    const { left, top, bottom } = toLocal(frame, bounds)
    const above = top - LABEL_HEIGHT - 2
    const below = bottom + 4
    const lowest = frame.height - LABEL_HEIGHT
    const fitting = (dock === "end" ? [above, below] : [below, above]).find((y) => y >= 0 && y <= lowest)
    return { left: Math.max(0, Math.min(left, frame.width - LABEL_WIDTH)), top: fitting ?? (dock === "end" ? 0 : lowest) }
}

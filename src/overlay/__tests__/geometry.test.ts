import * as fc from "fast-check"
import { seeded } from "../../../test/made-screens"
import { dockClearOf, panelShare, SHEET_SHARE, toScreen } from "../geometry"

const FRAME = { width: 360, height: 800, originX: 0, originY: 0, scale: 3 }
const band = (top, bottom) => ({ left: 0, right: 1080, top: top * 3, bottom: bottom * 3 })

test("a touch on any pixel comes back as that pixel, at any density and origin", () => {
    fc.assert(
        fc.property(fc.nat(3200), fc.nat(200), fc.integer({ min: 120, max: 640 }), (pixel, origin, dpi) => {
            const scale = Math.fround(dpi / 160)
            const local = Math.fround(pixel / scale)
            expect(toScreen({ scale, originX: origin, originY: -origin }, local, local)).toEqual({ x: pixel + origin, y: pixel - origin })
        }),
        seeded(2000)
    )
})

test("where one edge leaves the element clear, the sheet is on such an edge", () => {
    fc.assert(
        fc.property(fc.nat(799), fc.integer({ min: 1, max: 400 }), fc.constantFrom("start", "end"), (top, height, current) => {
            const clear = { start: top >= 800 * SHEET_SHARE, end: top + height <= 800 * (1 - SHEET_SHARE) }
            fc.pre(clear.start || clear.end)
            expect(clear[dockClearOf(FRAME, band(top, top + height), current)]).toBe(true)
        }),
        seeded(500)
    )
})

test("the sheet stays put for an element that fills the screen, and docks to the sides in landscape", () => {
    expect(["start", "end"].map((dock) => dockClearOf(FRAME, band(24, 800), dock))).toEqual(["start", "end"])
    expect(dockClearOf({ ...FRAME, width: 800, height: 360 }, { left: 2000, right: 2200, top: 0, bottom: 100 }, "end")).toBe("start")
})

test("a panel takes the room beside the element, within its limits", () => {
    expect([band(0, 50), band(200, 240), band(380, 420)].map((bounds) => panelShare(FRAME, bounds, "end").toFixed(3))).toEqual(["0.820", "0.685", "0.560"])
})

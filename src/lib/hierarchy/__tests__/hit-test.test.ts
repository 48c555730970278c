import * as fc from "fast-check"
import { hitTest, nodesAt } from ".."
import { awkwardScreens, captureOf, screen, seeded, view, widget } from "../../../../test/made-screens"

test("the left and top edges are inside a node, and the right and bottom are not", () => {
    const capture = captureOf(view({ b: [10, 20, 30, 40] }))
    expect(
        [
            [10, 20],
            [29.9, 39.9],
            [30, 25],
            [15, 40],
            [9, 25],
        ].map(([x, y]) => hitTest(capture, x, y) !== null)
    ).toEqual([true, true, false, false, false])
})

test("a child outside its parent is found", () => {
    expect(hitTest(captureOf(screen(view({ b: [0, 0, 10, 10] }, view({ text: "out", b: [50, 50, 60, 60] })))), 55, 55).text).toBe("out")
})

test("ties go to the drawing order, then the smaller node, then the later one", () => {
    const pick = (first, second) => hitTest(captureOf(screen(view({ text: "first", ...first }), view({ text: "second", ...second }))), 5, 5).text
    expect(pick({ order: 2 }, { order: 1, b: [0, 0, 9, 9] })).toBe("first")
    expect(pick({ b: [0, 0, 9, 9] }, {})).toBe("first")
    expect(pick({}, {})).toBe("second")
})

test("an empty layer over a button is picked, and the button is listed next", () => {
    const capture = captureOf(screen(widget("Button", { b: [100, 100, 300, 200], flags: { clickable: true } }), view({}, view({ rid: "layer" }))))
    expect(nodesAt(capture, 200, 150).map(({ id }) => id)).toEqual(["n3", "n1", "n2", "n0"])
})

test("a link in a WebView wins over an empty sibling of the WebView", () => {
    const capture = captureOf(screen(widget("android.webkit.WebView", {}, view({ text: "link", b: [0, 0, 200, 50] })), view()))
    expect(hitTest(capture, 20, 20).text).toBe("link")
})

test("an icon wins over a dock-wide image at its depth", () => {
    const capture = captureOf(screen(widget("TextView", { text: "拨号", b: [20, 1110, 180, 1280] }), widget("ImageView", { b: [0, 1110, 720, 1280] })))
    expect(hitTest(capture, 96, 1195).text).toBe("拨号")
})

test("every node under a point is listed once, and none outranks the pick", () => {
    fc.assert(
        fc.property(awkwardScreens, fc.nat(80), fc.nat(80), (sketch, x, y) => {
            const capture = captureOf(sketch)
            const under = capture.nodes.filter(({ bounds }) => bounds.left <= x && x < bounds.right && bounds.top <= y && y < bounds.bottom)
            const pick = hitTest(capture, x, y)
            expect(nodesAt(capture, x, y).sort((a, b) => a.slot - b.slot)).toEqual(under)
            expect(under.filter(({ depth, drawingOrder }) => depth > pick.depth || (depth === pick.depth && drawingOrder > pick.drawingOrder))).toEqual([])
        }),
        seeded(100)
    )
})

import { searchView, toggled, uniformView, visibleRows } from ".."
import { captureOf, named, view, widget } from "../../../../test/made-screens"

const capture = captureOf(
    view({ text: "root" }, view({ text: "a" }, widget("Button", { text: "Pay (now)" }, view({ text: "inner" })), view({ text: "a2" })), view({ text: "b", rid: "app:id/footer" }))
)
const rowsOf = (tree) => visibleRows(capture, tree).map(({ text }) => text)

test("nodes fold one at a time and all at once", () => {
    expect(rowsOf(uniformView(capture, false))).toEqual(["root"])
    expect(rowsOf(toggled(uniformView(capture, false), capture.nodes[0]))).toEqual(["root", "a", "b"])
    expect(rowsOf(toggled(uniformView(capture, true), named(capture, "Pay (now)")))).toEqual(["root", "a", "Pay (now)", "a2", "b"])
})

test.each([
    ["pay (", ["root", "a", "Pay (now)"]],
    ["BUTTON", ["root", "a", "Pay (now)"]],
    ["id/foot", ["root", "b"]],
    [".*", []],
    [" ", ["root", "a", "Pay (now)", "inner", "a2", "b"]],
])("a search for %j opens the ancestors of its matches", (query, rows) => {
    expect(rowsOf(searchView(capture, query))).toEqual(rows)
})

test("a match opens in full", () => {
    expect(rowsOf(toggled(searchView(capture, "pay"), named(capture, "Pay (now)")))).toEqual(["root", "a", "Pay (now)", "inner"])
})

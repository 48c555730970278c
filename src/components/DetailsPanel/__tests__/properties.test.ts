import { captureOf, screen, view } from "../../../../test/made-screens"
import { nodeXml } from "../../../lib/hierarchy"
import { propertiesOf } from "../properties"
import { colourXml } from "../xml-colours"

const sketch = screen(view({ rid: "row", text: 'Say "hi"', b: [-21, 105, 210, 210], actions: ["click", "focus"] }), view({ rid: "row" }))

function rowsOf(facts) {
    const capture = captureOf(sketch, {}, facts)
    return Object.fromEntries(Object.values(propertiesOf(capture, capture.nodes[1])).flatMap((group) => group.map(({ name, value, note }) => [name, note ? `${value} (${note.text})` : value])))
}

test("there are more than thirty properties, with uncut bounds in px and dp, and how many share each name", () => {
    const rows = rowsOf({ density: 2.625 })
    expect(Object.keys(rows).length).toBeGreaterThan(30)
    expect(rows).toMatchObject({
        "Resource id": "row (shared by 2 elements)",
        Text: 'Say "hi" (unique)',
        "Content description": null,
        "Bounds (px)": "[-21,105][210,210]",
        "Bounds (dp)": "[-8,40][80,80]",
        "Size (px)": "231 × 105",
        "Size (dp)": "88 × 40",
        "Centre (px)": "94, 157",
        "Centre (dp)": "35.8, 59.8",
        "Available actions": "click, focus",
        Index: "0",
        Checked: "false",
    })
})

test("dp are left out where the density is unknown, and marked where it is a guess", () => {
    expect(rowsOf({})["Size (dp)"]).toBeNull()
    expect(rowsOf({ density: 3, densityGuessed: true })["Size (dp)"]).toBe("77 × 35 (estimated)")
})

test("the coloured XML is the copied XML", () => {
    const capture = captureOf(sketch)
    const xml = nodeXml(capture, capture.nodes[1])
    const runs = colourXml(xml)
    expect(runs.map(({ text }) => text).join("")).toBe(xml)
    expect(runs.slice(0, 5).map(({ colour }) => colour)).toEqual(["codeTag", "codeAttribute", "codeNumber", "codeAttribute", "codeString"])
})

import { fireEvent, screen } from "@testing-library/react-native"
import { screen as window, view, widget } from "../../../test/made-screens"
import { clipboard, SHOPPING, startPhone, summary } from "../../../test/phone"
import { snapshotOf } from "../../preview/samples/sketch"

async function openedAt(panel, [x, y], options = {}) {
    const phone = await startPhone({ overlayOnly: true, unlocked: true, ...options })
    await phone.inspect()
    await phone.tap(x, y)
    await phone.press(panel)
    return phone
}

test.each([
    ["Home\nTab 1 of 3", "Home\\nTab 1 of 3", "Home&#10;Tab 1 of 3"],
    ["two  spaces", "two··spaces", "two  spaces"],
    ["no\u00a0break", "no\\u00a0break", "no\u00a0break"],
])("Details marks the unseen characters of %j, and copies the exact value", async (desc, shown, inXml) => {
    const phone = await openedAt("Details", [5, 5], { target: snapshotOf(window(view({ desc }))) })
    expect(screen.getByText(shown)).toBeVisible()
    await phone.press("Copy content description")
    expect(clipboard()).toBe(desc)
    await phone.press("Copy this XML")
    expect(clipboard()).toContain(`content-desc="${inXml}"`)
})

test("a label without an id is also offered a path with no text, which can be shared", async () => {
    const phone = await openedAt("Details", [5, 5], { target: snapshotOf(window(widget("TextView", { text: "Bluetooth" }))), settings: { xpathStyle: "attributes" } })
    expect(screen.getAllByLabelText(/^Copy .* XPath$/).map(({ props }) => props.accessibilityLabel)).toEqual(["Copy attributes XPath", "Copy indexed XPath", "Copy absolute XPath"])
    await phone.press("Share absolute XPath")
    expect(phone.share).toHaveBeenCalledWith("/hierarchy/android.widget.FrameLayout[@package='com.example.app']/android.widget.TextView[1]")
})

test("the dialect is remembered over a restart", async () => {
    const before = await openedAt("Details", [180, 460])
    await before.press("XML dump")
    screen.unmount()
    await openedAt("Copy XPath", [180, 460], { device: before.device })
    expect(clipboard()).toBe("//node[@resource-id='com.example.library:id/sign_in']")
})

test("the free tier shows no XML in Details", async () => {
    await openedAt("Details", [180, 460], { unlocked: false })
    expect(screen.queryByText(/<node/)).toBeNull()
    expect(screen.getByLabelText("Unlock")).toBeVisible()
})

test("a search in the tree leads to Details, and Back finds the search as it was", async () => {
    const phone = await openedAt("Tree", [8, 100], { target: SHOPPING })
    await phone.type("Search text, id or class", "OLIVE")
    expect(screen.getByText("1 match")).toBeVisible()
    await phone.press("TextView “Olive oil” #name")
    expect(screen.getByTestId("outline").props.y).toBe(678 * 3)
    await phone.happen(phone.host.pressBack)
    expect(screen.getByLabelText("Search text, id or class")).toHaveDisplayValue("OLIVE")
    await phone.happen(phone.host.pressBack)
    expect(summary("text")).toHaveTextContent("Olive oil")
})

test("a tree of over 5,000 nodes warns, and draws only the rows in view", async () => {
    await openedAt("Tree", [5, 5], { target: snapshotOf({ cls: "List", children: Array(5000).fill(view({ b: [0, 0, 0, 0] })) }) })
    expect(screen.getByText(/^Large capture/)).toBeVisible()
    expect(screen.getByText("5,001 of 5,001 elements")).toBeVisible()
    expect(screen.getAllByTestId("tree-line").length).toBeLessThan(100)
})

test("only listed actions are enabled, and a text over the field's limit is not sent", async () => {
    const phone = await openedAt("Actions", [180, 230])
    expect(screen.getByLabelText("Long press")).toBeEnabled()
    expect(screen.getByLabelText("Scroll forward")).toBeDisabled()
    await phone.type("Text to set", "123456789")
    await phone.happen(() => fireEvent(screen.getByLabelText("Text to set"), "submitEditing"))
    expect(screen.getByText("This field takes at most 8 characters.")).toBeVisible()
    expect(phone.inspector.phone.get().received).toBeNull()
})

test("a password that is set stays out of the log, and a refusal is shown", async () => {
    const phone = await openedAt("Actions", [180, 320])
    await phone.type("Text to set", "s3cret")
    await phone.press("Set text")
    expect(phone.state.session.get().log).toMatchObject([{ argument: null, result: "ok" }])
    jest.spyOn(phone.inspector, "perform").mockResolvedValue("refused")
    await phone.press("Focus")
    expect(screen.getByText("Focus: the app refused")).toBeVisible()
})

test("the window takes focus for a panel, shrinks for typing, and is restored before an action", async () => {
    const phone = await startPhone({ overlayOnly: true, unlocked: true })
    const calls = []
    jest.spyOn(phone.host, "setInputMode").mockImplementation(async (mode) => void (calls.at(-1) !== mode && calls.push(mode)))
    jest.spyOn(phone.inspector, "perform").mockImplementation(async () => (calls.push("act"), "ok"))
    await phone.inspect()
    await phone.tap(180, 230)
    await phone.press("Actions")
    await phone.happen(() => fireEvent(screen.getByLabelText("Text to set"), "focus"))
    await phone.press("Set text")
    expect(calls.slice(0, 5)).toEqual(["picking", "panel", "typing", "panel", "act"])
    await phone.press("Back")
    expect(calls.at(-1)).toBe("picking")
})

test("a fault in drawing leaves a way to close", async () => {
    const phone = await startPhone({ overlayOnly: true })
    await phone.inspect()
    const logged = jest.spyOn(console, "error").mockImplementation(() => undefined)
    await phone.happen(() => phone.state.session.select({}))
    logged.mockRestore()
    expect(screen.getByText("This capture could not be shown")).toBeVisible()
    await phone.press("Close")
    expect(phone.host.state.get().open).toBe(false)
})

import { screen } from "@testing-library/react-native"
import { view } from "../../../test/made-screens"
import { failing } from "../../../test/memory"
import { clipboard, startPhone } from "../../../test/phone"
import { posted } from "../../../test/web-view"
import { snapshotOf } from "../../preview/samples/sketch"

async function onExports(options = {}) {
    const phone = await startPhone({ unlocked: true, ...options })
    await phone.inspect()
    await phone.happen(phone.host.openApp)
    await phone.press("Exports tab")
    return phone
}

test("an export can be renamed, shared and deleted", async () => {
    const phone = await onExports()
    await phone.press("Export JSON")
    await phone.press(/^Rename /)
    await phone.type("Name", " ")
    await phone.press("Save")
    expect(screen.getByText("A name has 1 to 80 characters.")).toBeVisible()
    await phone.type("Name", "login/bug")
    await phone.press("Save")
    await phone.press("Share login/bug")
    expect(phone.device.files.shared).toMatchObject([{ sharedName: "login_bug.json", mimeType: "application/json" }])
    await phone.press("Delete login/bug")
    expect(screen.getByText("No exports yet")).toBeVisible()
    expect(phone.device.files.contents.size).toBe(0)
})

test("a failed export says so and lists nothing", async () => {
    const phone = await onExports()
    phone.device.files.write = failing
    await phone.press("Export XML")
    expect(screen.getByText(/^Could not save the export/)).toBeVisible()
    expect(screen.getByText("No exports yet")).toBeVisible()
})

test("a file over 2 MB is complete, opens as plain text and can be copied", async () => {
    const phone = await onExports({ target: snapshotOf({ cls: "List", children: Array(7000).fill(view()) }) })
    await phone.press("Export XML")
    await phone.press(/^Open com/)
    await phone.press("Copy all")
    expect(screen.getByText("Over 2 MB, so shown as plain text.")).toBeVisible()
    expect(posted.findLast(({ kind }) => kind === "show").language).toBeNull()
    expect(clipboard().match(/<node /g)).toHaveLength(7001)
})

test("a file that cannot be read says so", async () => {
    const phone = await onExports()
    await phone.press("Export XML")
    phone.device.files.read = failing
    await phone.press(/^Open com/)
    expect(screen.getByText("Could not read this file")).toBeVisible()
})

import { fireEvent, screen } from "@testing-library/react-native"
import { failing } from "../../../test/memory"
import { startPhone } from "../../../test/phone"

test("after Decline the system's settings open only by way of the disclosure", async () => {
    const phone = await startPhone({ service: "off" })
    await phone.press("Decline")
    expect(screen.getByText("Off")).toBeVisible()
    await phone.press("Open accessibility settings")
    expect(screen.getByLabelText("Agree")).toBeVisible()
    expect(phone.inspector.phone.get().systemPage).toBeNull()
})

test("a service that is on but not running is told apart, with the three hints", async () => {
    const phone = await startPhone({ service: "stalled", settings: { consented: true } })
    for (const text of ["Not running", "Switch on the shortcut", "Allow restricted settings", "On, but not running"]) expect(screen.getByText(text)).toBeVisible()
    await phone.press("Open App info")
    expect(phone.inspector.phone.get().systemPage).toBe("appInfo")
})

test("the launcher waits for the overlay permission", async () => {
    const phone = await startPhone()
    await phone.happen(() => phone.inspector.configure({ canDrawOverlays: false }))
    await phone.press("Start inspecting")
    await phone.press("Allow display over other apps")
    expect(phone.inspector.phone.get()).toMatchObject({ launcherActive: false, systemPage: "overlayPermission" })
    await phone.happen(() => phone.inspector.configure({ canDrawOverlays: true }))
    await phone.press("Stop inspecting")
    expect(phone.inspector.phone.get().launcherActive).toBe(false)
})

test("switching the service off closes the overlay, and Home links to the settings", async () => {
    const phone = await startPhone({ settings: { consented: true } })
    await phone.inspect()
    await phone.happen(phone.inspector.turnOff)
    expect(screen.queryByTestId("overlay")).toBeNull()
    await phone.happen(phone.host.openApp)
    expect(screen.getByText("Off")).toBeVisible()
    expect(screen.getByText(/^18 elements · .* · screen changed$/)).toBeVisible()
    await phone.press("Open accessibility settings")
    expect(phone.inspector.phone.get().systemPage).toBe("accessibility")
})

test("each setting takes effect and is there after a restart", async () => {
    const phone = await startPhone()
    await phone.inspect()
    await phone.tap(180, 460)
    await phone.happen(phone.host.openApp)
    await phone.press("Settings tab")
    for (const name of ["Amber", "Attributes", "Include invisible nodes"]) await phone.press(name)
    await phone.happen(() => fireEvent(screen.getByLabelText("Launcher size"), "valueChange", 72))
    expect(phone.state.session.get()).toMatchObject({ capture: { nodeCount: 19 }, selection: { node: { text: "Sign in" } } })
    await phone.press("Turn off the service")
    expect(phone.inspector.phone.get()).toMatchObject({ state: "off", launcherSizeDp: 72 })
    screen.unmount()

    const restarted = await startPhone({ device: phone.device })
    expect(restarted.state.settings.get()).toMatchObject({ overlayColor: "#f59e0b", xpathStyle: "attributes", includeInvisible: true, launchCount: 2 })
    expect(restarted.inspector.phone.get().launcherSizeDp).toBe(72)
})

test("a setting that could not be saved says so", async () => {
    const phone = await startPhone()
    await phone.press("Settings tab")
    phone.device.storage.setItem = failing
    await phone.press("Violet")
    expect(screen.getByText(/^Could not save the setting/)).toBeVisible()
})

test("Rate opens the store listing and ends the prompts", async () => {
    const phone = await startPhone({ settings: { launchCount: 4 } })
    await phone.press("Rate")
    expect(phone.openStoreListing).toHaveBeenCalledTimes(1)
    expect(phone.state.settings.get().ratingState).toBe("rated")
})

test("the rating dialog gives way to an inspection", async () => {
    const phone = await startPhone({ settings: { launchCount: 4 } })
    expect(screen.getByText("Is Nodepick useful?")).toBeVisible()
    await phone.inspect("tile")
    expect(screen.queryByText("Is Nodepick useful?", { includeHiddenElements: true })).toBeNull()
})

test("no rating is asked for over Onboarding", async () => {
    await startPhone({ service: "off", settings: { launchCount: 9 } })
    expect(screen.queryByText("Is Nodepick useful?", { includeHiddenElements: true })).toBeNull()
})

test("a new capture closes the Details of the old one", async () => {
    const phone = await startPhone()
    await phone.inspect()
    await phone.happen(phone.host.openApp)
    await phone.press("Tree tab")
    await phone.press("Collapse all")
    await phone.press("FrameLayout")
    expect(screen.getByText("Details · FrameLayout")).toBeVisible()
    await phone.inspect()
    await phone.happen(phone.host.openApp)
    expect(screen.getByText("18 of 18 elements")).toBeVisible()
})

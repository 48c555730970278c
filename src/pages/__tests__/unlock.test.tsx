import { screen } from "@testing-library/react-native"
import { clipboard, settle, SHOPPING, startPhone, summary } from "../../../test/phone"

async function lockedTap(options = {}) {
    const phone = await startPhone(options)
    await phone.inspect()
    await phone.tap(180, 460)
    await phone.press("Copy XML")
    return phone
}

test("a purchase from the overlay goes on to the selected element's Details", async () => {
    const phone = await lockedTap()
    expect(clipboard()).toBeUndefined()
    expect(screen.getByText("This is a test store. It takes no payment.")).toBeVisible()
    await phone.press("Buy for $0.00")
    await phone.press("Copy Node XML")
    expect(clipboard()).toContain('text="Sign in"')
    expect(JSON.parse(phone.device.secureStorage.items.get("unlock"))).toEqual({ version: 1, value: { fullUnlocked: true, purchaseToken: "test-store-token" } })
    await phone.press("Actions")
    expect(screen.getByText("Actions · Button")).toBeVisible()
})

test.each(["Back", "Buy for $0.00"])("cancelling by %s returns to the overlay with the selection", async (button) => {
    const phone = await lockedTap({ store: { status: "cancelled" } })
    await phone.press(button)
    expect(summary("text")).toHaveTextContent("Sign in")
    expect(phone.state.unlock.get().fullUnlocked).toBe(false)
})

test("a second locked tap while Unlock is still open does not bounce back to the overlay", async () => {
    const phone = await lockedTap()
    await phone.inspect()
    await phone.tap(180, 230)
    await phone.press("Actions")
    await phone.press("Buy for $0.00")
    expect(screen.getByText("Details · EditText")).toBeVisible()
})

test("a new capture closes an abandoned Unlock", async () => {
    const phone = await lockedTap()
    await phone.inspect()
    await phone.happen(phone.host.openApp)
    expect(screen.getByLabelText("Start inspecting")).toBeVisible()
})

test("going back to a window that is gone says so", async () => {
    const phone = await lockedTap()
    await phone.happen(() => phone.inspector.switchTo(SHOPPING))
    await phone.press("Back")
    expect(screen.getByText("Screen changed, capture again")).toBeVisible()
})

test("Highlight on a window that is gone says so", async () => {
    const phone = await lockedTap()
    await phone.press("Buy for $0.00")
    await phone.happen(() => phone.inspector.switchTo(SHOPPING))
    await phone.press("Highlight")
    expect(screen.getByText("Screen changed, capture again")).toBeVisible()
})

test("a slow store keeps Buy disabled until it answers", async () => {
    await lockedTap({ store: { delayMs: 5000 } })
    expect(screen.getByLabelText("Buy")).toBeDisabled()
    expect(screen.getByLabelText("Buy")).toBeBusy()
    await settle(5000)
    expect(screen.getByLabelText("Buy for $0.00")).toBeEnabled()
})

test("an unreachable store says so and changes nothing", async () => {
    const phone = await lockedTap({ store: { status: "unavailable" } })
    expect(screen.getByText("Store unavailable, try later")).toBeVisible()
    phone.behaviour.status = "ok"
    await phone.press("Try again")
    phone.behaviour.status = "unavailable"
    await phone.press("Buy for $0.00")
    expect(screen.getByText("Store unavailable, try later")).toBeVisible()
    expect(phone.device.secureStorage.items.size).toBe(0)
})

test("Restore unlocks only what was bought", async () => {
    const phone = await startPhone()
    await phone.press("Settings tab")
    await phone.press("Restore purchase")
    expect(screen.getByText("No earlier purchase was found")).toBeVisible()
    phone.behaviour.owned = true
    await phone.press("Restore purchase")
    expect(screen.getByText("Unlocked")).toBeVisible()
})

test("a rating that falls due does not show over Unlock", async () => {
    await lockedTap({ settings: { launchCount: 9 }, geometry: { appInFront: false } })
    expect(screen.getByLabelText("Buy for $0.00")).toBeVisible()
    expect(screen.queryByText("Is Nodepick useful?", { includeHiddenElements: true })).toBeNull()
})

import { createUnlock } from ".."
import { failing, memoryStorage } from "../../../../test/memory"
import { billingFor } from "../../billing"

test.each([
    ['{"version":1,"value":{"fullUnlocked":true,"purchaseToken":"abc"}}', true],
    ['{"version":1,"value":{"fullUnlocked":"true"}}', false],
    ["true", false],
    ["{", false],
])("the stored unlock %s reads as %s, with no store to ask", async (text, fullUnlocked) => {
    const unlock = createUnlock(billingFor(undefined), memoryStorage({ unlock: text }))
    await unlock.load()
    expect(unlock.get()).toEqual({ fullUnlocked })
})

test.each([undefined, "", "play"])("a build for the store %j never unlocks for nothing", async (store) => {
    const unlock = createUnlock(billingFor(store), memoryStorage())
    expect([await unlock.buy(), await unlock.restore(), unlock.get().fullUnlocked]).toEqual(["unavailable", "unavailable", false])
})

test("a purchase that cannot be saved still unlocks, and says so", async () => {
    const unlock = createUnlock(billingFor("test"), { setItem: failing })
    expect([await unlock.buy(), unlock.get().fullUnlocked]).toEqual(["unsaved", true])
})

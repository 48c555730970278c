import * as v from "valibot"
import type { Billing } from "../billing"
import { readValue, writeValue, type KeyValueStorage } from "../storage"
import { createStore, type Store } from "../store"

/** What the one-time purchase opens. Everything else is free. */
export const PAID_FEATURES = [
    { title: "Copy Node XML and Subtree XML", detail: "An element as a UIAutomator dump has it" },
    { title: "Actions", detail: "Tap, long press, scroll, set text and focus" },
    { title: "Exports", detail: "The whole screen as XML or JSON" },
    { title: "File viewer", detail: "Colours, folding and search for exports" },
]

/** How buying or restoring ended. `unsaved` is unlocked, but only until the app ends. */
export type UnlockOutcome = "unlocked" | "unsaved" | "cancelled" | "notOwned" | "unavailable"

/** Whether the paid features are open, and the ways to open them. */
export interface UnlockStore extends Store<{ fullUnlocked: boolean }> {
    load(): Promise<void>
    buy(): Promise<UnlockOutcome>
    restore(): Promise<UnlockOutcome>
}

const KEY = "unlock"
const STORED_UNLOCK = v.object({ fullUnlocked: v.literal(true) })

/** Makes the unlock store. Once unlocked it never asks the store again, so it works offline. */
export function createUnlock(billing: Billing, vault: KeyValueStorage): UnlockStore {
    const store = createStore({ fullUnlocked: false })

    const grant = async (purchaseToken: string): Promise<UnlockOutcome> => {
        store.update({ fullUnlocked: true })
        return writeValue(vault, KEY, { fullUnlocked: true, purchaseToken }).then(
            () => "unlocked",
            () => "unsaved"
        )
    }

    return {
        get: store.get,
        subscribe: store.subscribe,
        load: async () => store.update({ fullUnlocked: v.is(STORED_UNLOCK, await readValue(vault, KEY)) }),
        buy: () =>
            billing.purchase().then(
                ({ status, token }) => (status === "ok" && token ? grant(token) : status === "cancelled" ? status : "unavailable"),
                () => "unavailable"
            ),
        restore: () =>
            billing.restore().then(
                (token) => (token ? grant(token) : "notOwned"),
                () => "unavailable"
            ),
    }
}

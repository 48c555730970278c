import { parse } from "valibot"
import { readValue, writeValue, type KeyValueStorage } from "../storage"
import { createStore, type Store } from "../store"
import { SETTINGS_SCHEMA, type Settings } from "./schema"

export { LAUNCHER_SIZES, OUTLINE_COLOURS, type Settings } from "./schema"

/** The settings, in memory and on the device. */
export interface SettingsStore extends Store<Settings> {
    load(): Promise<void>
    /** Takes effect at once, and resolves to whether it was saved. */
    change(patch: Partial<Settings>): Promise<boolean>
}

/** Makes the settings store, which holds the defaults until it is loaded. */
export function createSettings(storage: KeyValueStorage): SettingsStore {
    const store = createStore(parse(SETTINGS_SCHEMA, {}))
    return {
        get: store.get,
        subscribe: store.subscribe,
        async load() {
            const stored = await Promise.all(Object.keys(store.get()).map(async (name) => [name, await readValue(storage, `settings.${name}`)]))
            store.update(parse(SETTINGS_SCHEMA, Object.fromEntries(stored)))
        },
        async change(patch) {
            store.update(patch)
            const writes = await Promise.allSettled(Object.entries(patch).map(([name, value]) => writeValue(storage, `settings.${name}`, value)))
            return writes.every(({ status }) => status === "fulfilled")
        },
    }
}

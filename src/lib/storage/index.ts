import * as v from "valibot"

/** Text stored under keys. AsyncStorage fits as it is. */
export interface KeyValueStorage {
    getItem(key: string): Promise<string | null>
    setItem(key: string, value: string): Promise<void>
    removeItem(key: string): Promise<void>
}

const FORMAT_VERSION = 1

/** The rule for a stored moment. Not every ISO timestamp is one that `Date` can read. */
export const STORED_MOMENT = v.pipe(
    v.string(),
    v.isoTimestamp(),
    v.check((text) => !Number.isNaN(Date.parse(text)))
)

/** Stores a value with the version of its format. Each value has its own key, so damage to one costs no other. */
export function writeValue(storage: KeyValueStorage, key: string, value: unknown): Promise<void> {
    return storage.setItem(key, JSON.stringify({ version: FORMAT_VERSION, value }))
}

/** Reads a stored value, which the caller has yet to check. One that is missing or unreadable is undefined. */
export async function readValue(storage: KeyValueStorage, key: string): Promise<unknown> {
    try {
        return JSON.parse((await storage.getItem(key)) ?? "{}").value
    } catch {
        return undefined
    }
}

import { useSyncExternalStore } from "react"
import type { Store } from "../lib/store"

/** Reads one field of a store, and draws again only when that field changes. */
export function useField<T, K extends keyof T>(store: Store<T>, field: K): T[K] {
    return useSyncExternalStore(store.subscribe, () => store.get()[field])
}

/** Reads a store's whole value. */
export function useStore<T>(store: Store<T>): T {
    return useSyncExternalStore(store.subscribe, store.get)
}

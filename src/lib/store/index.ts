/** Ends a subscription. */
export type Unsubscribe = () => void

/** A value that both React roots can read through `useSyncExternalStore`. */
export interface Store<T> {
    get(): T
    subscribe(listener: () => void): Unsubscribe
}

/** A store together with the right to change it. */
export interface WritableStore<T> extends Store<T> {
    update(patch: Partial<T>): void
}

/** An event with any number of listeners. */
export interface Signal<T> {
    subscribe(listener: (value: T) => void): Unsubscribe
    emit(value: T): void
}

/** Makes an event that nobody listens to yet. */
export function createSignal<T = void>(): Signal<T> {
    const listeners = new Set<(value: T) => void>()
    return {
        subscribe(listener) {
            listeners.add(listener)
            return () => void listeners.delete(listener)
        },
        emit(value) {
            for (const listener of [...listeners]) listener(value)
        },
    }
}

/** Makes a store whose value is replaced, never mutated, on each update. */
export function createStore<T extends object>(initial: T): WritableStore<T> {
    const changed = createSignal()
    let value = initial
    return {
        get: () => value,
        subscribe: changed.subscribe,
        update(patch) {
            value = { ...value, ...patch }
            changed.emit()
        },
    }
}

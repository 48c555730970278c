import { useAppState } from "../context/AppStateContext"
import { useField } from "./useStore"

/** The one way to a paid feature. */
export interface Gate {
    locked: boolean
    /** Uses the feature, or in the free tier opens Unlock instead. */
    pass(feature: () => unknown): void
}

/** Returns the gate, given how this screen opens Unlock. */
export function useGate(openUnlock: () => void): Gate {
    const locked = !useField(useAppState().unlock, "fullUnlocked")
    return { locked, pass: (feature) => void (locked ? openUnlock() : feature()) }
}

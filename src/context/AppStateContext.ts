import { createContext, useContext } from "react"
import type { AppState } from "../lib/app-state"

/** Hands the shared stores to one React root. */
export const AppStateContext = createContext<AppState | null>(null)

/** Returns the shared stores and services. */
export function useAppState(): AppState {
    const state = useContext(AppStateContext)
    if (!state) throw new Error("useAppState needs Providers above it.")
    return state
}

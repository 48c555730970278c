import { createContext, useContext } from "react"
import { createSignal } from "../lib/store"

/** A short word on how something went. */
export interface Notice {
    tone: "good" | "warning" | "error"
    message: string
}

/** Carries notices to the bar of one React root. System toasts would lie beneath the overlay. */
export const NoticeContext = createContext(createSignal<Notice>())

/** Returns the function that shows a notice. */
export function useNotify(): (notice: Notice) => void {
    return useContext(NoticeContext).emit
}

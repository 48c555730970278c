import { useState } from "react"
import { useNotify, type Notice } from "../context/NoticeContext"
import type { UnlockOutcome } from "../lib/unlock"

/** What the user is told when the store cannot be reached. */
export const STORE_UNAVAILABLE = "Store unavailable, try later"

const NOTICES: Record<UnlockOutcome, Notice | null> = {
    unlocked: { tone: "good", message: "Full version unlocked" },
    unsaved: { tone: "error", message: "Unlocked, but it could not be saved. Use Restore purchase at the next launch." },
    notOwned: { tone: "error", message: "No earlier purchase was found" },
    unavailable: { tone: "error", message: STORE_UNAVAILABLE },
    cancelled: null,
}

/** Returns whether the store is being waited for, and the function that waits for a purchase or restore and says how it ended. */
export function useUnlockRequest(): [boolean, (request: () => Promise<UnlockOutcome>) => Promise<UnlockOutcome>] {
    const [waiting, setWaiting] = useState(false)
    const notify = useNotify()
    const run = async (request: () => Promise<UnlockOutcome>): Promise<UnlockOutcome> => {
        setWaiting(true)
        const outcome = await request()
        setWaiting(false)
        const notice = NOTICES[outcome]
        if (notice) notify(notice)
        return outcome
    }
    return [waiting, run]
}

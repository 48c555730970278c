import type { SessionState } from "../../lib/session"
import { STALE_MESSAGE } from "../../lib/session/actions"

/** Something that makes the capture less than what is on screen. */
export interface Warning {
    message: string
    /** A new capture would set it right. */
    recapture: boolean
}

const MISSES = {
    keyboard: "That is the keyboard, which is not captured.",
    system: "That is a system window, which is not captured.",
    app: "That is another window, which is not captured.",
    outside: "That is outside the captured window.",
}

/** Lists what the sheet must warn of. */
export function warningsOf({ capture, window, selection, log }: SessionState): Warning[] {
    const warnings: Warning[] = []
    if (selection.miss) warnings.push({ message: MISSES[selection.miss], recapture: false })
    if (window !== "live") warnings.push({ message: window === "moved" ? "Screen moved" : STALE_MESSAGE, recapture: true })
    else if (log.some(({ result }) => result === "ok")) warnings.push({ message: "Captured before your action", recapture: true })
    if (capture?.incomplete && capture.nodeCount > 0) warnings.push({ message: "Incomplete capture: part of the window is missing.", recapture: false })
    return warnings
}

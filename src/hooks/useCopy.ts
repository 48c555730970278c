import { setStringAsync } from "expo-clipboard"
import { useNotify } from "../context/NoticeContext"

// Android passes the clipboard through a buffer of about 1 MB.
const LIKELY_TOO_LONG = 200_000

/** Returns the function that puts an exact value on the clipboard and says whether it got there. */
export function useCopy(): (what: string, value: string, cautions?: readonly string[]) => Promise<void> {
    const notify = useNotify()
    return async (what, value, cautions = []) => {
        const copied = await setStringAsync(value).catch(() => false)
        const advice = value.length > LIKELY_TOO_LONG ? " It is too long for the clipboard, so share an export instead." : ""
        notify(copied ? { tone: cautions.length > 0 ? "warning" : "good", message: [`Copied ${what}`, ...cautions].join("\n") } : { tone: "error", message: `Could not copy ${what}.${advice}` })
    }
}

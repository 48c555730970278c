import { useNotify } from "../context/NoticeContext"

/** Returns the function that waits for some work and shows a message if it fails. */
export function useAttempt(): (work: Promise<unknown>, failure: string) => Promise<void> {
    const notify = useNotify()
    return async (work, message) => {
        await work.catch(() => notify({ tone: "error", message }))
    }
}

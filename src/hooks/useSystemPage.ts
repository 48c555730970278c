import { useAppState } from "../context/AppStateContext"
import type { SystemPage } from "../lib/inspector/types"
import { useAttempt } from "./useAttempt"

/** Returns the function that opens a page of the system's settings, or says that it could not. */
export function useSystemPage(): (page: SystemPage) => Promise<void> {
    const { inspector } = useAppState().services
    const attempt = useAttempt()
    return (page) => attempt(inspector.openSystemPage(page), "Could not open that page. Find Nodepick in the phone's Settings.")
}

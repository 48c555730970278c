import { useAppState } from "../context/AppStateContext"
import { useAttempt } from "./useAttempt"

/** Returns the function that opens the store listing. Once it has opened, the app never asks for a rating again. */
export function useRate(): () => Promise<void> {
    const { services, settings } = useAppState()
    const attempt = useAttempt()
    return () =>
        attempt(
            services.openStoreListing().then(() => settings.change({ ratingState: "rated" })),
            "Could not open the store listing."
        )
}

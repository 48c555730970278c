import type { ReactNode } from "react"
import { EmptyState } from "../ui/empty-state"

/** Says that no capture has been taken, and how to take one. */
export function NoCapture(): ReactNode {
    return <EmptyState title="No captures yet" advice="Start inspecting from Home, open another app and tap the floating button." />
}

/** Says that a capture is empty, and why that happens. */
export function NothingReadable(): ReactNode {
    return <EmptyState title="Nothing readable on this screen" advice="The window is blank or secure, or the app hides its views from accessibility services." />
}

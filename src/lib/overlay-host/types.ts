import type { Edges } from "../hierarchy/snapshot"
import type { Store, Unsubscribe } from "../store"

/** A window that lies over the captured one. */
export interface Cover {
    kind: "keyboard" | "system" | "app"
    bounds: Edges
}

/** Where the overlay is, and what is around it. */
export interface HostState {
    /** The inspect overlay is showing. */
    open: boolean
    /** One of the app's own screens is in front. */
    appInFront: boolean
    /** The overlay's top left corner, in screen pixels. */
    originX: number
    originY: number
    /** Screen pixels per layout unit of the overlay. */
    scale: number
    /** Kept current while the overlay is open. */
    covers: readonly Cover[]
}

/**
 * How the overlay's window takes input. While `picking` it takes no focus, so the target keeps its keyboard and popups.
 * A `panel` takes focus to get Back. While `typing` the window also shrinks to the top of the screen, clear of the keyboard.
 */
export type InputMode = "picking" | "panel" | "typing"

/** The window that shows the inspect overlay. */
export interface OverlayHost {
    state: Store<HostState>
    /** Tells the window that the overlay has drawn. Without this call it closes itself. */
    ready(): void
    close(): void
    /** Closes the overlay, captures the foreground window, and opens the overlay on the new capture. */
    captureAgain(): void
    /** Resolves once the window has the focus that the mode needs. */
    setInputMode(mode: InputMode): Promise<void>
    onBack(listener: () => void): Unsubscribe
    /** Opens the system's share sheet, closing the overlay if it is open. */
    shareText(text: string): Promise<void>
    /** Brings the app to the front and closes the overlay. The page to show travels through the shared stores. */
    openApp(): void
    /** Leaves the app and opens the overlay on the latest capture. Resolves to false if its window is gone, which makes the capture stale. */
    reopen(): Promise<boolean>
}

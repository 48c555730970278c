import type { Snapshot } from "../hierarchy/snapshot"
import type { Unsubscribe } from "../store"

/** What the user can do to an element. */
export type ActionName = "tap" | "longPress" | "scrollForward" | "scrollBackward" | "setText" | "focus"

/** How an action ended. `stale` means that nothing was touched. */
export type ActionResult = "ok" | "refused" | "stale"

/** The accessibility service and what it needs. */
export interface ServiceStatus {
    /** `stalled` is switched on in the system's settings, but not running. */
    state: "off" | "stalled" | "on"
    canDrawOverlays: boolean
    /** The user asked for the launcher and has not dismissed it. It is still hidden over our own screens. */
    launcherActive: boolean
}

/** What became of the captured window: its content scrolled, or another window replaced it for good. */
export type WindowChange = "moved" | "stale"

/** The pages of the system's settings that the app links to. */
export type SystemPage = "accessibility" | "appInfo" | "overlayPermission"

/** The app's view of the accessibility service. */
export interface Inspector {
    /** Returns the window that the launcher, tile or shortcut last froze, or null before the first capture. */
    captureWindow(): Snapshot | null
    /** Acts on a node of the snapshot that `captureWindow` last returned. */
    perform(nodeId: string, action: ActionName, argument?: string): Promise<ActionResult>
    /** Reports each new capture, before the overlay opens on it. */
    onCapture(listener: () => void): Unsubscribe
    /** Reports the status at once, then each change, including those found on return from the system's settings. */
    onServiceState(listener: (status: ServiceStatus) => void): Unsubscribe
    /** Reports changes to the latest capture's window. One that has happened already is reported at once. */
    onWindowChanged(listener: (change: WindowChange) => void): Unsubscribe
    setLauncherActive(active: boolean): void
    setLauncherSize(sizeDp: number): void
    openSystemPage(page: SystemPage): Promise<void>
    /** Switches the service off in the system's settings. */
    turnOff(): void
}

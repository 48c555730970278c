import type { ReplayInspector } from "../inspector/replay"
import { createSignal, createStore, type WritableStore } from "../store"
import type { HostState, OverlayHost } from "./types"

/** An overlay host without a window, with the means to make happen what a phone would. */
export interface ReplayHost extends OverlayHost {
    state: WritableStore<HostState>
    pressBack(): void
}

/** Makes the stand-in for the overlay's window. It opens on each capture, and closes when the service stops. */
export function createReplayHost(inspector: ReplayInspector, share: (text: string) => Promise<void>): ReplayHost {
    const state = createStore<HostState>({ open: false, appInFront: true, originX: 0, originY: 0, scale: 1, covers: [] })
    const back = createSignal()
    const open = (): void => state.update({ open: true, appInFront: false })
    const close = (): void => state.update({ open: false })

    inspector.onCapture(open)
    inspector.onServiceState((status) => {
        if (status.state !== "on") close()
    })

    return {
        state,
        close,
        pressBack: back.emit,
        onBack: back.subscribe,
        // A page cannot hang a phone, and has no window focus to give up, so these two have nothing to do.
        ready: () => undefined,
        setInputMode: async () => undefined,
        captureAgain: () => inspector.capture("launcher"),
        shareText: share,
        openApp: () => state.update({ open: false, appInFront: true }),
        async reopen() {
            const live = inspector.captureWindow() !== null && inspector.phone.get().change !== "stale"
            if (live) open()
            return live
        },
    }
}

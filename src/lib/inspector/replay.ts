import type { CaptureSource, NodeRecord, Snapshot } from "../hierarchy"
import { createSignal, createStore, type Store } from "../store"
import type { ActionName, Inspector, ServiceStatus, SystemPage, WindowChange } from "./types"

/** The phone that the replay stands in for. */
export interface ReplayPhone extends ServiceStatus {
    /** The other app's window, with the effects of actions on it. */
    screen: Snapshot
    /** What became of the window since it was last captured. */
    change: WindowChange | null
    launcherSizeDp: number
    systemPage: SystemPage | null
    /** The last action that reached the other app. */
    received: { nodeId: string; action: ActionName } | null
}

/** An inspector on a recorded screen, with the means to make happen what a phone would. */
export interface ReplayInspector extends Inspector {
    phone: Store<ReplayPhone>
    /** Presses the launcher, the tile or the shortcut. */
    capture(source: CaptureSource): void
    /** Puts another window in front. */
    switchTo(screen: Snapshot): void
    /** Reports that the window's content has scrolled. */
    scroll(): void
    /** Changes what the user can change in the system's settings. */
    configure(patch: Partial<Pick<ReplayPhone, "state" | "canDrawOverlays" | "systemPage">>): void
}

function affected(record: NodeRecord, isTarget: boolean, action: ActionName, argument?: string): NodeRecord {
    const { flags = {} } = record
    if (action === "focus") return { ...record, flags: { ...flags, focused: isTarget } }
    if (isTarget && action === "setText") return { ...record, text: argument, flags: { ...flags, showingHint: false } }
    return isTarget && action === "tap" && flags.checkable ? { ...record, flags: { ...flags, checked: !flags.checked } } : record
}

/** Makes the stand-in for the accessibility service, switched off, in front of a recorded screen. */
export function createReplayInspector(screen: Snapshot): ReplayInspector {
    const phone = createStore<ReplayPhone>({ state: "off", canDrawOverlays: false, launcherActive: false, screen, change: null, launcherSizeDp: 0, systemPage: null, received: null })
    const captured = createSignal()
    const changed = createSignal<WindowChange>()
    let frozen: Snapshot | null = null
    let captureCount = 0

    const report = (change: WindowChange): void => {
        if (!frozen || phone.get().change === "stale") return
        phone.update({ change })
        changed.emit(change)
    }

    const configure: ReplayInspector["configure"] = (patch) => {
        phone.update(patch)
        if (phone.get().state === "on") return
        phone.update({ launcherActive: false })
        report("stale")
    }

    return {
        phone,
        configure,
        capture(source) {
            if (phone.get().state !== "on") return
            frozen = { ...phone.get().screen, id: `replay-${++captureCount}`, takenAt: Date.now(), source }
            phone.update({ change: null })
            captured.emit()
        },
        switchTo(next) {
            phone.update({ screen: next, received: null })
            report("stale")
        },
        scroll: () => report("moved"),
        captureWindow: () => frozen,
        async perform(nodeId, action, argument) {
            const { screen: current, change } = phone.get()
            if (!frozen || change === "stale") return "stale"
            if (!current.records.find(({ id }) => id === nodeId)?.flags?.enabled) return "refused"
            phone.update({ screen: { ...current, records: current.records.map((record) => affected(record, record.id === nodeId, action, argument)) }, received: { nodeId, action } })
            if (action === "scrollForward" || action === "scrollBackward") report("moved")
            return "ok"
        },
        onCapture: captured.subscribe,
        onServiceState(listener) {
            const tell = (): void => {
                const { state, canDrawOverlays, launcherActive } = phone.get()
                listener({ state, canDrawOverlays, launcherActive })
            }
            tell()
            return phone.subscribe(tell)
        },
        onWindowChanged(listener) {
            const { change } = phone.get()
            if (change) listener(change)
            return changed.subscribe(listener)
        },
        setLauncherActive: (launcherActive) => phone.update({ launcherActive }),
        setLauncherSize: (launcherSizeDp) => phone.update({ launcherSizeDp }),
        openSystemPage: async (systemPage) => phone.update({ systemPage }),
        turnOff: () => configure({ state: "off" }),
    }
}

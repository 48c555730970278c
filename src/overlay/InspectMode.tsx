import { useEffect, useState, type ReactNode } from "react"
import { NoticeBar } from "../components/ui/notice-bar"
import { useAppState } from "../context/AppStateContext"
import { useGate } from "../hooks/useGate"
import { useField, useStore } from "../hooks/useStore"
import type { PanelName } from "../lib/app-state/routes"
import type { UiNode } from "../lib/hierarchy"
import type { SessionState } from "../lib/session"
import { GAP } from "../lib/tokens"
import { Docked, useClearance } from "./Docked"
import { dockClearOf, opposite, panelShare, type Dock, type Frame } from "./geometry"
import { AllBounds, Outline } from "./Outline"
import { Panels } from "./Panels"
import { FoldedPill, OpeningPill } from "./Pills"
import { Sheet } from "./Sheet"
import { warningsOf } from "./Sheet/warnings"
import { TapLayer } from "./TapLayer"
import { useTyping } from "./useTyping"

/** Returns the sheet's edge, which moves clear of each newly selected element, and the function that moves it by hand. */
function useDock(frame: Frame, node: UiNode | null): [Dock, () => void] {
    const [placed, setPlaced] = useState<{ dock: Dock; node: UiNode | null }>({ dock: "end", node: null })
    const dock = node && node !== placed.node ? dockClearOf(frame, node.bounds, placed.dock) : placed.dock
    if (node !== placed.node) setPlaced({ dock, node })
    return [dock, () => setPlaced({ dock: opposite(dock), node })]
}

/** The layers of the overlay: taps, outlines, and the sheet or a panel. */
export function InspectMode({ frame }: { frame: Frame }): ReactNode {
    const { session, settings, routes, services } = useAppState()
    const { host } = services
    const state = useStore(session)
    const { capture, selection } = state
    const { node, miss } = selection
    const { overlayColor, showAllBounds } = useStore(settings)
    const opened = useField(routes, "panels")
    const panels = node ? opened : opened.filter((panel) => panel === "tree")
    const gate = useGate(routes.askForUnlock)
    const top: PanelName | undefined = panels[panels.length - 1]
    const typing = useTyping(host, top)
    const clear = useClearance(frame)
    const [dock, moveDock] = useDock(frame, node)
    const [unfolded, setUnfolded] = useState(false)
    const [foldedAt, setFoldedAt] = useState<SessionState | null>(null)
    // The sheet comes out by itself when it has something new to warn of.
    const folded = foldedAt?.window === state.window && (!miss || foldedAt.selection === selection)
    const warned = warningsOf(state).length > 0
    const onScreen = state.window === "stale" ? null : capture

    useEffect(() => host.onBack(() => (typing.active ? void typing.stop() : routes.closePanel())), [host, routes, typing])
    useEffect(() => {
        if (miss) routes.closePanels()
    }, [miss, routes])

    const controls = (): ReactNode => {
        if (capture && top) {
            return (
                <Docked frame={frame} dock={dock} size={typing.active ? "full" : panelShare(frame, node && top !== "tree" ? node.bounds : null, dock)}>
                    <Panels capture={capture} panels={panels} gate={gate} typing={typing} />
                </Docked>
            )
        }
        if (folded) return <FoldedPill frame={frame} dock={dock} onUnfold={() => setFoldedAt(null)} onMove={moveDock} />
        if (!unfolded && !node && capture?.nodeCount && !warned) return <OpeningPill frame={frame} onUnfold={() => setUnfolded(true)} onClose={host.close} />
        return (
            <Docked frame={frame} dock={dock} size={warned ? "warningSheet" : "sheet"}>
                <Sheet gate={gate} onFold={() => setFoldedAt(state)} />
            </Docked>
        )
    }

    return (
        <TapLayer frame={frame}>
            {onScreen && showAllBounds && <AllBounds capture={onScreen} frame={frame} colour={overlayColor} />}
            {onScreen && node && <Outline capture={onScreen} node={node} frame={frame} dock={dock} colour={overlayColor} />}
            {controls()}
            <NoticeBar place={dock === "end" ? { top: clear.top + GAP.small } : { bottom: clear.bottom + GAP.small }} />
        </TapLayer>
    )
}

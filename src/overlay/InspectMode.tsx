import { useEffect, useState, type ReactNode } from "react"
import { NoticeBar } from "../components/ui/notice-bar"
import { useAppState } from "../context/AppStateContext"
import { useGate } from "../hooks/useGate"
import { useField, useStore } from "../hooks/useStore"
import type { UiNode } from "../lib/hierarchy"
import type { Selection } from "../lib/session/selection"
import { GAP } from "../lib/tokens"
import { Docked, useClearance } from "./Docked"
import { FoldedSheet } from "./FoldedSheet"
import { dockClearOf, opposite, type Dock, type Frame } from "./geometry"
import { AllBounds, Outline } from "./Outline"
import { Panels } from "./Panels"
import { Sheet } from "./Sheet"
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
    const capture = useField(session, "capture")
    const selection = useField(session, "selection")
    const { node, miss } = selection
    const { overlayColor, showAllBounds } = useStore(settings)
    const opened = useField(routes, "panels")
    const panels = node ? opened : opened.filter((panel) => panel === "tree")
    const gate = useGate(routes.askForUnlock)
    const typing = useTyping(host, panels[panels.length - 1])
    const clear = useClearance(frame)
    const [dock, moveDock] = useDock(frame, node)
    const [foldedAt, setFoldedAt] = useState<Selection | null>(null)
    // A tap that selects nothing has its reason in the sheet, so the sheet comes out for it.
    const folded = foldedAt !== null && (!miss || foldedAt === selection)

    useEffect(() => host.onBack(() => (typing.active ? void typing.stop() : routes.closePanel())), [host, routes, typing])
    useEffect(() => {
        if (miss) routes.closePanels()
    }, [miss, routes])

    const controls = (): ReactNode => {
        if (capture && panels.length > 0) {
            return (
                <Docked frame={frame} dock={dock} size={typing.active ? "full" : "panel"}>
                    <Panels capture={capture} panels={panels} gate={gate} typing={typing} />
                </Docked>
            )
        }
        if (folded) return <FoldedSheet frame={frame} dock={dock} onUnfold={() => setFoldedAt(null)} onMove={moveDock} />
        return (
            <Docked frame={frame} dock={dock} size="sheet">
                <Sheet gate={gate} onFold={() => setFoldedAt(selection)} />
            </Docked>
        )
    }

    return (
        <>
            <TapLayer frame={frame} />
            {capture && showAllBounds && <AllBounds capture={capture} frame={frame} colour={overlayColor} />}
            {capture && node && <Outline capture={capture} node={node} frame={frame} dock={dock} colour={overlayColor} />}
            {controls()}
            <NoticeBar place={dock === "end" ? { top: clear.top + GAP.small } : { bottom: clear.bottom + GAP.small }} />
        </>
    )
}

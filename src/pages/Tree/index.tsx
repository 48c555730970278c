import { useCallback, type ReactNode } from "react"
import { NoCapture, NothingReadable } from "../../components/CaptureNotes"
import { TreePanel } from "../../components/TreePanel"
import { Page } from "../../components/ui/page"
import { useAppState } from "../../context/AppStateContext"
import { useField } from "../../hooks/useStore"
import type { UiNode } from "../../lib/hierarchy"
import { useScreens } from "../../navigation/routes"

/** The latest capture as a tree. */
export function Tree(): ReactNode {
    const { session } = useAppState()
    const capture = useField(session, "capture")
    const { node } = useField(session, "selection")
    const screens = useScreens()

    const openDetails = useCallback(
        (chosen: UiNode) => {
            session.select(chosen)
            screens.navigate("Details")
        },
        [session, screens]
    )

    return (
        <Page tab title="Tree">
            {!capture ? <NoCapture /> : capture.nodeCount === 0 ? <NothingReadable /> : <TreePanel capture={capture} selected={node} onOpen={openDetails} />}
        </Page>
    )
}

import type { ReactNode } from "react"
import type { ViewerFrameProps } from "./messages"
import { VIEWER_PAGE } from "./page.generated"

/** Holds the viewer's page in the preview, where there is no WebView. */
export function Frame({ onReady }: ViewerFrameProps): ReactNode {
    return (
        <iframe
            title="File contents"
            sandbox="allow-scripts"
            srcDoc={VIEWER_PAGE}
            onLoad={({ currentTarget }) => onReady((message) => currentTarget.contentWindow?.postMessage(JSON.stringify(message), "*"))}
            style={{ flex: 1, width: "100%", border: 0 }}
        />
    )
}

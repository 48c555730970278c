import type { ExportFormat } from "../../lib/exports"
import type { Palette } from "../../lib/tokens"

/** What the app tells the viewer's page. A file's text travels only this way, so it is never part of the page's markup. */
export type ViewerMessage = { kind: "show"; text: string; language: ExportFormat | null; palette: Palette } | { kind: "find"; query: string; step: "first" | "next" | "previous" }

/** The props of the frame that holds the page. `onReady` hands over the way to send it messages. */
export interface ViewerFrameProps {
    onReady(send: (message: ViewerMessage) => void): void
}

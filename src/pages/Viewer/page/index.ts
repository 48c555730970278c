import { json } from "@codemirror/lang-json"
import { xml } from "@codemirror/lang-xml"
import { foldGutter, forceParsing } from "@codemirror/language"
import { findNext, findPrevious, openSearchPanel, search, SearchQuery, setSearchQuery } from "@codemirror/search"
import { EditorState } from "@codemirror/state"
import { EditorView, lineNumbers } from "@codemirror/view"
import type { ViewerMessage } from "../messages"
import { lookOf } from "./look"

const LANGUAGES = { xml, json }
const PARSE_SLICE_MS = 40

const view = new EditorView({ parent: document.body })

/** The root has no fold arrow until the whole text is parsed. Slices keep the page responsive meanwhile. */
function parseToEnd(): void {
    if (!forceParsing(view, view.state.doc.length, PARSE_SLICE_MS)) setTimeout(parseToEnd)
}

function receive(message: ViewerMessage): void {
    if (message.kind === "show") {
        const syntax = message.language ? [LANGUAGES[message.language](), foldGutter({ openText: "▾", closedText: "▸" })] : []
        // The search box is the app's own. CodeMirror marks matches only while its panel is open, so it gets an empty one.
        const searching = search({ createPanel: () => ({ dom: document.createElement("div") }), scrollToMatch: (range) => EditorView.scrollIntoView(range, { y: "center", x: "center" }) })
        const reading = [EditorState.readOnly.of(true), EditorView.editable.of(false), EditorView.contentAttributes.of({ "aria-label": "File contents" })]
        view.setState(EditorState.create({ doc: message.text, extensions: [lineNumbers(), syntax, searching, reading, lookOf(message.palette)] }))
        openSearchPanel(view)
        if (message.language) parseToEnd()
        return
    }
    view.dispatch({ effects: setSearchQuery.of(new SearchQuery({ search: message.query, literal: true })), selection: message.step === "first" ? { anchor: 0 } : undefined })
    if (message.query) (message.step === "previous" ? findPrevious : findNext)(view)
}

// A frame gets its messages on the window and Android's WebView on the document. Capturing on the window hears both.
window.addEventListener("message", (event: MessageEvent<string>) => receive(JSON.parse(event.data)), true)

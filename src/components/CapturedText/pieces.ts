/** A run of a value as it is shown. A marked one stands for characters that cannot be seen. */
export interface Piece {
    text: string
    marked: boolean
}

// Outer and doubled spaces, then controls, odd spaces, direction marks and icon glyphs. The joiner inside an emoji is left alone.
const UNSEEN = /(^ +| +$| {2,}|[\0-\x1f\x7f-\xa0\xad\u061c\u2000-\u200c\u200e\u200f\u2028-\u202f\u205f-\u206f\u3000\ue000-\uf8ff\ufeff\ufffe\uffff])/
const NAMES: Record<string, string> = { "\n": "\\n", "\r": "\\r", "\t": "\\t" }

function markFor(unseen: string): string {
    if (unseen[0] === " ") return "·".repeat(unseen.length)
    return NAMES[unseen] ?? `\\u${unseen.charCodeAt(0).toString(16).padStart(4, "0")}`
}

/** Splits a value into plain runs and marks. Past `longest` characters it ends with a mark that says how many are left. */
export function piecesOf(value: string, longest: number): Piece[] {
    const shown = value.length > longest ? value.slice(0, longest).replace(/[\ud800-\udbff]$| +$/, "") : value
    const pieces = shown.split(UNSEEN).map((run, at) => (at % 2 === 1 ? { text: markFor(run), marked: true } : { text: run, marked: false }))
    if (shown !== value) pieces.push({ text: `… ${value.length - shown.length} more`, marked: true })
    return pieces.filter(({ text }) => text !== "")
}

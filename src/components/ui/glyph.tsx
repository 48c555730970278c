import { memo, type ReactNode } from "react"
import type { Icon } from "./icons"

/** An icon that is drawn again only when it changes. An SVG is the costliest part of a button, and the sheet's buttons redraw on every tap. */
export const Glyph = memo(function Glyph({ icon: Shape, size = 18, colour }: { icon: Icon; size?: number; colour: string }): ReactNode {
    return <Shape size={size} color={colour} />
})

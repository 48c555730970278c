import type { ReactNode } from "react"
import { StyleSheet, View, type ViewStyle } from "react-native"
import { useSafeAreaInsets, type EdgeInsets } from "react-native-safe-area-context"
import { paletteStyles } from "../context/PaletteContext"
import { CORNER, GAP } from "../lib/tokens"
import { isLandscape, SHEET_SHARE, type Dock, type Frame } from "./geometry"

interface DockedProps {
    frame: Frame
    dock: Dock
    /** The sheet is as high as its content, and may grow for a warning. A panel takes a share of the screen, or with the keyboard open all of the shrunken window. */
    size: "sheet" | "warningSheet" | number | "full"
    children: ReactNode
}

const WARNING_ROOM = 64

const useStyles = paletteStyles((palette) =>
    StyleSheet.create({ surface: { position: "absolute", overflow: "hidden", backgroundColor: palette.sheet, borderWidth: 1, borderColor: palette.strongLine, borderRadius: CORNER.sheet } })
)

/** Returns how far controls keep from each edge. The overlay's window covers the system bars and may be told nothing of them. */
export function useClearance(frame: Frame): EdgeInsets {
    const { top, bottom, left, right } = useSafeAreaInsets()
    return { top: Math.max(top, 24), bottom: Math.max(bottom, isLandscape(frame) ? GAP.small : 48), left, right }
}

function placeOf({ frame, dock, size }: Omit<DockedProps, "children">, clear: EdgeInsets): ViewStyle {
    if (size === "full") return { top: 0, bottom: 0, left: 0, right: 0, borderRadius: 0, paddingTop: clear.top }
    if (isLandscape(frame)) {
        const across = { top: clear.top, width: frame.width * (typeof size === "number" ? size : SHEET_SHARE), maxHeight: frame.height - clear.top - clear.bottom }
        const edge =
            dock === "start"
                ? { left: -1, paddingLeft: clear.left, borderTopLeftRadius: 0, borderBottomLeftRadius: 0 }
                : { right: -1, paddingRight: clear.right, borderTopRightRadius: 0, borderBottomRightRadius: 0 }
        return { ...across, ...edge, height: typeof size === "number" ? across.maxHeight : undefined }
    }
    const height = typeof size === "number" ? { height: frame.height * size } : { maxHeight: frame.height * SHEET_SHARE + (size === "warningSheet" ? WARNING_ROOM : 0) }
    const edge =
        dock === "start"
            ? { top: -1, paddingTop: clear.top, borderTopLeftRadius: 0, borderTopRightRadius: 0 }
            : { bottom: -1, paddingBottom: clear.bottom, borderBottomLeftRadius: 0, borderBottomRightRadius: 0 }
    return { left: -1, right: -1, ...height, ...edge }
}

/** A surface that rests against one edge of the screen, clear of the system bars. */
export function Docked({ children, ...props }: DockedProps): ReactNode {
    return (
        <View testID="sheet" style={[useStyles().surface, placeOf(props, useClearance(props.frame))]}>
            {children}
        </View>
    )
}

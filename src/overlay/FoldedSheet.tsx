import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { IconButton } from "../components/ui/icon-button"
import { ArrowUpDownIcon, Maximize2Icon } from "../components/ui/icons"
import { paletteStyles } from "../context/PaletteContext"
import { CORNER, GAP } from "../lib/tokens"
import { useClearance } from "./Docked"
import type { Dock, Frame } from "./geometry"

const useStyles = paletteStyles((palette) =>
    StyleSheet.create({ pill: { position: "absolute", flexDirection: "row", backgroundColor: palette.sheet, borderWidth: 1, borderColor: palette.strongLine, borderRadius: CORNER.round } })
)

/** The sheet folded into one corner. It moves to the opposite corner on request, so no point is out of reach. */
export function FoldedSheet({ frame, dock, onUnfold, onMove }: { frame: Frame; dock: Dock; onUnfold(): void; onMove(): void }): ReactNode {
    const { top, bottom, left, right } = useClearance(frame)
    return (
        <View testID="sheet" style={[useStyles().pill, dock === "start" ? { top, left: left + GAP.small } : { bottom, right: right + GAP.small }]}>
            <IconButton label="Move to the other edge" icon={ArrowUpDownIcon} onPress={onMove} />
            <IconButton label="Unfold the sheet" icon={Maximize2Icon} colour="accent" onPress={onUnfold} />
        </View>
    )
}

import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { AppText } from "../components/ui/app-text"
import { IconButton } from "../components/ui/icon-button"
import { ArrowUpDownIcon, Maximize2Icon, XIcon } from "../components/ui/icons"
import { paletteStyles } from "../context/PaletteContext"
import { CORNER, GAP } from "../lib/tokens"
import { useClearance } from "./Docked"
import type { Dock, Frame } from "./geometry"

const useStyles = paletteStyles((palette) =>
    StyleSheet.create({
        pill: { position: "absolute", flexDirection: "row", alignItems: "center", backgroundColor: palette.sheet, borderWidth: 1, borderColor: palette.accent, borderRadius: CORNER.round },
        centred: { alignSelf: "center", maxWidth: "100%", paddingLeft: GAP.large },
        words: { flexShrink: 1 },
    })
)

/** Stands in for the sheet before the first tap. It lies over the middle of the title bar, where an app has the fewest controls. */
export function OpeningPill({ frame, onUnfold, onClose }: { frame: Frame; onUnfold(): void; onClose(): void }): ReactNode {
    const styles = useStyles()
    return (
        <View testID="sheet" style={[styles.pill, styles.centred, { top: useClearance(frame).top }]}>
            <AppText style={styles.words}>Tap any element</AppText>
            <IconButton label="Unfold the sheet" icon={Maximize2Icon} colour="accent" onPress={onUnfold} />
            <IconButton label="Close" icon={XIcon} onPress={onClose} />
        </View>
    )
}

/** The sheet folded into one corner. It moves to the opposite corner on request, so no point is out of reach. */
export function FoldedPill({ frame, dock, onUnfold, onMove }: { frame: Frame; dock: Dock; onUnfold(): void; onMove(): void }): ReactNode {
    const { top, bottom, left, right } = useClearance(frame)
    return (
        <View testID="sheet" style={[useStyles().pill, dock === "start" ? { top, left: left + GAP.small } : { bottom, right: right + GAP.small }]}>
            <IconButton label="Move to the other edge" icon={ArrowUpDownIcon} onPress={onMove} />
            <IconButton label="Unfold the sheet" icon={Maximize2Icon} colour="accent" onPress={onUnfold} />
        </View>
    )
}

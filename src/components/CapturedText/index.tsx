import type { ReactNode } from "react"
import { StyleSheet, Text, type TextProps } from "react-native"
import { paletteStyles } from "../../context/PaletteContext"
import { tinted } from "../../lib/tokens"
import { AppText } from "../ui/app-text"
import { piecesOf } from "./pieces"

const useStyles = paletteStyles((palette) =>
    StyleSheet.create({
        value: { textAlign: "left" },
        mark: { color: palette.warning, backgroundColor: tinted(palette.warning).backgroundColor },
    })
)

/** A value from another app, with its unseen characters made visible, or a dash where there is none. */
export function CapturedText({ value, longest = Infinity, style, ...rest }: TextProps & { value: string | null; longest?: number }): ReactNode {
    const styles = useStyles()
    const pieces = value === null ? [] : piecesOf(value, longest)
    return (
        <AppText kind="code" colour={value === null ? "faded" : "ink"} style={[styles.value, style]} {...rest}>
            {value === null && "—"}
            {pieces.map(({ text, marked }, at) =>
                marked ? (
                    <Text key={at} style={styles.mark}>
                        {text}
                    </Text>
                ) : (
                    text
                )
            )}
        </AppText>
    )
}

import type { ReactNode } from "react"
import { StyleSheet, Text, type TextProps } from "react-native"
import { usePalette } from "../../context/PaletteContext"
import { LETTERING, type Palette } from "../../lib/tokens"

interface AppTextProps extends TextProps {
    kind?: keyof typeof LETTERING
    colour?: Exclude<keyof Palette, "scheme">
}

const styles = StyleSheet.create(LETTERING)

/** Text in one of the app's styles and colours. */
export function AppText({ kind = "prose", colour = "ink", style, ...rest }: AppTextProps): ReactNode {
    return <Text style={[styles[kind], { color: usePalette()[colour] }, style]} {...rest} />
}

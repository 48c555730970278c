import type { ReactNode } from "react"
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native"
import { TARGET } from "../../lib/tokens"

interface TouchableProps extends Omit<PressableProps, "style"> {
    label: string
    style?: StyleProp<ViewStyle>
}

const styles = StyleSheet.create({
    target: { minHeight: TARGET, minWidth: TARGET },
    pressed: { opacity: 0.6 },
    disabled: { opacity: 0.4 },
})

/** The base of every control: it has a label, is large enough for a thumb, and shows that it was pressed. */
export function Touchable({ label, style, disabled, ...rest }: TouchableProps): ReactNode {
    return <Pressable role="button" aria-label={label} disabled={disabled} style={({ pressed }) => [styles.target, style, pressed && styles.pressed, disabled && styles.disabled]} {...rest} />
}

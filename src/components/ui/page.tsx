import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { TitleBar, type TitleBarProps } from "./title-bar"

const styles = StyleSheet.create({ page: { flex: 1 } })

/** A screen of the app, clear of the system bars. In a tab, the tab bar already keeps it clear of the bottom one. */
export function Page({ tab, children, ...titleBar }: TitleBarProps & { tab?: boolean; children: ReactNode }): ReactNode {
    const { top, bottom, left, right } = useSafeAreaInsets()
    return (
        <View style={[styles.page, { paddingTop: top, paddingBottom: tab ? 0 : bottom, paddingLeft: left, paddingRight: right }]}>
            <TitleBar {...titleBar} />
            {children}
        </View>
    )
}

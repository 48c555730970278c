import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { GAP, TARGET } from "../../lib/tokens"
import { AppText } from "./app-text"
import { IconButton } from "./icon-button"
import { ArrowLeftIcon } from "./icons"

/** The title of a page or panel, the way back if there is one, and controls for its end. */
export interface TitleBarProps {
    title: string
    onBack?(): void
    end?: ReactNode
}

const styles = StyleSheet.create({
    bar: { flexDirection: "row", alignItems: "center", minHeight: TARGET + GAP.small, paddingHorizontal: GAP.tiny },
    title: { flex: 1 },
    first: { flex: 1, paddingLeft: GAP.medium },
})

/** The top of a page or panel. */
export function TitleBar({ title, onBack, end }: TitleBarProps): ReactNode {
    return (
        <View style={styles.bar}>
            {onBack && <IconButton label="Back" icon={ArrowLeftIcon} onPress={onBack} />}
            <AppText kind={onBack ? "panelTitle" : "pageTitle"} role="heading" numberOfLines={1} style={onBack ? styles.title : styles.first}>
                {title}
            </AppText>
            {end}
        </View>
    )
}

import { GeistMono_500Medium } from "@expo-google-fonts/geist-mono/500Medium"
import { GeistMono_600SemiBold } from "@expo-google-fonts/geist-mono/600SemiBold"
import { Geist_400Regular } from "@expo-google-fonts/geist/400Regular"
import { Geist_500Medium } from "@expo-google-fonts/geist/500Medium"
import { Geist_600SemiBold } from "@expo-google-fonts/geist/600SemiBold"
import { useFonts } from "expo-font"
import type { ReactNode } from "react"
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native"
import { Providers } from "../components/Providers"
import { paletteStyles } from "../context/PaletteContext"
import { GAP } from "../lib/tokens"
import { Controls } from "./Controls"
import { Phone } from "./Phone"
import type { Rig } from "./rig"

const FONTS = { Geist_400Regular, Geist_500Medium, Geist_600SemiBold, GeistMono_500Medium, GeistMono_600SemiBold }
const CONTROLS_WIDTH = 380

const useStyles = paletteStyles((palette) =>
    StyleSheet.create({
        page: { flex: 1, backgroundColor: palette.page },
        beside: { flexDirection: "row", justifyContent: "center", gap: GAP.large },
        stage: { justifyContent: "center" },
        side: { flexGrow: 0, flexBasis: CONTROLS_WIDTH },
        below: { alignItems: "center" },
        controls: { width: "100%", maxWidth: CONTROLS_WIDTH, gap: GAP.large, padding: GAP.large },
    })
)

function Layout({ rig }: { rig: Rig }): ReactNode {
    const styles = useStyles()
    const { width, height } = useWindowDimensions()
    const controls = (
        <View style={styles.controls}>
            <Controls rig={rig} />
        </View>
    )
    // One tree serves both layouts, so that resizing the window loses neither the app's state nor the open dump.
    const beside = width >= 1000 && height >= 600
    return (
        <ScrollView style={styles.page} contentContainerStyle={beside ? [styles.beside, { height }] : styles.below}>
            <View style={styles.stage}>
                <Phone rig={rig} room={beside ? { width: width - CONTROLS_WIDTH - GAP.huge, height: height - GAP.huge } : { width, height }} />
            </View>
            <ScrollView style={beside && styles.side}>{controls}</ScrollView>
        </ScrollView>
    )
}

/** The browser preview: the same app at phone size, on recorded screens. */
export function Preview({ rig }: { rig: Rig }): ReactNode {
    const [loaded, failure] = useFonts(FONTS)
    return (
        (loaded || failure) && (
            <Providers state={rig.state}>
                <Layout rig={rig} />
            </Providers>
        )
    )
}

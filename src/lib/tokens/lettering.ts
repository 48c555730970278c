import type { TextStyle } from "react-native"

/** The text styles. Anything read from another app is set in `code`. */
export const LETTERING = {
    pageTitle: { fontFamily: "Geist_600SemiBold", fontSize: 22, lineHeight: 28 },
    panelTitle: { fontFamily: "Geist_600SemiBold", fontSize: 18, lineHeight: 24 },
    itemTitle: { fontFamily: "Geist_600SemiBold", fontSize: 15, lineHeight: 20 },
    prose: { fontFamily: "Geist_500Medium", fontSize: 14, lineHeight: 20 },
    fine: { fontFamily: "Geist_400Regular", fontSize: 12, lineHeight: 16 },
    code: { fontFamily: "GeistMono_500Medium", fontSize: 13, lineHeight: 18 },
    overline: { fontFamily: "GeistMono_600SemiBold", fontSize: 11, lineHeight: 16, letterSpacing: 0.7, textTransform: "uppercase" },
} as const satisfies Record<string, TextStyle>

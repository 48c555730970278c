import type { ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { useCopy } from "../../hooks/useCopy"
import { GAP } from "../../lib/tokens"
import { CapturedText } from "../CapturedText"
import { AppText } from "../ui/app-text"
import { IconButton } from "../ui/icon-button"
import { CopyIcon } from "../ui/icons"
import type { Property } from "./properties"

const LONGEST_SHOWN = 400

const styles = StyleSheet.create({
    line: { flexDirection: "row", alignItems: "flex-start", paddingLeft: GAP.large },
    // A short value shares a line with its name, and a long one wraps below it.
    words: { flex: 1, alignSelf: "center", flexDirection: "row", flexWrap: "wrap", alignItems: "center", justifyContent: "space-between", columnGap: GAP.medium, rowGap: 2, paddingVertical: 10 },
    part: { maxWidth: "100%" },
})

/** One property with its copy button. */
export function PropertyLine({ name, value, note, shortened }: Property): ReactNode {
    const copy = useCopy()
    const what = name.toLowerCase()
    return (
        <View style={styles.line}>
            <View style={styles.words}>
                <AppText kind="fine" colour="faded" style={styles.part}>
                    {name}
                    {note && <AppText kind="fine" colour={note.tone}>{` · ${note.text}`}</AppText>}
                </AppText>
                <CapturedText value={value} longest={shortened ? LONGEST_SHOWN : undefined} style={styles.part} />
            </View>
            <IconButton label={`Copy ${what}`} icon={CopyIcon} colour="faded" disabled={value === null} onPress={() => copy(what, value ?? "")} />
        </View>
    )
}

import type { ReactNode } from "react"
import { StyleSheet, Text, View } from "react-native"
import { usePalette } from "../../context/PaletteContext"
import { nodeXml, type Capture, type UiNode } from "../../lib/hierarchy"
import { GAP } from "../../lib/tokens"
import { AppText } from "../ui/app-text"
import { Button } from "../ui/button"
import { Group } from "../ui/group"
import { CopyIcon, LockIcon } from "../ui/icons"
import { colourXml } from "./xml-colours"

const styles = StyleSheet.create({ body: { gap: GAP.small, paddingHorizontal: GAP.large, paddingTop: 14, paddingBottom: 10 } })

/** An element's XML above its copy button, or in the free tier the way to unlock it. */
export function XmlGroup({ capture, node, locked, onCopy }: { capture: Capture; node: UiNode; locked: boolean; onCopy(): void }): ReactNode {
    const palette = usePalette()
    return (
        <Group title="XML">
            <View style={styles.body}>
                {locked ? (
                    <AppText colour="faded">The full version shows and copies this element as a UIAutomator dump has it.</AppText>
                ) : (
                    <AppText kind="code">
                        {colourXml(nodeXml(capture, node)).map(({ text, colour }, at) => (
                            <Text key={at} style={{ color: palette[colour] }}>
                                {text}
                            </Text>
                        ))}
                    </AppText>
                )}
                <Button title={locked ? "Unlock" : "Copy this XML"} icon={locked ? LockIcon : CopyIcon} look="tinted" onPress={onCopy} />
            </View>
        </Group>
    )
}

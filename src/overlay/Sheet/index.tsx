import type { ReactNode } from "react"
import { ScrollView, StyleSheet, View } from "react-native"
import { NothingReadable } from "../../components/CaptureNotes"
import { Banner } from "../../components/ui/banner"
import { Button } from "../../components/ui/button"
import { ButtonBar } from "../../components/ui/button-bar"
import { LockIcon } from "../../components/ui/icons"
import { useAppState } from "../../context/AppStateContext"
import type { Gate } from "../../hooks/useGate"
import { useStore } from "../../hooks/useStore"
import { GAP } from "../../lib/tokens"
import { QuickCopy } from "./QuickCopy"
import { Summary } from "./Summary"
import { Tools } from "./Tools"
import { UnderFinger } from "./UnderFinger"
import { warningsOf } from "./warnings"

const styles = StyleSheet.create({
    scroll: { flexGrow: 0 },
    content: { gap: GAP.tiny, paddingHorizontal: GAP.medium, paddingTop: GAP.small },
    footer: { paddingHorizontal: GAP.medium, paddingBottom: GAP.tiny },
})

/** What is selected, and the ways on from it. Close stays in view however large the text is. */
export function Sheet({ gate, onFold }: { gate: Gate; onFold(): void }): ReactNode {
    const { session, routes, services } = useAppState()
    const state = useStore(session)
    const { node, underFinger } = state.selection
    const capture = state.capture?.nodeCount ? state.capture : null
    const captureAgain = <Button title="Capture again" look="filled" onPress={services.host.captureAgain} />
    return (
        <>
            <ScrollView style={styles.scroll} contentContainerStyle={styles.content}>
                {warningsOf(state).map(({ message, recapture }) => (
                    <Banner key={message} tone="warning" message={message}>
                        {recapture && captureAgain}
                    </Banner>
                ))}
                {!capture && <NothingReadable />}
                {capture && node && <Summary node={node} />}
                {capture && node && underFinger.length > 0 && <UnderFinger capture={capture} nodes={underFinger} selected={node} onSelect={session.select} />}
                <View>
                    {capture && <Tools capture={capture} node={node} onFold={onFold} />}
                    {capture && node && <QuickCopy capture={capture} node={node} gate={gate} />}
                </View>
            </ScrollView>
            <View style={styles.footer}>
                <ButtonBar>
                    {node && <Button title="Details" look="filled" onPress={() => routes.openPanel("details")} />}
                    {capture ? <Button title="Tree" onPress={() => routes.openPanel("tree")} /> : captureAgain}
                    {node && <Button title="Actions" icon={gate.locked ? LockIcon : undefined} onPress={() => gate.pass(() => routes.openPanel("actions"))} />}
                    <Button title="Close" onPress={services.host.close} />
                </ButtonBar>
            </View>
        </>
    )
}

import { Component, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { Button } from "../components/ui/button"
import { Dialog } from "../components/ui/dialog"

/** Catches a fault in drawing, which in a release build would end the process and the accessibility service with it. */
export class FaultGuard extends Component<{ onClose(): void; children: ReactNode }, { failed: boolean }> {
    state = { failed: false }

    static getDerivedStateFromError(): { failed: boolean } {
        return { failed: true }
    }

    render(): ReactNode {
        if (!this.state.failed) return this.props.children
        return (
            <View style={StyleSheet.absoluteFill}>
                <Dialog title="This capture could not be shown">
                    <Button title="Close" look="filled" onPress={this.props.onClose} />
                </Dialog>
            </View>
        )
    }
}

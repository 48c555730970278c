import { useRef, type ReactNode } from "react"
import { StyleSheet, View } from "react-native"
import { useAppState } from "../context/AppStateContext"
import type { Point } from "../lib/session/selection"
import { toScreen, type Frame } from "./geometry"

const FINGER_SLOP_DP = 12

/** Turns taps into selections. It fills the overlay and has no children, so a touch's location is its place in the overlay. */
export function TapLayer({ frame }: { frame: Frame }): ReactNode {
    const { session, services } = useAppState()
    const touched = useRef<Point | null>(null)
    return (
        <View
            aria-label="Captured screen"
            collapsable={false}
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderGrant={({ nativeEvent }) => {
                touched.current = toScreen(frame, nativeEvent.locationX, nativeEvent.locationY)
            }}
            onResponderRelease={(event) => {
                // A browser follows a touch with a click, which would land on the sheet if that has just moved under the finger.
                event.preventDefault()
                if (touched.current) session.tap(touched.current, FINGER_SLOP_DP * frame.scale, services.host.state.get().covers)
            }}
        />
    )
}

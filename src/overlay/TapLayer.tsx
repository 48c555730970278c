import { useRef, type ReactNode } from "react"
import { StyleSheet, View, type GestureResponderEvent } from "react-native"
import { useAppState } from "../context/AppStateContext"
import type { Point } from "../lib/session/selection"
import { toScreen, type Frame } from "./geometry"

const FINGER_SLOP_DP = 12
const REPEAT = { withinDp: 24, withinMs: 700 }

/** Turns taps into selections, beneath its children. The view that takes them fills the overlay and is a leaf, so a touch's location is its place in the overlay. */
export function TapLayer({ frame, children }: { frame: Frame; children: ReactNode }): ReactNode {
    const { session, services } = useAppState()
    const touched = useRef<Point | null>(null)
    const last = useRef({ x: 0, y: 0, at: -Infinity, selected: false, stray: false })

    // Someone who keeps pressing Next means no tap on the app when the sheet moves from under their finger.
    const watch = ({ nativeEvent: { pageX: x, pageY: y } }: GestureResponderEvent): boolean => {
        const before = last.current
        const at = Date.now()
        last.current = { x, y, at, selected: false, stray: !before.selected && at - before.at < REPEAT.withinMs && Math.hypot(x - before.x, y - before.y) < REPEAT.withinDp }
        return false
    }

    const release = (event: GestureResponderEvent): void => {
        // A browser follows a touch with a click, which would land on the sheet if that has just moved under the finger.
        event.preventDefault()
        if (!touched.current || last.current.stray) return
        last.current.selected = true
        session.tap(touched.current, FINGER_SLOP_DP * frame.scale, services.host.state.get().covers)
    }

    return (
        <View style={StyleSheet.absoluteFill} onStartShouldSetResponderCapture={watch}>
            <View
                aria-label="Captured screen"
                collapsable={false}
                style={StyleSheet.absoluteFill}
                onStartShouldSetResponder={() => true}
                onResponderGrant={({ nativeEvent }) => {
                    touched.current = toScreen(frame, nativeEvent.locationX, nativeEvent.locationY)
                }}
                onResponderRelease={release}
            />
            {children}
        </View>
    )
}

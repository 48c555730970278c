import { useEffect, useEffectEvent, useImperativeHandle } from "react"
import { View } from "react-native"

/** What the app has posted to the viewer's page. The page itself runs in the browser tests. */
export const posted = []

export function WebView({ ref, onLoad, ...props }) {
    const loaded = useEffectEvent(onLoad)
    useImperativeHandle(ref, () => ({ postMessage: (message) => posted.push(JSON.parse(message)) }))
    useEffect(() => void loaded(), [])
    return <View testID="web-view" {...props} />
}

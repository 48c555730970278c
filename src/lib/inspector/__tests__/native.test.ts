import { golden, installFakeModule } from "../../../../modules/screen-inspector/__tests__/fake-module"
import { createNativeInspector } from "../native"

describe("the native inspector", () => {
    it("has no capture at first, and touches nothing", async () => {
        const native = installFakeModule()
        const inspector = createNativeInspector()
        expect(inspector.captureWindow()).toBeNull()
        expect(await inspector.perform("n1", "tap")).toBe("stale")
        expect(native.perform).not.toHaveBeenCalled()
    })

    it("finds on a cold start what happened before JavaScript ran", () => {
        const native = installFakeModule(JSON.parse(golden("state")))
        native.snapshot = golden("snapshot")
        const inspector = createNativeInspector()
        const heard = jest.fn()
        inspector.onServiceState(heard)
        inspector.onWindowChanged(heard)
        expect(inspector.captureWindow()?.windowTitle).toBe("Notes")
        expect(heard.mock.calls).toEqual([[{ state: "on", canDrawOverlays: true, launcherActive: false }], ["moved"]])
    })

    it("reports each capture once and fetches it once", () => {
        const native = installFakeModule()
        const inspector = createNativeInspector()
        const ids: unknown[] = []
        inspector.onCapture(() => ids.push(inspector.captureWindow()?.id))
        native.capture("c1").changeHost({ open: true }).deliver()
        native.changeHost({ open: false }).changeHost({ open: true }).deliver()
        native.capture("c2").deliver()
        expect(ids).toEqual(["c1", "c2"])
        expect(inspector.captureWindow()).toBe(inspector.captureWindow())
        expect(native.getSnapshot).toHaveBeenCalledTimes(2)
    })

    it("acts on the capture that was handed out, not on a newer one", async () => {
        const native = installFakeModule().capture("c1")
        const inspector = createNativeInspector()
        inspector.captureWindow()
        native.capture("c2").deliver()
        await inspector.perform("n3", "setText", "")
        expect(await inspector.perform("n4", "tap")).toBe("ok")
        expect(native.perform.mock.calls).toEqual([
            ["c1", "n3", "setText", ""],
            ["c1", "n4", "tap", null],
        ])
    })

    it("reports each change of the window once, and starts afresh with each capture", () => {
        const native = installFakeModule().capture("c1")
        const heard = jest.fn()
        const unsubscribe = createNativeInspector().onWindowChanged(heard)
        native.change({ windowChange: "moved" }).changeHost({ originY: 63 }).change({ windowChange: "stale" }).capture("c2").change({ windowChange: "moved" }).deliver()
        unsubscribe()
        native.change({ windowChange: "stale" }).deliver()
        expect(heard.mock.calls.flat()).toEqual(["moved", "stale", "moved"])
    })

    it("reports the status only when it changes, and drops events older than what it has read", () => {
        const native = installFakeModule()
        const setState = (state: "off" | "stalled" | "on") => native.change({ status: { ...native.state.status, state } })
        setState("stalled")
        setState("on")
        const states: string[] = []
        createNativeInspector().onServiceState((status) => states.push(status.state))
        native.changeHost({ appInFront: true })
        setState("off").deliver()
        expect(states).toEqual(["on", "off"])
    })

    it("passes requests on, with the launcher's size as a whole number", async () => {
        const native = installFakeModule()
        const inspector = createNativeInspector()
        inspector.setLauncherSize(55.6)
        inspector.setLauncherActive(true)
        inspector.turnOff()
        await inspector.openSystemPage("appInfo")
        expect([native.setLauncherSize, native.setLauncherActive, native.turnOff, native.openSystemPage].map((request) => request.mock.calls)).toEqual([[[56]], [[true]], [[]], [["appInfo"]]])
    })
})

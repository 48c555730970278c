import { registerRootComponent } from "expo"
import { createElement } from "react"
import { Preview } from "./src/preview"
import { createRig } from "./src/preview/rig"

const rig = createRig()

registerRootComponent(() => createElement(Preview, { rig }))

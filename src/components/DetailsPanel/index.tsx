import { useDeferredValue, type ReactNode } from "react"
import { useCopy } from "../../hooks/useCopy"
import type { Gate } from "../../hooks/useGate"
import { nodeXml, subtreeXml, type Capture, type UiNode } from "../../lib/hierarchy"
import { Button } from "../ui/button"
import { ButtonBar } from "../ui/button-bar"
import { Group } from "../ui/group"
import { LockIcon } from "../ui/icons"
import { Scroller } from "../ui/scroller"
import { LocatorGroup } from "./LocatorGroup"
import { propertiesOf, type Property } from "./properties"
import { PropertyLine } from "./PropertyLine"
import { XmlGroup } from "./XmlGroup"

interface DetailsPanelProps {
    capture: Capture
    node: UiNode
    gate: Gate
    onHighlight(): void
    onActions(): void
}

function propertyGroup([title, properties]: [string, Property[]]): ReactNode {
    return (
        <Group key={title} title={title}>
            {properties.map((property) => (
                <PropertyLine key={property.name} {...property} />
            ))}
        </Group>
    )
}

/** Everything about one element. The XPaths come early, since they are what most visits are for. */
export function DetailsPanel({ capture, node, gate, onHighlight, onActions }: DetailsPanelProps): ReactNode {
    const copy = useCopy()
    const [identity, ...groups] = Object.entries(propertiesOf(capture, node))
    // What lies below the XPaths is out of view at first, so it is drawn after the first frame.
    const settled = useDeferredValue(true, false)
    const lock = gate.locked ? LockIcon : undefined
    const copyNode = (): void => gate.pass(() => copy("node XML", nodeXml(capture, node)))
    return (
        <Scroller>
            <ButtonBar>
                <Button title="Copy Node XML" icon={lock} onPress={copyNode} />
                <Button title="Highlight" onPress={onHighlight} />
                <Button title="Copy Subtree XML" icon={lock} onPress={() => gate.pass(() => copy("subtree XML", subtreeXml(capture, node)))} />
                <Button title="Actions" icon={lock} onPress={() => gate.pass(onActions)} />
            </ButtonBar>
            {propertyGroup(identity)}
            <LocatorGroup capture={capture} node={node} />
            {settled && groups.map(propertyGroup)}
            {settled && <XmlGroup capture={capture} node={node} locked={gate.locked} onCopy={copyNode} />}
        </Scroller>
    )
}

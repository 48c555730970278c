import { lightFormat } from "date-fns/lightFormat"
import { useState, type ReactNode } from "react"
import type { UiNode } from "../../lib/hierarchy"
import type { ActionName } from "../../lib/inspector/types"
import { ACTIONS, offers, STALE_MESSAGE, type ActionLog } from "../../lib/session/actions"
import { Badge } from "../ui/badge"
import { Banner } from "../ui/banner"
import { Button } from "../ui/button"
import { ButtonBar } from "../ui/button-bar"
import { Field } from "../ui/field"
import { Group } from "../ui/group"
import { Item } from "../ui/item"
import { Scroller } from "../ui/scroller"

interface ActionsPanelProps {
    node: UiNode
    log: readonly ActionLog[]
    onPerform(action: ActionName, text?: string): Promise<unknown>
    onTyping(): void
    onCaptureAgain(): void
}

const WITHOUT_TEXT: ActionName[] = ["tap", "longPress", "focus", "scrollForward", "scrollBackward"]
const TONES = { ok: "good", refused: "error", stale: "warning" } as const

function outcomeOf({ action, result }: ActionLog): string {
    return { ok: `${ACTIONS[action].title}: done`, refused: `${ACTIONS[action].title}: the app refused`, stale: STALE_MESSAGE }[result]
}

/** The six actions on one element, each enabled only if the element lists it, and the log of those done to it. */
export function ActionsPanel({ node, log, onPerform, onTyping, onCaptureAgain }: ActionsPanelProps): ReactNode {
    const [text, setText] = useState("")
    const [running, setRunning] = useState<ActionName | null>(null)
    const entries = log.filter(({ nodeId }) => nodeId === node.id)
    const latest: ActionLog | undefined = entries[0]
    const tooLong = offers(node, "setText") && !offers(node, "setText", text)

    const run = async (action: ActionName): Promise<void> => {
        if (running || !offers(node, action, text)) return
        setRunning(action)
        await onPerform(action, action === "setText" ? text : undefined)
        setRunning(null)
    }
    const button = (action: ActionName): ReactNode => (
        <Button key={action} title={ACTIONS[action].title} look="tinted" disabled={!offers(node, action, text)} busy={running === action} onPress={() => run(action)} />
    )

    return (
        <Scroller>
            {running ? (
                <Banner tone="accent" message={`${ACTIONS[running].title}…`} />
            ) : (
                latest && (
                    <Banner tone={TONES[latest.result]} message={outcomeOf(latest)}>
                        {latest.result === "stale" && <Button title="Capture again" look="filled" onPress={onCaptureAgain} />}
                    </Banner>
                )
            )}
            {offers(node, "setText") && (
                <Field
                    label="Text to set"
                    value={text}
                    onChangeText={setText}
                    secureTextEntry={node.password}
                    error={tooLong ? `This field takes at most ${node.maxTextLength} characters.` : null}
                    onFocus={onTyping}
                    onSubmitEditing={() => run("setText")}
                />
            )}
            <ButtonBar>
                {button("setText")}
                {WITHOUT_TEXT.map(button)}
            </ButtonBar>
            <Group title="Log">
                {entries.length === 0 && <Item title="Nothing done yet" detail="Only the actions that this element lists are enabled. A label often leaves them to its parent." />}
                {entries.map(({ id, action, argument, result, at }) => (
                    <Item
                        key={id}
                        title={ACTIONS[action].title + (argument === null ? "" : ` “${argument}”`)}
                        detail={lightFormat(at, "HH:mm:ss")}
                        end={<Badge tone={TONES[result]}>{result}</Badge>}
                    />
                ))}
            </Group>
        </Scroller>
    )
}

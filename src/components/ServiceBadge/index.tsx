import type { ReactNode } from "react"
import type { ServiceStatus } from "../../lib/inspector/types"
import { Badge } from "../ui/badge"

const LOOKS = { on: ["good", "On"], stalled: ["warning", "Not running"], off: ["error", "Off"] } as const

/** The state of the accessibility service, in a word. */
export function ServiceBadge({ state }: Pick<ServiceStatus, "state">): ReactNode {
    const [tone, word] = LOOKS[state]
    return <Badge tone={tone}>{word}</Badge>
}

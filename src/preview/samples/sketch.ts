import type { NodeRecord, Snapshot } from "../../lib/hierarchy"

/** A node written as a nested literal. It is visible and enabled, and has its parent's package and bounds, unless it says otherwise. */
export interface Sketch extends Partial<Omit<NodeRecord, "id" | "parent">> {
    cls: string
    children?: readonly Sketch[]
}

/** Turns a sketch into the snapshot that the service would hand over, on a 1080 by 2400 screen unless another is given. */
export function snapshotOf(root: Sketch, facts: Partial<Snapshot> = {}): Snapshot {
    const { screenWidth = 1080, screenHeight = 2400 } = facts
    const records: NodeRecord[] = []
    const add = ({ children = [], flags, ...own }: Sketch, parent: NodeRecord | null, idx: number): void => {
        const record: NodeRecord = {
            id: `n${records.length}`,
            parent: parent?.id ?? null,
            idx,
            pkg: parent?.pkg ?? "com.example.app",
            b: parent?.b ?? [0, 0, screenWidth, screenHeight],
            ...own,
            flags: { visible: true, enabled: true, ...flags },
        }
        records.push(record)
        children.forEach((child, at) => add(child, record, at))
    }
    add(root, null, 0)
    return { records, screenWidth, screenHeight, ...facts }
}

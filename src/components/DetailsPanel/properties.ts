import { describeInputType } from "../../lib/describe/input-type"
import { sizeOf, toDp } from "../../lib/describe/lengths"
import { descendantCount, formatBounds, holdersOf, isMasked, parentOf, type Capture, type NamingField, type UiNode } from "../../lib/hierarchy"

/** One row of Details. The value is exactly what is copied. */
export interface Property {
    name: string
    value: string | null
    /** Shown beside the name, and never copied. */
    note?: { text: string; tone: "good" | "warning" | "faded" }
    /** Only the start of a very long value is shown. */
    shortened?: boolean
}

/** The groups of Details, each a list of rows. */
export type PropertyGroups = Record<"Identity" | "Text" | "Geometry" | "States" | "Structure", Property[]>

function plain(name: string, value: string | number | boolean | null): Property {
    return { name, value: value === null || value === "" ? null : String(value) }
}

function naming(name: string, capture: Capture, node: UiNode, field: NamingField): Property {
    const value = node[field]
    const shortened = field !== "resourceId"
    if (value === null) return { name, value }
    if (isMasked(node, field)) return { name, value, shortened, note: { text: "masked", tone: "faded" } }
    const { length } = holdersOf(capture, field, value)
    return { name, value, shortened, note: length === 1 ? { text: "unique", tone: "good" } : { text: `shared by ${length} elements`, tone: "warning" } }
}

function geometry(capture: Capture, node: UiNode): Property[] {
    const { left, top, right, bottom } = node.bounds
    const centre = [Math.floor((left + right) / 2), Math.floor((top + bottom) / 2)]
    const dp = (pixels: number): number => toDp(capture, pixels)
    const inDp = (name: string, value: string): Property => ({
        ...plain(name, capture.density === null ? null : value),
        note: capture.densityGuessed ? { text: "estimated", tone: "warning" } : undefined,
    })
    return [
        plain("Bounds (px)", formatBounds(node.bounds)),
        inDp("Bounds (dp)", formatBounds({ left: dp(left), top: dp(top), right: dp(right), bottom: dp(bottom) })),
        plain("Size (px)", sizeOf(node).join(" × ")),
        inDp("Size (dp)", sizeOf(node).map(dp).join(" × ")),
        plain("Centre (px)", centre.join(", ")),
        inDp("Centre (dp)", centre.map(dp).join(", ")),
    ]
}

/** Lists everything that is known of a node. */
export function propertiesOf(capture: Capture, node: UiNode): PropertyGroups {
    return {
        Identity: [plain("Class", node.className), naming("Resource id", capture, node, "resourceId"), plain("Package", node.packageName)],
        Text: [
            naming("Text", capture, node, "text"),
            naming("Content description", capture, node, "contentDesc"),
            { ...plain("Hint", node.hintText), shortened: true },
            { ...plain("Tooltip", node.tooltip), shortened: true },
            { ...plain("Pane title", node.paneTitle), shortened: true },
            plain("Input type", describeInputType(node.inputType)),
            plain("Maximum length", node.maxTextLength),
            plain("Range value", node.rangeValue),
        ],
        Geometry: geometry(capture, node),
        States: [
            plain("Enabled", node.enabled),
            plain("Visible to user", node.visibleToUser),
            plain("Clickable", node.clickable),
            plain("Long clickable", node.longClickable),
            plain("Checkable", node.checkable),
            plain("Checked", node.checked),
            plain("Focusable", node.focusable),
            plain("Focused", node.focused),
            plain("Selected", node.selected),
            plain("Scrollable", node.scrollable),
            plain("Editable", node.editable),
            plain("Password", node.password),
            plain("Showing hint", node.showingHint),
            plain("Available actions", node.availableActions.join(", ")),
        ],
        Structure: [
            plain("Index", node.childIndex),
            plain("Depth", node.depth),
            plain("Drawing order", node.drawingOrder),
            plain("Children", node.childCount),
            plain("Descendants", descendantCount(node)),
            plain("Parent class", parentOf(capture, node)?.className ?? null),
            plain("Window title", capture.windowTitle),
        ],
    }
}

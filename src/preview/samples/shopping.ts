import { at, control, part, windowOf } from "./parts"
import type { Sketch } from "./sketch"

const GOODS = [
    ["Oat milk", "2 cartons"],
    ["Rye bread", "1 loaf"],
    ["Tomatoes", "500 g"],
    ["Baker's yeast", "1 pack"],
    ["Salt & pepper", "1 pack"],
    ["Lemons", "4"],
    ["Basmati rice", "500 g"],
    ["Green tea", "1 pack"],
    ["Olive oil", "750 ml"],
]

function row([name, amount]: string[], index: number): Sketch {
    const top = 88 + index * 72
    const words = [part("TextView", at(72, top + 14, 200, 24), { rid: "name", text: name }), part("TextView", at(72, top + 38, 200, 19), { rid: "amount", text: amount })]
    return control("LinearLayout", at(0, top, 360, 72), {
        flags: { longClickable: true },
        children: [
            part("ImageView", at(16, top + 16, 40, 40), { rid: "picture" }),
            part("RelativeLayout", at(72, top, 216, 72), { children: words }),
            control("CheckBox", at(300, top + 12, 48, 48), { rid: "bought", flags: { checkable: true, checked: index % 3 === 1 } }),
        ],
    })
}

/** A list whose rows share their ids, under a floating button. */
export const SHOPPING = windowOf(
    "com.example.pantry",
    "Shopping list",
    [360, 800],
    [
        {
            cls: "android.view.ViewGroup",
            rid: "toolbar",
            b: at(0, 24, 360, 64),
            children: [part("TextView", at(16, 40, 220, 32), { text: "Shopping list" }), control("ImageButton", at(304, 32, 48, 48), { rid: "search", desc: "Search" })],
        },
        { cls: "androidx.recyclerview.widget.RecyclerView", rid: "goods", b: at(0, 88, 360, 664), flags: { scrollable: true, focusable: true }, children: GOODS.map(row) },
        control("ImageButton", at(288, 680, 56, 56), { rid: "add", desc: "Add item", tooltip: "Add item" }),
    ]
)

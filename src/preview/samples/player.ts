import { at, control, part, windowOf } from "./parts"

const TRANSPORT = ["Rewind", "Pause", "Forward"].map((desc, index) => control("ImageButton", at(420 + index * 88, 224, 56, 56), { desc }))

/** A landscape screen with an empty layer over its controls, as cross-platform toolkits often leave. */
export const PLAYER = windowOf(
    "com.example.radio",
    "Now playing",
    [800, 360],
    [
        part("ImageView", at(56, 56, 248, 248), { rid: "artwork", desc: "Cover art" }),
        part("TextView", at(344, 64, 400, 36), { rid: "title", text: "How tides work" }),
        part("TextView", at(344, 104, 400, 20), { rid: "show", text: "Field Notes · Episode\u00a012" }),
        control("SeekBar", at(344, 152, 400, 32), { rid: "progress", desc: "Position", range: 754 }),
        part("TextView", at(344, 186, 60, 18), { text: "12:34" }),
        part("TextView", at(706, 186, 38, 18), { text: "31:20" }),
        ...TRANSPORT,
        part("FrameLayout", at(0, 0, 800, 360), { children: [{ cls: "android.view.View" }] }),
    ]
)

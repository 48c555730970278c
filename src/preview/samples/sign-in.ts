import { at, control, part, windowOf } from "./parts"

/** A form with a filled password field. */
export const SIGN_IN = windowOf(
    "com.example.library",
    "Sign in",
    [360, 800],
    [
        {
            cls: "android.view.ViewGroup",
            rid: "toolbar",
            b: at(0, 24, 360, 56),
            children: [control("ImageButton", at(4, 28, 48, 48), { desc: "Navigate up" }), part("TextView", at(64, 38, 200, 28), { text: "City Library" })],
        },
        part("ScrollView", at(0, 80, 360, 672), {
            children: [
                part("LinearLayout", at(24, 104, 312, 470), {
                    rid: "form",
                    children: [
                        part("TextView", at(24, 104, 312, 36), { rid: "heading", text: "Welcome back" }),
                        part("TextView", at(24, 144, 312, 20), { text: "Sign in to renew and reserve books." }),
                        part("TextView", at(24, 188, 120, 18), { text: "Card number" }),
                        control("EditText", at(24, 210, 312, 52), { rid: "card", text: "40417", hint: "8 digits", inputType: 0x2, maxLength: 8, flags: { editable: true, longClickable: true } }),
                        part("TextView", at(24, 278, 120, 18), { text: "Password" }),
                        control("EditText", at(24, 300, 312, 52), { rid: "password", text: "correct horse", inputType: 0x81, flags: { editable: true, password: true } }),
                        part("TextView", at(24, 354, 312, 18), { rid: "error", text: "Wrong password", flags: { visible: false } }),
                        control("CheckBox", at(24, 372, 220, 48), { text: "Keep me signed in", flags: { checkable: true, checked: true } }),
                        control("Button", at(24, 440, 312, 48), { rid: "sign_in", text: "Sign in" }),
                        control("TextView", at(24, 508, 220, 20), { text: "I've forgotten my password" }),
                    ],
                }),
            ],
        }),
    ]
)

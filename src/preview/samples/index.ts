import { withLikelyActions } from "../likely-actions"
import { PLAYER } from "./player"
import { SHOPPING } from "./shopping"
import { SIGN_IN } from "./sign-in"

/** The made-up apps that the preview comes with. */
export const SAMPLES = [
    { title: "Sign-in form", detail: "Text fields and a password", screen: withLikelyActions(SIGN_IN) },
    { title: "Shopping list", detail: "Rows that share their ids, and a floating button", screen: withLikelyActions(SHOPPING) },
    { title: "Player", detail: "Landscape, with an empty layer on top", screen: withLikelyActions(PLAYER) },
]

import { addDays } from "date-fns/addDays"
import type { Settings } from "../settings"

/** What the user is doing. */
export interface RatingMoment {
    now: Date
    /** Home is the screen in front, with nothing over it. */
    onHome: boolean
    inspecting: boolean
    launcherActive: boolean
}

const FEWEST_LAUNCHES = 5
const DAYS_BETWEEN_PROMPTS = 14

/** Tells whether to ask for a rating now. */
export function isRatingDue({ launchCount, lastRatingPromptAt, ratingState }: Settings, { now, onHome, inspecting, launcherActive }: RatingMoment): boolean {
    if (!onHome || inspecting || launcherActive || ratingState === "rated" || launchCount < FEWEST_LAUNCHES) return false
    return lastRatingPromptAt === null || now >= addDays(lastRatingPromptAt, DAYS_BETWEEN_PROMPTS)
}

import { execFileSync } from "node:child_process"

/** Runs `expo export` without asking Expo's servers anything. */
export function expoExport(...options: string[]): void {
    const env = { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1", EXPO_UNSTABLE_HEADLESS: "1" }
    execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "export", ...options], { env, stdio: "inherit" })
}

// Runs an Expo command with the test store. A script sets the variable because no shell syntax for it works on Windows too.
import { spawnSync } from "node:child_process"

const { status } = spawnSync(process.execPath, [require.resolve("expo/bin/cli"), ...process.argv.slice(2)], { stdio: "inherit", env: { ...process.env, EXPO_PUBLIC_STORE: "test" } })
process.exit(status ?? 1)

import { readdirSync, readFileSync, writeFileSync } from "node:fs"
import { join } from "node:path"
import { expoExport } from "./expo-export"

expoExport("--platform", "web", "--output-dir", "dist")

// Expo writes addresses from the server's root. Made relative, they work from any folder.
for (const name of readdirSync("dist", { recursive: true, encoding: "utf8" }).filter((path) => /\.(html|js)$/.test(path))) {
    const path = join("dist", name)
    writeFileSync(path, readFileSync(path, "utf8").replace(/"\/(?=_expo\/|assets\/|favicon\.ico)/g, '"./'))
}

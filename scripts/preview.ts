import { parseArgs } from "node:util"
import { serve } from "./serve"

const { port } = parseArgs({ options: { port: { type: "string", default: "8081" } } }).values

serve("dist", Number(port)).then(
    ({ url }) => console.log(`The preview is at ${url} (Ctrl+C stops it).`),
    (error: Error) => {
        console.error(`Could not serve on port ${port}: ${error.message}\nChoose another with: npm run preview -- --port 8090`)
        process.exitCode = 1
    }
)

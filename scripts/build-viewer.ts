import { createHash } from "node:crypto"
import { writeFileSync } from "node:fs"
import { buildSync } from "esbuild"

const FOLDER = "src/pages/Viewer"

// esbuild escapes any "</script>" in the bundle. The policy lets this one script run and lets nothing be fetched.
const script = buildSync({ entryPoints: [`${FOLDER}/page/index.ts`], bundle: true, minify: true, target: "chrome80", legalComments: "none", write: false }).outputFiles[0].text
const policy = `default-src 'none'; base-uri 'none'; form-action 'none'; style-src 'unsafe-inline'; script-src 'sha256-${createHash("sha256").update(script).digest("base64")}'`
const page = `<!doctype html><html lang="en"><meta charset="utf-8"><meta http-equiv="Content-Security-Policy" content="${policy}"><meta name="viewport" content="width=device-width, initial-scale=1"><body style="margin:0"><script>${script}</script></body></html>`

writeFileSync(`${FOLDER}/page.generated.ts`, `// Written by scripts/build-viewer.ts.\nexport const VIEWER_PAGE: string = ${JSON.stringify(page)}\n`)

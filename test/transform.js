const { transformSync } = require("esbuild")

// Logic tests run in plain Node, without the React Native transforms of the Babel preset.
module.exports = {
    process: (source, path) => transformSync(source, { loader: "ts", format: "cjs", target: "node20", sourcemap: "inline", sourcefile: path }),
}

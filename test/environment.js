const { TestEnvironment } = require("jest-environment-node")

// libxml2-wasm is an ES module with top-level await, which Jest's own loader cannot run.
module.exports = class extends TestEnvironment {
    async setup() {
        await super.setup()
        this.global.libxml2 = await import("libxml2-wasm")
    }
}

module.exports = { rootDir: "..", roots: ["<rootDir>/e2e"], testTimeout: 90000, maxWorkers: 2, transform: { "\\.ts$": "<rootDir>/test/transform.js" } }

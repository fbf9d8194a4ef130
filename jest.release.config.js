// Checks of the production bundles and the generated native projects. They need `npm run build` and no emulator.
module.exports = { roots: ['<rootDir>/frontend/tests/release'], testTimeout: 300_000 };

// As ES modules, since PGlite imports dynamically and the server finds its files through import.meta.
module.exports = {
  ...require("../../jest.base.cjs"),
  transform: { "\\.ts$": ["@swc/jest", { jsc: { target: "es2022" } }] },
  extensionsToTreatAsEsm: [".ts"],
  testTimeout: 120_000,
};

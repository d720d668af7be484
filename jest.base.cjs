/** Jest for the plain TypeScript workspaces. The app has its own set-up, on jest-expo. */
module.exports = {
  roots: ["<rootDir>/test"],
  testMatch: ["**/*.test.ts"],
  transform: { "\\.(ts|m?js)$": ["@swc/jest", { jsc: { target: "es2022" } }] },
  transformIgnorePatterns: ["/node_modules/(?!(jose|@exodus/bytes|read-excel-file)/)"],
};

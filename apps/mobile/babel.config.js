module.exports = {
  presets: ["babel-preset-expo"],
  // Metro resolves `import()` itself. Jest would hand it to Node, which cannot load React Native's modules.
  env: { test: { plugins: ["@babel/plugin-transform-dynamic-import"] } },
};

// A bundled font is its path, from which the stand-in for `readAsset` reads the real outlines.
module.exports = { process: (_source, path) => ({ code: `module.exports = ${JSON.stringify(path)};` }) };

packages:
  - apps/*
  - packages/*
nodeLinker: hoisted
onlyBuiltDependencies:
  - esbuild
ignoredBuiltDependencies:
  - "@swc/core"

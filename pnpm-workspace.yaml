packages:
  - apps/*
  - packages/*

onlyBuiltDependencies:
  - better-sqlite3

# These ship their binaries as packages, so their install scripts are not needed.
ignoredBuiltDependencies:
  - '@scarf/scarf'
  - '@swc/core'
  - esbuild
  - unrs-resolver

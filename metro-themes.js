const { withUniwindConfig } = require("uniwind/metro");

/** Adds the Tailwind compiler to a Metro config. Paths are relative to the repository root. */
exports.withThemes = (config) =>
  withUniwindConfig(config, {
    cssEntryFile: "./src/global.css",
    dtsFile: "./uniwind-types.d.ts",
    extraThemes: ["ocean", "forest"],
  });

const { version } = require("../package.json");

module.exports = {
  name: "Salewire",
  slug: "salewire-dev",
  version,
  platforms: ["web"],
  web: { bundler: "metro", output: "single", favicon: require.resolve("../assets/icon.png") },
};

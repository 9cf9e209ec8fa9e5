const { getDefaultConfig } = require("expo/metro-config");

const { withThemes } = require("./metro-themes");

module.exports = withThemes(getDefaultConfig(__dirname));

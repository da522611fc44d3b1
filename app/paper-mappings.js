// Paper's Babel plugin doesn't know where the themes are, and importing them from its index would bring in all of Paper.
const paper = require("react-native-paper/lib/mappings.json");

const themes = ["MD3LightTheme", "MD3DarkTheme"].map((name) => [name, { path: "lib/module/styles/themes", name }]);

module.exports = { ...paper, mappings: { ...paper.mappings, ...Object.fromEntries(themes) } };

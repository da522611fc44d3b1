module.exports = (api) => ({
  presets: ["babel-preset-expo"],
  // Paper's plugin imports only the components that are used, which keeps the others out of the web app's first script.
  plugins: api.caller((caller) => caller?.platform === "web")
    ? [["react-native-paper/babel", { mappings: require.resolve("./paper-mappings.js") }]]
    : [],
});

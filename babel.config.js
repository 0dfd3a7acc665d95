module.exports = (api) => {
  api.cache(true)
  return {
    presets: [["babel-preset-expo", { jsxImportSource: "nativewind" }], "nativewind/babel"],
    env: {
      // Rewrites Paper's imports so that a release bundles only the components in use.
      production: { plugins: ["react-native-paper/babel"] },
    },
  }
}

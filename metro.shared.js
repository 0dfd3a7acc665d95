const path = require("node:path")
const { getDefaultConfig } = require("expo/metro-config")
const { withNativeWind } = require("nativewind/metro")

// Paper requires this 1.3 MB icon font as an optional dependency. The app gives it Ionicons.
const MATERIAL_ICONS_PATTERN = /@expo[\\/]vector-icons[\\/]MaterialCommunityIcons\.js$/

/** Returns the Metro configuration of the Expo project in `projectRoot`. */
function createMetroConfig(projectRoot) {
  const config = getDefaultConfig(projectRoot)
  config.resolver.blockList = [
    config.resolver.blockList,
    MATERIAL_ICONS_PATTERN,
    /[\\/]server[\\/]\.venv[\\/]/,
  ].flat()

  return withNativeWind(config, {
    input: path.join(__dirname, "src/global.css"),
    configPath: path.join(__dirname, "tailwind.config.ts"),
    disableTypeScriptGeneration: true,
    // NativeWind's default of 14 would shrink a 48 dp touch target to 42 dp.
    inlineRem: 16,
  })
}

module.exports = { createMetroConfig }

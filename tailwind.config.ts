import type { Config } from "tailwindcss"
import plugin from "tailwindcss/plugin"

import { DARK_COLORS, FONT_FAMILIES, LIGHT_COLORS, type ThemeColors } from "./src/lib/theme"

function createColorVariables(colors: ThemeColors) {
  return Object.fromEntries(
    Object.entries(colors).map(([token, value]) => [`--color-${token}`, value]),
  )
}

const tokenColors = Object.fromEntries(
  Object.keys(LIGHT_COLORS).map((token) => [token, `var(--color-${token})`]),
)

export default {
  content: { relative: true, files: ["./src/**/*.{ts,tsx}"] },
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- the preset has no type declarations
  presets: [require("nativewind/preset")],
  darkMode: "class",
  // `font-bold` and its siblings select one of FONT_FAMILIES instead of a weight.
  corePlugins: { fontWeight: false },
  theme: {
    colors: { transparent: "transparent", ...tokenColors },
    extend: { fontFamily: FONT_FAMILIES },
  },
  plugins: [
    plugin(({ addBase }) =>
      addBase({
        ":root": createColorVariables(LIGHT_COLORS),
        "@media (prefers-color-scheme: dark)": { ":root": createColorVariables(DARK_COLORS) },
      }),
    ),
  ],
} satisfies Config

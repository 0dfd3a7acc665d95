/** The design tokens of LOOK.md. Tailwind, Paper and the navigators all read them from here. */

export const LIGHT_COLORS = {
  background: "#fcf8f3",
  card: "#ffffff",
  subtle: "#f1ebe3",
  border: "#e7e5e4",
  outline: "#948d87",
  foreground: "#1c1917",
  muted: "#6b6560",
  primary: "#9a4f12",
  "on-primary": "#ffffff",
  accent: "#e6aa6b",
  secondary: "#f9e1b9",
  "on-secondary": "#5c2e08",
  backdrop: "#1c191780",
  inverse: "#44403c",
  "on-inverse": "#ffffff",
  warning: "#fef3c7",
  "on-warning": "#92400e",
  info: "#e0e7ff",
  "on-info": "#3730a3",
  success: "#dcfce7",
  "on-success": "#166534",
  danger: "#fee2e2",
  "on-danger": "#991b1b",
}

export type ColorToken = keyof typeof LIGHT_COLORS
export type ThemeColors = Record<ColorToken, string>

export const DARK_COLORS: ThemeColors = {
  background: "#171412",
  card: "#24201d",
  subtle: "#332d28",
  border: "#3d3631",
  outline: "#7d746c",
  foreground: "#f5f1ec",
  muted: "#b3aaa1",
  primary: "#e6aa6b",
  "on-primary": "#2b1604",
  accent: "#b67a3a",
  secondary: "#4a3217",
  "on-secondary": "#f9e1b9",
  backdrop: "#000000a6",
  inverse: "#57504a",
  "on-inverse": "#ffffff",
  warning: "#451a03",
  "on-warning": "#fde68a",
  info: "#1e1b4b",
  "on-info": "#c7d2fe",
  success: "#052e16",
  "on-success": "#bbf7d0",
  danger: "#450a0a",
  "on-danger": "#fecaca",
}

/** Android cannot select a weight within a font loaded at run time, so each weight is a family. */
export const FONT_FAMILIES = {
  normal: "Inter_400Regular",
  medium: "Inter_500Medium",
  semibold: "Inter_600SemiBold",
  bold: "Inter_700Bold",
}

export const CORNER_RADIUS = 12
export const TOUCH_TARGET_SIZE = 48

export type Tone = "neutral" | "brand" | "warning" | "info" | "success" | "danger"

type ToneStyle = { backgroundClassName: string; textClassName: string; color: ColorToken }

export const TONE_STYLES: Record<Tone, ToneStyle> = {
  neutral: { backgroundClassName: "bg-subtle", textClassName: "text-muted", color: "muted" },
  brand: {
    backgroundClassName: "bg-secondary",
    textClassName: "text-on-secondary",
    color: "on-secondary",
  },
  warning: {
    backgroundClassName: "bg-warning",
    textClassName: "text-on-warning",
    color: "on-warning",
  },
  info: { backgroundClassName: "bg-info", textClassName: "text-on-info", color: "on-info" },
  success: {
    backgroundClassName: "bg-success",
    textClassName: "text-on-success",
    color: "on-success",
  },
  danger: { backgroundClassName: "bg-danger", textClassName: "text-on-danger", color: "on-danger" },
}

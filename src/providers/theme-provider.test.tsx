import { act, colorScheme, render, screen } from "nativewind/test"
import type { ReactElement } from "react"
import { useColorScheme } from "react-native"

import { Button } from "@/components/ui/button"
import { Text } from "@/components/ui/text"
import { DARK_COLORS, FONT_FAMILIES, LIGHT_COLORS } from "@/lib/theme"
import { ThemeProvider } from "@/providers/theme-provider"

import tailwindConfig from "../../tailwind.config"

/** Compiles the classes of `element`, and those of Text, as Metro does for a phone. */
function renderWithStyles(element: ReactElement) {
  const safelist = ["font-normal", "text-base", "text-foreground"]
  return render(element, { config: { ...tailwindConfig, safelist } })
}

afterEach(() => act(() => colorScheme.set("system")))

test("text is regular Inter in the foreground color by default", async () => {
  await renderWithStyles(<Text>Masala Dosa</Text>)

  expect(screen.getByText("Masala Dosa")).toHaveStyle({
    color: LIGHT_COLORS.foreground,
    fontFamily: FONT_FAMILIES.normal,
  })
})

test("a color class replaces the default color", async () => {
  await renderWithStyles(<Text className="text-accent">Masala Dosa</Text>)

  expect(screen.getByText("Masala Dosa")).toHaveStyle({ color: LIGHT_COLORS.accent })
})

test("a color class follows the dark color scheme", async () => {
  await renderWithStyles(<Text className="bg-card">Masala Dosa</Text>)

  act(() => colorScheme.set("dark"))

  expect(screen.getByText("Masala Dosa")).toHaveStyle({
    backgroundColor: DARK_COLORS.card,
    color: DARK_COLORS.foreground,
  })
})

test.each(Object.entries(FONT_FAMILIES))(
  "font-%s selects %s and sets no weight",
  async (weight, fontFamily) => {
    await renderWithStyles(<Text className={`font-${weight}`}>Masala Dosa</Text>)

    const { style } = screen.getByText("Masala Dosa").props
    expect(style.fontFamily).toBe(fontFamily)
    expect(style.fontWeight).toBeUndefined()
  },
)

test.each([
  ["light", LIGHT_COLORS],
  ["dark", DARK_COLORS],
] as const)("a Paper button uses the %s tokens and Inter", async (scheme, colors) => {
  jest.mocked(useColorScheme).mockReturnValue(scheme)

  await renderWithStyles(
    <ThemeProvider>
      <Button label="Settle" onPress={jest.fn()} />
    </ThemeProvider>,
  )

  expect(screen.getByText("Settle")).toHaveStyle({
    color: colors["on-primary"],
    fontFamily: FONT_FAMILIES.semibold,
  })
})

import { render, screen } from "@testing-library/react-native"
import { Menu } from "react-native-paper"

import { OverflowMenu } from "@/components/ui/overflow-menu"
import { ThemeProvider } from "@/providers/theme-provider"
import { pressButton } from "@test/user-actions"

test("an open menu keeps its dismiss handler when the screen renders again", async () => {
  const getDismissHandler = () => screen.UNSAFE_getByType(Menu).props.onDismiss
  render(<OverflowMenu items={[]} />, { wrapper: ThemeProvider })
  await pressButton("More actions")
  const initialHandler = getDismissHandler()

  screen.rerender(<OverflowMenu items={[]} />)

  expect(getDismissHandler()).toBe(initialHandler)
})

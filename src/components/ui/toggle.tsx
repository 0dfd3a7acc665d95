import { Switch } from "react-native-paper"

import { useThemeColors } from "@/hooks/use-theme-colors"

type ToggleProps = {
  /** The accessible name. */
  label: string
  value: boolean
  onChange(value: boolean): void
  isDisabled?: boolean
}

export function Toggle({ label, value, onChange, isDisabled = false }: ToggleProps) {
  const colors = useThemeColors()
  return (
    <Switch
      // React Native's Switch ignores `aria-label`.
      accessibilityLabel={label}
      color={colors.primary}
      hitSlop={12}
      value={value}
      disabled={isDisabled}
      onValueChange={onChange}
    />
  )
}

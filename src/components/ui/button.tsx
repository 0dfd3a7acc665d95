import { StyleSheet, View } from "react-native"
import { Button as PaperButton } from "react-native-paper"

import { Icon, type IconName } from "@/components/ui/icon"
import { useDoubleTapGuard } from "@/hooks/use-double-tap-guard"
import { useThemeColors } from "@/hooks/use-theme-colors"
import { type ColorToken, CORNER_RADIUS, FONT_FAMILIES, TOUCH_TARGET_SIZE } from "@/lib/theme"

// Paper truncates a label instead of wrapping it.
const MAX_FONT_SCALE = 1.3

type ButtonVariant = "primary" | "secondary" | "outlined" | "text" | "danger" | "danger-text"

type VariantColors = { label: ColorToken; background?: ColorToken; border?: ColorToken }

const VARIANT_COLORS: Record<ButtonVariant, VariantColors> = {
  primary: { label: "on-primary", background: "primary" },
  secondary: { label: "on-secondary", background: "secondary" },
  outlined: { label: "primary", border: "accent" },
  text: { label: "primary" },
  danger: { label: "card", background: "on-danger" },
  "danger-text": { label: "on-danger" },
}

export type ButtonProps = {
  label: string
  onPress(): void
  variant?: ButtonVariant
  icon?: IconName
  isDisabled?: boolean
  isLoading?: boolean
  /** Gives the pill shape of a floating action. */
  isRound?: boolean
  accessibilityLabel?: string
  /** Positions the button, for example "flex-1". */
  className?: string
}

export function Button({
  label,
  onPress,
  variant = "primary",
  icon,
  isDisabled = false,
  isLoading = false,
  isRound = false,
  accessibilityLabel,
  className,
}: ButtonProps) {
  const colors = useThemeColors()
  const handlePress = useDoubleTapGuard(onPress)
  const { label: labelColor, background, border } = VARIANT_COLORS[variant]

  return (
    <View className={className}>
      <PaperButton
        mode={background ? "contained" : "text"}
        compact
        icon={icon && (() => <Icon name={icon} color={isDisabled ? "muted" : labelColor} />)}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        loading={isLoading}
        disabled={isDisabled || isLoading}
        onPress={handlePress}
        accessibilityLabel={accessibilityLabel ?? label}
        buttonColor={background && colors[background]}
        textColor={colors[labelColor]}
        style={[
          { borderRadius: isRound ? TOUCH_TARGET_SIZE : CORNER_RADIUS },
          border && { borderWidth: 1, borderColor: colors[isDisabled ? "border" : border] },
        ]}
        contentStyle={{
          minHeight: border ? TOUCH_TARGET_SIZE : TOUCH_TARGET_SIZE + 2,
          paddingHorizontal: background || border ? 8 : 4,
        }}
        labelStyle={styles.label}
      >
        {label}
      </PaperButton>
    </View>
  )
}

const styles = StyleSheet.create({
  label: { fontFamily: FONT_FAMILIES.semibold, fontSize: 16, lineHeight: 22, flexShrink: 1 },
})

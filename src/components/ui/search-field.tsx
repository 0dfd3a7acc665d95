import { TextInput, View } from "react-native"

import { Icon } from "@/components/ui/icon"
import { IconButton } from "@/components/ui/icon-button"
import { useThemeColors } from "@/hooks/use-theme-colors"

type SearchFieldProps = {
  /** Also the accessible name. */
  placeholder: string
  value: string
  onChangeText(text: string): void
  onFocus?(): void
}

export function SearchField({ placeholder, value, onChangeText, onFocus }: SearchFieldProps) {
  const colors = useThemeColors()

  return (
    <View className="justify-center">
      <TextInput
        role="searchbox"
        aria-label={placeholder}
        placeholder={placeholder}
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        value={value}
        onChangeText={onChangeText}
        onFocus={onFocus}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        className="min-h-12 rounded-xl border border-border bg-card px-11 font-normal text-[16px]"
        // Tailwind's base styles would override a color class while the field is empty.
        style={{ color: colors.foreground }}
      />
      <View className="pointer-events-none absolute left-3.5">
        <Icon name="search" color="muted" />
      </View>
      {value !== "" && (
        <View className="absolute right-0">
          <IconButton
            icon="close-circle"
            label="Clear search"
            color="muted"
            onPress={() => onChangeText("")}
          />
        </View>
      )}
    </View>
  )
}

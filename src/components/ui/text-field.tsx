import type { Ref } from "react"
import { StyleSheet, type TextInput } from "react-native"
import { TextInput as PaperTextInput, type TextInputProps } from "react-native-paper"

import { FieldFrame, type FieldFrameProps } from "@/components/ui/field-frame"
import { useThemeColors } from "@/hooks/use-theme-colors"
import { TOUCH_TARGET_SIZE } from "@/lib/theme"

export type TextFieldProps = FieldFrameProps &
  Omit<TextInputProps, "label" | "error" | "mode" | "left" | "right" | "style" | "ref"> & {
    prefix?: string
    suffix?: string
    ref?: Ref<TextInput>
  }

export function TextField({
  label,
  isLabelHidden,
  hint,
  errorMessage,
  className,
  prefix,
  suffix,
  ...inputProps
}: TextFieldProps) {
  const colors = useThemeColors()

  return (
    <FieldFrame
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      errorMessage={errorMessage}
      className={className}
    >
      <PaperTextInput
        mode="outlined"
        aria-label={label}
        error={Boolean(errorMessage)}
        left={prefix !== undefined && <PaperTextInput.Affix text={prefix} />}
        right={suffix !== undefined && <PaperTextInput.Affix text={suffix} />}
        style={[
          { backgroundColor: colors.card },
          inputProps.multiline ? styles.multiline : styles.singleLine,
        ]}
        {...inputProps}
      />
    </FieldFrame>
  )
}

const styles = StyleSheet.create({
  singleLine: { height: TOUCH_TARGET_SIZE + 2 },
  multiline: { minHeight: TOUCH_TARGET_SIZE * 2 },
})

import type { PropsWithChildren } from "react"
import { View } from "react-native"
import { twMerge } from "tailwind-merge"

import { Text } from "@/components/ui/text"

export type FieldFrameProps = {
  label: string
  /** Keeps `label` as the accessible name only. */
  isLabelHidden?: boolean
  hint?: string
  errorMessage?: string | null
  className?: string
}

/** Puts a label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  isLabelHidden = false,
  hint,
  errorMessage,
  className,
  children,
}: PropsWithChildren<FieldFrameProps>) {
  return (
    <View className={twMerge("gap-1.5", className)}>
      {!isLabelHidden && <Text className="font-semibold text-sm">{label}</Text>}
      {children}
      {errorMessage ? (
        <Text
          role="alert"
          accessibilityLiveRegion="polite"
          className="font-medium text-sm text-on-danger"
        >
          {errorMessage}
        </Text>
      ) : (
        hint !== undefined && <Text className="text-sm text-muted">{hint}</Text>
      )}
    </View>
  )
}

import { View } from "react-native"

import { Text } from "@/components/ui/text"

export type FigureRowProps = {
  label: string
  description?: string
  value: string
  textClassName?: string
}

/** A label and its value. With enlarged text, a wide value moves below the label. */
export function FigureRow({ label, description, value, textClassName }: FigureRowProps) {
  return (
    <View
      accessible
      role="group"
      aria-label={[label, description, value].filter(Boolean).join(" ")}
      className="flex-row flex-wrap justify-end gap-x-3"
    >
      <View className="grow basis-2/5">
        <Text className={textClassName}>{label}</Text>
        {description ? <Text className="text-sm text-muted">{description}</Text> : null}
      </View>
      <Text className={textClassName}>{value}</Text>
    </View>
  )
}

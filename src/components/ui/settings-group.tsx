import { Children, type PropsWithChildren } from "react"
import { View } from "react-native"

import { Card } from "@/components/ui/card"
import { SectionTitle } from "@/components/ui/section-title"

type SettingsGroupProps = PropsWithChildren<{ title?: string }>

/** A card of rows with a divider between each two. */
export function SettingsGroup({ title, children }: SettingsGroupProps) {
  return (
    <View className="gap-2">
      {title !== undefined && <SectionTitle title={title} />}
      <Card className="p-0">
        {Children.map(Children.toArray(children), (row, index) => (
          <View className={`border-border ${index > 0 ? "border-t" : ""}`}>{row}</View>
        ))}
      </Card>
    </View>
  )
}

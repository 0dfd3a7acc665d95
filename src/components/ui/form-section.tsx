import type { PropsWithChildren } from "react"
import { View } from "react-native"

import { Card } from "@/components/ui/card"
import { SectionTitle } from "@/components/ui/section-title"

type FormSectionProps = PropsWithChildren<{ title: string }>

export function FormSection({ title, children }: FormSectionProps) {
  return (
    <View className="gap-2">
      <SectionTitle title={title} />
      <Card className="gap-4">{children}</Card>
    </View>
  )
}

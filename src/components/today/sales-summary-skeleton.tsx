import { View } from "react-native"

import { Skeleton } from "@/components/ui/skeleton"

export function SalesSummarySkeleton() {
  const tileRow = (
    <View className="flex-row gap-3">
      <Skeleton className="h-24 flex-1" />
      <Skeleton className="h-24 flex-1" />
    </View>
  )

  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-3">
      {tileRow}
      {tileRow}
      <Skeleton className="h-52" />
      <Skeleton className="h-44" />
    </View>
  )
}

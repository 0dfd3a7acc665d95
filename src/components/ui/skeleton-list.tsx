import { View } from "react-native"

import { Card } from "@/components/ui/card"
import { Skeleton } from "@/components/ui/skeleton"

type SkeletonListProps = { rowCount?: number }

export function SkeletonList({ rowCount = 4 }: SkeletonListProps) {
  return (
    <View accessible role="progressbar" aria-label="Loading" className="gap-3">
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} className="gap-3">
          <Skeleton className="w-2/3" />
          <Skeleton className="h-3 w-1/3" />
        </Card>
      ))}
    </View>
  )
}

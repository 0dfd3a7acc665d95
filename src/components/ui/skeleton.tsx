import { View } from "react-native"
import { twMerge } from "tailwind-merge"

type SkeletonProps = { className?: string }

/** A placeholder block. Give it the size of the content that is loading. */
export function Skeleton({ className }: SkeletonProps) {
  return <View className={twMerge("h-4 rounded-xl bg-subtle", className)} />
}

import { View, type ViewProps } from "react-native"
import { twMerge } from "tailwind-merge"

import { Text } from "@/components/ui/text"

type CardProps = ViewProps & { title?: string }

export function Card({ title, className, children, ...props }: CardProps) {
  return (
    <View
      className={twMerge("overflow-hidden rounded-xl border border-border bg-card p-4", className)}
      {...props}
    >
      {title !== undefined && (
        <Text role="heading" className="mb-2 font-bold text-lg">
          {title}
        </Text>
      )}
      {children}
    </View>
  )
}

import { memo } from "react"
import { View } from "react-native"

import { Icon } from "@/components/ui/icon"

type VegMarkProps = { isVeg: boolean }

/** The FSSAI mark: a green circle for vegetarian food, and a brown triangle for other food. */
export const VegMark = memo(function VegMark({ isVeg }: VegMarkProps) {
  return (
    <View
      accessible
      role="img"
      aria-label={isVeg ? "Veg" : "Non-veg"}
      className={`h-4 w-4 items-center justify-center rounded-sm border ${isVeg ? "border-on-success" : "border-on-danger"}`}
    >
      <Icon
        name={isVeg ? "ellipse" : "triangle"}
        size={10}
        color={isVeg ? "on-success" : "on-danger"}
      />
    </View>
  )
})

import type { PropsWithChildren } from "react"
import { View } from "react-native"
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable"

import { Icon } from "@/components/ui/icon"

const REMOVE_THRESHOLD = 96

type SwipeToRemoveProps = PropsWithChildren<{ isEnabled: boolean; onRemove(): void }>

function renderRemoveAction() {
  return (
    <View className="flex-1 items-end justify-center bg-danger pr-6">
      <Icon name="trash-outline" size={24} color="on-danger" />
    </View>
  )
}

export function SwipeToRemove({ isEnabled, onRemove, children }: SwipeToRemoveProps) {
  return (
    <Swipeable
      enabled={isEnabled}
      rightThreshold={REMOVE_THRESHOLD}
      renderRightActions={renderRemoveAction}
      onSwipeableWillOpen={onRemove}
    >
      {children}
    </Swipeable>
  )
}

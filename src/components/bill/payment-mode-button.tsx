import { Pressable } from "react-native"

import { Icon, type IconName } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { useDoubleTapGuard } from "@/hooks/use-double-tap-guard"

type PaymentModeButtonProps = {
  label: string
  icon: IconName
  isDisabled: boolean
  onPress(): void
}

// Three of Paper's buttons with icons are wider than a 360 dp screen.
export function PaymentModeButton({ label, icon, isDisabled, onPress }: PaymentModeButtonProps) {
  const handlePress = useDoubleTapGuard(onPress)

  return (
    <Pressable
      role="button"
      disabled={isDisabled}
      onPress={handlePress}
      className={`min-h-12 flex-1 flex-row flex-wrap content-center items-center justify-center gap-x-2 rounded-xl border border-accent active:bg-secondary ${isDisabled ? "opacity-40" : ""}`}
    >
      <Icon name={icon} color="primary" />
      <Text className="font-semibold text-primary">{label}</Text>
    </Pressable>
  )
}

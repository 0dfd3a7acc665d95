import { useState } from "react"
import { Share, View } from "react-native"

import { Button } from "@/components/ui/button"
import { Card } from "@/components/ui/card"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { Text } from "@/components/ui/text"
import { useAction } from "@/hooks/use-action"
import { useDirectWrite } from "@/hooks/use-direct-write"
import { useOutlet } from "@/hooks/use-stores"
import { useServices } from "@/providers/services-provider"

export function JoinCodeCard() {
  const { directWrites } = useServices()
  const outlet = useOutlet()
  const [isConfirming, setIsConfirming] = useState(false)

  const message = `Join ${outlet.name} on Parchi: sign in, tap "Join an outlet" and enter ${outlet.joinCode}`
  const shareCode = useAction(() => Share.share({ message }), {
    errorToastTitle: "Couldn't share the code",
  })
  const replaceCode = useDirectWrite(
    () => directWrites.post("/outlets/{outlet_id}/join-code", { path: { outlet_id: outlet.id } }),
    { onSuccess: () => setIsConfirming(false) },
  )

  return (
    <Card className="gap-3">
      <View>
        <Text role="heading" className="font-bold text-lg">
          Join code
        </Text>
        <Text className="text-sm text-muted">
          Staff enter this code on their own phones. You approve each of them here.
        </Text>
      </View>
      <View className="rounded-xl bg-secondary py-3">
        <Text
          selectable

          maxFontSizeMultiplier={1.3}
          className="text-center font-bold text-3xl tracking-[6px] text-on-secondary"
        >
          {outlet.joinCode}
        </Text>
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          className="grow"
          variant="outlined"
          label="New code"
          isDisabled={replaceCode.isDisabled}
          onPress={() => setIsConfirming(true)}
        />
        <Button
          className="grow"
          icon="share-social-outline"
          label="Share code"
          onPress={shareCode.run}
        />
      </View>
      {isConfirming && (
        <ConfirmDialog
          title="Replace the join code?"
          message="The current code will stop working. People who have already joined stay."
          confirmLabel="Replace"
          action={replaceCode}
          onConfirm={replaceCode.run}
          onCancel={() => setIsConfirming(false)}
        />
      )}
    </Card>
  )
}

import { useRoute } from "@react-navigation/native"
import { router } from "expo-router"
import { memo } from "react"
import { Pressable, View } from "react-native"

import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { useIsOffline, useOutletStore } from "@/hooks/use-stores"
import { formatCount } from "@/lib/formatters"
import { formatOfflineMessage } from "@/store/offline-message"
import { selectRejections } from "@/store/rejections"

function OfflineBanner() {
  const message = useOutletStore((state) => formatOfflineMessage(state.pendingWrites))

  return (
    <View
      role="status"
      aria-live="polite"
      className="flex-row items-center gap-2 bg-inverse px-4 py-1.5"
    >
      <Icon name="cloud-offline-outline" size={16} color="on-inverse" />
      <Text className="flex-1 text-sm text-on-inverse">{message}</Text>
    </View>
  )
}

export const SyncBanners = memo(function SyncBanners() {
  const isOffline = useIsOffline()
  const rejectionCount = useOutletStore((state) => selectRejections(state).length)
  const isRecoveryScreen = useRoute().name === "needs-attention"

  return (
    <>
      {isOffline && <OfflineBanner />}
      {rejectionCount > 0 && !isRecoveryScreen && (
        <Pressable
          role="link"
          onPress={() => router.navigate("/needs-attention")}
          className="min-h-12 flex-row items-center gap-2 bg-danger px-4 active:opacity-70"
        >
          <Icon name="alert-circle" size={18} color="on-danger" />
          <Text className="flex-1 font-semibold text-sm text-on-danger">
            {formatCount(rejectionCount, "change needs", "changes need")} attention
          </Text>
          <Icon name="chevron-forward" size={18} color="on-danger" />
        </Pressable>
      )}
    </>
  )
})

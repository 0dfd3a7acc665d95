import { RejectionCard } from "@/components/recovery/rejection-card"
import { EmptyState } from "@/components/ui/empty-state"
import { Screen } from "@/components/ui/screen"
import { navigateBack } from "@/components/ui/screen-header"
import { useOutletStore } from "@/hooks/use-stores"
import { formatCount } from "@/lib/formatters"
import { selectRejections } from "@/store/rejections"

export default function NeedsAttentionScreen() {
  const rejections = useOutletStore(selectRejections)
  const hasRejections = rejections.length > 0
  const subtitle = `${formatCount(rejections.length, "change wasn't", "changes weren't")} saved`

  return (
    <Screen title="Needs attention" subtitle={hasRejections ? subtitle : undefined}>
      {rejections.map((rejection) => (
        <RejectionCard key={rejection.id} rejection={rejection} />
      ))}
      {!hasRejections && (
        <EmptyState
          icon="checkmark-done"
          tone="success"
          title="Nothing needs attention"
          message="If a change from this device can't be saved, it waits here for you."
          action={{ label: "Done", onPress: navigateBack }}
        />
      )}
    </Screen>
  )
}

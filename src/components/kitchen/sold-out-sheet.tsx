import { SoldOutList } from "@/components/kitchen/sold-out-list"
import { Notice } from "@/components/ui/notice"
import { Sheet } from "@/components/ui/sheet"
import { useIsOffline } from "@/hooks/use-stores"
import { ERROR_MESSAGES } from "@/lib/error-messages"

type SoldOutSheetProps = { onClose(): void }

export function SoldOutSheet({ onClose }: SoldOutSheetProps) {
  const isOffline = useIsOffline()

  return (
    <Sheet
      title="Sold-out items"
      subtitle="Switch an item off, and every phone shows it as sold out."
      isScrollable={false}
      footer={isOffline && <Notice tone="neutral" message={ERROR_MESSAGES.offline} />}
      onClose={onClose}
    >
      <SoldOutList />
    </Sheet>
  )
}

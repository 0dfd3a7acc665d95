import { SoldOutList } from "@/components/kitchen/sold-out-list"
import { Sheet } from "@/components/ui/sheet"

type SoldOutSheetProps = { onClose(): void }

export function SoldOutSheet({ onClose }: SoldOutSheetProps) {
  return (
    <Sheet
      title="Sold-out items"
      subtitle="Switch an item off, and every phone shows it as sold out."
      isScrollable={false}
      onClose={onClose}
    >
      <SoldOutList />
    </Sheet>
  )
}

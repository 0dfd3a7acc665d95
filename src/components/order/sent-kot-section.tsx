import { KotStatusPill } from "@/components/kitchen/kot-status-pill"
import { PrintFailureNotice } from "@/components/order/print-failure-notice"
import { LineSection } from "@/components/order/line-section"
import { SentLineRow } from "@/components/order/sent-line-row"
import type { OrderEditor } from "@/hooks/use-order-editor"
import { useOutletStore } from "@/hooks/use-stores"
import type { LineView } from "@/store/views"

type SentKotSectionProps = { kotId: string; lines: LineView[]; editor: OrderEditor }

export function SentKotSection({ kotId, lines, editor }: SentKotSectionProps) {
  // The device forgets a KOT an hour after it was ready; its lines remain.
  const kot = useOutletStore((state) => state.kotViews[kotId])

  return (
    <>
      <LineSection
        title={kot?.number ? `Sent · KOT ${kot.number}` : "Sent"}
        icon="lock-closed-outline"
        trailing={kot && <KotStatusPill kot={kot} />}
      >
        {lines.map((line) => (
          <SentLineRow key={line.id} line={line} editor={editor} />
        ))}
      </LineSection>
      {kot && <PrintFailureNotice kot={kot} />}
    </>
  )
}

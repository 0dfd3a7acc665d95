import { Notice } from "@/components/ui/notice"
import { useReprintKot } from "@/hooks/use-reprint-kot"
import { useServerTime } from "@/hooks/use-server-time"
import { getPrintState } from "@/store/print-state"
import type { KotView } from "@/store/views"

type PrintFailureNoticeProps = { kot: KotView }

export function PrintFailureNotice({ kot }: PrintFailureNoticeProps) {
  const reprint = useReprintKot()
  if (getPrintState(kot, useServerTime()) !== "failed") return null

  return (
    <Notice
      icon="print"
      message="This ticket didn't print."
      action={{
        label: "Reprint",
        isLoading: reprint.isPending,
        onPress: () => reprint.run(kot.id),
      }}
    />
  )
}

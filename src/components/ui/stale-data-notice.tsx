import { Notice } from "@/components/ui/notice"

type StaleDataNoticeProps = { query: { data: unknown; isError: boolean; refetch(): unknown } }

/** Appears when a query shows earlier data because its latest request failed. */
export function StaleDataNotice({ query }: StaleDataNoticeProps) {
  if (query.data === undefined || !query.isError) return null

  return (
    <Notice
      tone="warning"
      message="This may be out of date."
      action={{ label: "Retry", onPress: () => query.refetch() }}
    />
  )
}

import { Notice } from "@/components/ui/notice"

/** The result of `useAction` or `useDirectWrite`. */
export type ActionState = { isPending: boolean; errorMessage: string | null; isDisabled?: boolean }

type ActionNoticeProps = { action: ActionState }

/** Says why an action failed, or why it is unavailable. */
export function ActionNotice({ action }: ActionNoticeProps) {
  return <Notice message={action.errorMessage} tone={action.isDisabled ? "neutral" : "danger"} />
}

/** The choices that the Needs attention screen offers. */

import { canMoveItems, selectMainRecovery } from "@/store/recovery-options"
import { selectRejections, type Rejection } from "@/store/rejections"
import { selectTables } from "@/store/selectors"

import { listEntryTags } from "../journal"
import { pickCandidate, type User } from "./user"

function pickRejection(user: User, isCandidate: (rejection: Rejection) => boolean = () => true) {
  return pickCandidate(user, selectRejections(user.getState()).filter(isCandidate))
}

export async function retryRejection(user: User): Promise<void> {
  const rejection = pickRejection(
    user,
    (candidate) => selectMainRecovery(user.getState(), candidate) === "retry",
  )
  await user.services.recovery.retryRejection(rejection.id)
}

export async function sendRejectionAsNewOrder(user: User): Promise<void> {
  const rejection = pickRejection(user, canMoveItems)
  const isOriginalTableFree = selectMainRecovery(user.getState(), rejection) === "sendAsNewOrder"
  const tableId = isOriginalTableFree
    ? (rejection.refusedEntry.orderSummary?.tableId ?? null)
    : pickCandidate(user, selectTables(user.getState())).id
  await user.services.recovery.sendAsNewOrder(rejection.id, tableId)
}

export async function discardRejection(user: User): Promise<void> {
  const { deviceName, journal, services } = user
  const rejection = pickRejection(user)
  journal.discards.push(...listEntryTags(rejection.entries).map((tag) => ({ deviceName, tag })))
  await services.recovery.discardRejection(rejection.id)
}

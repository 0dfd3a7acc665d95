import { useDirectWrite } from "@/hooks/use-direct-write"
import type { Schemas } from "@/lib/records"
import { useServices } from "@/providers/services-provider"

export function useUpdateMember(memberId: string, onSuccess: () => void) {
  const { directWrites } = useServices()
  return useDirectWrite(
    (body: Schemas["UpdateMemberRequest"]) =>
      directWrites.patch("/members/{member_id}", { path: { member_id: memberId }, body }),
    { onSuccess },
  )
}

import { useQuery } from "@tanstack/react-query"
import { useLocalSearchParams } from "expo-router"

import { BillCopyButtons } from "@/components/bill/bill-copy-buttons"
import { BillDetails } from "@/components/bill/bill-details"
import { BillMenu } from "@/components/bill/bill-menu"
import { QueryResult } from "@/components/ui/query-result"
import { Screen } from "@/components/ui/screen"
import { useOutletStore } from "@/hooks/use-stores"
import { formatOrderTitle } from "@/lib/order-title"
import { useServices } from "@/providers/services-provider"

export default function PastBillScreen() {
  const { id } = useLocalSearchParams<{ id: string }>()
  const { api } = useServices()
  // Any change puts a bill back in the store, so a stored copy is the newest.
  const liveBill = useOutletStore((state) => state.bills[id])
  const query = useQuery({
    queryKey: ["bill", id],
    queryFn: () => api.get("/bills/{bill_id}", { path: { bill_id: id } }),
    enabled: liveBill === undefined,
  })
  const bill = liveBill ?? query.data

  return (
    <Screen
      title={bill ? `Bill ${bill.number}` : "Bill"}
      subtitle={bill && formatOrderTitle(bill.header)}
      actions={bill && <BillMenu bill={bill} />}
      footer={bill && <BillCopyButtons bill={bill} />}
    >
      <QueryResult query={{ ...query, data: bill }}>
        {(loadedBill) => <BillDetails bill={loadedBill} />}
      </QueryResult>
    </Screen>
  )
}

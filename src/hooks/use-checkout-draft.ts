import { zodResolver } from "@hookform/resolvers/zod"
import { useQuery } from "@tanstack/react-query"
import { useEffect, useState } from "react"
import { useForm, type UseFormReturn, useWatch } from "react-hook-form"

import {
  type CheckoutDraft,
  type PaymentFormOutput,
  paymentFormSchema,
  type PaymentFormValues,
} from "@/lib/checkout-forms"
import { useAdapters } from "@/providers/adapters-provider"
import { useServices } from "@/providers/services-provider"
import {
  EMPTY_CHECKOUT_DRAFT,
  loadCheckoutDraft,
  saveCheckoutDraft,
} from "@/services/checkout-drafts"

export type PaymentForm = UseFormReturn<PaymentFormValues, unknown, PaymentFormOutput>

/** Returns undefined while loading. A storage failure gives an empty draft, so billing continues. */
export function useStoredCheckoutDraft(orderId: string): CheckoutDraft | undefined {
  const { keyValueStorage } = useAdapters()
  const { outletStore } = useServices()
  const query = useQuery({
    queryKey: ["checkout-draft", orderId],
    queryFn: () =>
      loadCheckoutDraft(keyValueStorage, outletStore.getState(), orderId).catch(
        () => EMPTY_CHECKOUT_DRAFT,
      ),
    gcTime: 0,
  })
  return query.data
}

/** Holds what staff enter for an order's bill, and stores every change. */
export function useCheckoutDraft(orderId: string, initialDraft: CheckoutDraft) {
  const { keyValueStorage } = useAdapters()
  const { events, outletStore } = useServices()
  const [discount, setDiscount] = useState(initialDraft.discount)
  const [customer, setCustomer] = useState(initialDraft.customer)
  const paymentForm: PaymentForm = useForm({
    resolver: zodResolver(paymentFormSchema),
    mode: "onChange",
    defaultValues: { shareCount: initialDraft.shareCount, payments: initialDraft.payments },
  })
  const [shareCount, payments] = useWatch({
    control: paymentForm.control,
    name: ["shareCount", "payments"],
  })

  useEffect(() => {
    const draft = { discount, customer, shareCount, payments }
    saveCheckoutDraft(keyValueStorage, outletStore.getState(), orderId, draft).catch((error) =>
      events.emit("storageFailed", error),
    )
  }, [keyValueStorage, events, outletStore, orderId, discount, customer, shareCount, payments])

  const draft: CheckoutDraft = { discount, customer, shareCount, payments }
  return { draft, paymentForm, setDiscount, setCustomer }
}

import { useState } from "react"
import { Pressable, View } from "react-native"

import { QrCode } from "@/components/bill/qr-code"
import { Button } from "@/components/ui/button"
import { Sheet } from "@/components/ui/sheet"
import { Text } from "@/components/ui/text"
import { useOutlet } from "@/hooks/use-stores"
import { formatMoney, toDecimalString } from "@/lib/money"
import { TOUCH_TARGET_SIZE } from "@/lib/theme"
import { createUpiLink } from "@/lib/upi"

const ENLARGED_QR_WIDTH = 264

type UpiQrButtonProps = { amount: number; billNumber: number | null }

/** A thumbnail of the QR code for `amount`, which opens at a size that a guest can scan. */
export function UpiQrButton({ amount, billNumber }: UpiQrButtonProps) {
  const { upiId, name, currency } = useOutlet()
  const [isEnlarged, setIsEnlarged] = useState(false)
  if (upiId === null || currency !== "INR" || amount === 0) return null

  const link = createUpiLink({
    upiId,
    payeeName: name,
    amount: toDecimalString(amount),
    billNumber,
  })

  return (
    <>
      <Pressable
        role="button"
        aria-label="Show UPI QR code"
        onPress={() => setIsEnlarged(true)}
        className="mr-1 overflow-hidden rounded-lg border border-accent active:opacity-70"
      >
        <QrCode content={link} width={TOUCH_TARGET_SIZE} />
      </Pressable>
      {isEnlarged && (
        <Sheet
          title={`Scan to pay ${formatMoney(amount, currency)}`}
          subtitle={`${name} · ${upiId}`}
          onClose={() => setIsEnlarged(false)}
          footer={<Button label="Done" onPress={() => setIsEnlarged(false)} />}
        >
          <View accessible role="img" aria-label="UPI QR code" className="self-center">
            <QrCode content={link} width={ENLARGED_QR_WIDTH} />
          </View>
          <Text className="text-center text-sm text-muted">
            Settle only after the money has arrived.
          </Text>
        </Sheet>
      )}
    </>
  )
}

import { View } from "react-native"

import { Button } from "@/components/ui/button"
import { useBillCopies } from "@/hooks/use-bill-copies"
import type { Bill } from "@/lib/records"

type BillCopyButtonsProps = { bill: Bill }

export function BillCopyButtons({ bill }: BillCopyButtonsProps) {
  const { hasCounterPrinter, reprint, sharePdf } = useBillCopies(bill)

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        variant="outlined"
        icon="share-outline"
        label="Share PDF"
        isLoading={sharePdf.isPending}
        onPress={sharePdf.run}
        className="grow"
      />
      {hasCounterPrinter && (
        <Button
          icon="print-outline"
          label="Reprint"
          isLoading={reprint.isPending}
          isDisabled={reprint.isDisabled}
          onPress={reprint.run}
          className="grow"
        />
      )}
    </View>
  )
}

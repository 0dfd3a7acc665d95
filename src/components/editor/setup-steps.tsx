import { router } from "expo-router"
import { View } from "react-native"

import { Card } from "@/components/ui/card"
import { Chip } from "@/components/ui/chip"
import { Text } from "@/components/ui/text"
import { useOutlet, useOutletStore } from "@/hooks/use-stores"
import { useServices } from "@/providers/services-provider"
import { selectKotViews, selectPrinters, selectTables } from "@/store/selectors"

// Tables and printers are optional, so the steps expire instead of waiting for both.
const SETUP_PERIOD_MS = 3 * 24 * 60 * 60 * 1000

type SetupStepsProps = { className?: string }

/** Leads the owner of a new outlet from an editor to the first order. */
export function SetupSteps({ className = "" }: SetupStepsProps) {
  const { clock } = useServices()
  const outlet = useOutlet()
  const hasTables = useOutletStore((state) => selectTables(state).length > 0)
  const hasPrinters = useOutletStore((state) => selectPrinters(state).length > 0)
  const hasKots = useOutletStore((state) => selectKotViews(state).length > 0)

  const isNewOutlet = clock.getServerTime() - Date.parse(outlet.createdAt) < SETUP_PERIOD_MS
  if (!isNewOutlet || hasKots || outlet.billCounter > 0) return null

  return (
    <Card className={`border-accent pb-2 pt-3 ${className}`}>
      <Text className="font-semibold">
        {hasTables && hasPrinters ? "Ready for the first order" : "Next steps"}
      </Text>
      <View className="flex-row flex-wrap gap-x-2">
        {!hasTables && (
          <Chip
            icon="grid-outline"
            label="Add tables"
            onPress={() => router.navigate("/settings/tables")}
          />
        )}
        {!hasPrinters && (
          <Chip
            icon="print-outline"
            label="Add printer"
            onPress={() => router.navigate("/settings/printers")}
          />
        )}
        <Chip icon="arrow-forward" label="Take order" onPress={() => router.dismissTo("/floor")} />
      </View>
    </Card>
  )
}

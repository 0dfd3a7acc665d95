import { type Control, useWatch } from "react-hook-form"
import { View } from "react-native"

import { FormChoiceField } from "@/components/ui/form-choice-field"
import { FormTextField } from "@/components/ui/form-text-field"
import { useOutletStore } from "@/hooks/use-stores"
import type { PrinterFormValues, PrinterSettings } from "@/lib/printer-form"
import { COLUMN_COUNTS, PAPER_LABELS, PRINTER_ROLE_LABELS } from "@/lib/printers"
import { selectStations } from "@/store/selectors"

const ROLE_OPTIONS = Object.entries(PRINTER_ROLE_LABELS).map(([value, label]) => ({ value, label }))
const PAPER_OPTIONS = COLUMN_COUNTS.map((value) => ({ value, label: PAPER_LABELS[value] }))

type PrinterFieldsProps = { control: Control<PrinterFormValues, unknown, PrinterSettings> }

export function PrinterFields({ control }: PrinterFieldsProps) {
  const stations = useOutletStore(selectStations)
  const isKitchenPrinter = useWatch({ control, name: "role" }) === "kitchen"
  const stationOptions = [
    { value: null, label: "Any" },
    ...stations.map((station) => ({ value: station.id, label: station.name })),
  ]

  return (
    <>
      <FormTextField control={control} name="name" label="Name" autoCapitalize="sentences" />
      <View className="flex-row gap-3">
        <FormTextField
          control={control}
          name="host"
          label="IP address"
          hint="On the printer's self-test page"
          keyboardType="numbers-and-punctuation"
          autoCapitalize="none"
          autoCorrect={false}
          className="flex-1"
        />
        <FormTextField
          control={control}
          name="port"
          label="Port"
          keyboardType="number-pad"
          className="w-24"
        />
      </View>
      <FormChoiceField
        control={control}
        name="role"
        label="Role"
        hint={isKitchenPrinter ? "Prints KOTs" : "Prints bills and the day's summary"}
        options={ROLE_OPTIONS}
      />
      {isKitchenPrinter && stations.length > 0 && (
        <FormChoiceField
          control={control}
          name="stationId"
          label="Station"
          hint="“Any” serves stations without a printer"
          options={stationOptions}
        />
      )}
      <FormChoiceField
        control={control}
        name="columnCount"
        label="Paper width"
        hint="A test print shows whether it's right"
        options={PAPER_OPTIONS}
      />
    </>
  )
}

import { zodResolver } from "@hookform/resolvers/zod"
import { useState } from "react"
import { useForm, useWatch } from "react-hook-form"
import { View } from "react-native"
import type { z } from "zod"

import { FormSuggestionField } from "@/components/editor/form-suggestion-field"
import { FormSheet } from "@/components/ui/form-sheet"
import { FormTextField } from "@/components/ui/form-text-field"
import { useTableSections } from "@/hooks/use-table-sections"
import { formatCount } from "@/lib/formatters"
import {
  DEFAULT_SEAT_COUNT,
  DEFAULT_TABLE_PREFIX,
  generateTableLabels,
  SECTION_HINT,
  tableBatchSchema,
  tableNumberingSchema,
} from "@/lib/table-forms"
import { useServices } from "@/providers/services-provider"

const DEFAULT_VALUES = {
  tableCount: "10",
  prefix: DEFAULT_TABLE_PREFIX,
  seats: String(DEFAULT_SEAT_COUNT),
  section: "",
}

type TableBatchSheetProps = { existingLabels: string[]; onClose(): void }

export function TableBatchSheet({ existingLabels, onClose }: TableBatchSheetProps) {
  const { directWrites } = useServices()
  const { sections, resolveSection } = useTableSections()
  // A retry after a lost response must repeat the same labels, not continue after them.
  const [initialLabels] = useState(existingLabels)
  const form = useForm({ resolver: zodResolver(tableBatchSchema), defaultValues: DEFAULT_VALUES })
  const { control } = form
  const numbering = tableNumberingSchema.safeParse(useWatch({ control })).data
  const labels = numbering ? generateTableLabels(numbering, initialLabels) : []

  function saveTables({ seats, section }: z.output<typeof tableBatchSchema>) {
    const tables = labels.map((label) => ({ label, seats, section: resolveSection(section) }))
    return directWrites.post("/tables/batch", { body: { tables } })
  }

  return (
    <FormSheet
      title="Add several tables"
      form={form}
      saveLabel={numbering ? `Add ${formatCount(labels.length, "table")}` : "Add tables"}
      saveValues={saveTables}
      onClose={onClose}
    >
      <View className="flex-row gap-3">
        <FormTextField
          control={control}
          name="tableCount"
          label="How many"
          inputMode="numeric"
          selectTextOnFocus
          className="flex-1"
        />
        <FormTextField
          control={control}
          name="seats"
          label="Seats at each"
          inputMode="numeric"
          selectTextOnFocus
          className="flex-1"
        />
      </View>
      <FormTextField
        control={control}
        name="prefix"
        label="Names start with"
        hint={labels.length > 1 ? `${labels[0]} to ${labels.at(-1)}` : labels[0]}
        selectTextOnFocus
      />
      <FormSuggestionField
        control={control}
        name="section"
        label="Section"
        hint={SECTION_HINT}
        suggestions={sections}
      />
    </FormSheet>
  )
}

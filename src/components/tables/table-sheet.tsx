import { zodResolver } from "@hookform/resolvers/zod"
import { useForm } from "react-hook-form"
import { View } from "react-native"
import type { z } from "zod"

import { DeleteButton } from "@/components/editor/delete-button"
import { FormSuggestionField } from "@/components/editor/form-suggestion-field"
import { FormSheet } from "@/components/ui/form-sheet"
import { FormTextField } from "@/components/ui/form-text-field"
import { Notice } from "@/components/ui/notice"
import { useTableSections } from "@/hooks/use-table-sections"
import type { Table } from "@/lib/records"
import { DEFAULT_SEAT_COUNT, SECTION_HINT, tableSchema } from "@/lib/table-forms"
import { useServices } from "@/providers/services-provider"

type TableSheetProps = { table: Partial<Table>; onClose(): void }

export function TableSheet({ table, onClose }: TableSheetProps) {
  const { id, label = "", seats = DEFAULT_SEAT_COUNT, state = "free" } = table
  const { directWrites } = useServices()
  const { sections, resolveSection } = useTableSections()
  const path = id ? { table_id: id } : null
  const form = useForm({
    resolver: zodResolver(tableSchema),
    defaultValues: { label, seats: String(seats), section: table.section ?? "" },
  })

  function saveTable(values: z.output<typeof tableSchema>) {
    const body = { ...values, section: resolveSection(values.section) }
    return path
      ? directWrites.patch("/tables/{table_id}", { path, body })
      : directWrites.post("/tables", { body })
  }

  return (
    <FormSheet
      title={path ? "Edit table" : "Add table"}
      form={form}
      saveValues={saveTable}
      onClose={onClose}
    >
      <View className="flex-row gap-3">
        <FormTextField control={form.control} name="label" label="Name" className="flex-[2]" />
        <FormTextField
          control={form.control}
          name="seats"
          label="Seats"
          inputMode="numeric"
          selectTextOnFocus
          className="flex-1"
        />
      </View>
      <FormSuggestionField
        control={form.control}
        name="section"
        label="Section"
        hint={SECTION_HINT}
        suggestions={sections}
      />
      {state !== "free" && (
        <Notice tone="neutral" message="This table has an open order, so it can't be deleted." />
      )}
      {path && state === "free" && (
        <DeleteButton
          label="Delete table"
          recordName={label}
          message="It leaves Floor on every device. Past bills don't change."
          deleteRecord={() => directWrites.delete("/tables/{table_id}", { path })}
          onDeleted={onClose}
        />
      )}
    </FormSheet>
  )
}

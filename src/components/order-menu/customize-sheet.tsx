import { zodResolver } from "@hookform/resolvers/zod"
import sumBy from "lodash/sumBy"
import xor from "lodash/xor"
import { useState } from "react"
import { useForm } from "react-hook-form"
import { View } from "react-native"
import { z } from "zod"
import { useShallow } from "zustand/react/shallow"

import { OptionGroupPicker } from "@/components/order-menu/option-group-picker"
import { Button } from "@/components/ui/button"
import { Chip } from "@/components/ui/chip"
import { FormSwitchField } from "@/components/ui/form-switch-field"
import { FormTextField } from "@/components/ui/form-text-field"
import { QuantityStepper } from "@/components/ui/quantity-stepper"
import { Sheet } from "@/components/ui/sheet"
import type { OrderEditor } from "@/hooks/use-order-editor"
import { useRecentNotes } from "@/hooks/use-order-suggestions"
import { useOutlet, useOutletStore } from "@/hooks/use-stores"
import { noteRule } from "@/lib/form-rules"
import { formatCompactMoney, toMinorUnits } from "@/lib/money"
import { findUnsatisfiedGroup } from "@/lib/option-choices"
import type { MenuItem } from "@/lib/records"
import { selectItemOptionGroups } from "@/store/order-selectors"
import type { LineView } from "@/store/views"

const lineFormSchema = z.object({ note: noteRule, held: z.boolean() })

type CustomizeSheetProps = {
  item: MenuItem
  /** The unsent line to change. Without it, the sheet adds a line. */
  line?: LineView
  editor: OrderEditor
  onClose(): void
}

/** Sets options, note and hold. Changing only part of a line's quantity makes a separate line. */
export function CustomizeSheet({ item, line, editor, onClose }: CustomizeSheetProps) {
  const { currency } = useOutlet()
  const groups = useOutletStore(useShallow((state) => selectItemOptionGroups(state, item)))
  const recentNotes = useRecentNotes()
  const initialOptionIds = line?.options.map((option) => option.id) ?? []
  const [optionIds, setOptionIds] = useState(initialOptionIds)
  const [qty, setQty] = useState(line?.qty ?? 1)
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(lineFormSchema),
    defaultValues: { note: line?.note ?? "", held: line?.held ?? false },
  })
  const options = groups
    .flatMap((group) => group.options)
    .filter(({ id }) => optionIds.includes(id))
  const unsatisfiedGroup = findUnsatisfiedGroup(groups, optionIds)

  const saveLine = handleSubmit((fields) => {
    const chosenIds = options.map((option) => option.id)
    if (line?.qty === qty && xor(chosenIds, initialOptionIds).length === 0) {
      editor.updateLine(line.id, fields)
    } else {
      if (line) editor.updateLine(line.id, { qty: line.qty - qty })
      editor.addItem({ menuItemId: item.id, optionIds: chosenIds, qty, ...fields })
    }
    onClose()
  })

  function getSaveLabel(): string {
    if (unsatisfiedGroup) return `Choose ${unsatisfiedGroup.name}`
    if (line) return qty === line.qty ? "Save" : `Save for ${qty} of ${line.qty}`
    const unitPrice = sumBy([item, ...options], ({ price }) => toMinorUnits(price))
    return `Add · ${formatCompactMoney(qty * unitPrice, currency)}`
  }

  return (
    <Sheet
      title={item.name}
      subtitle={formatCompactMoney(toMinorUnits(item.price), currency)}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        <View className="flex-row items-center gap-2">
          {line?.qty !== 1 && (
            <QuantityStepper
              label="quantity"
              value={qty}
              min={1}
              max={line?.qty}
              onChange={setQty}
            />
          )}
          <Button
            className="flex-1"
            label={getSaveLabel()}
            isDisabled={unsatisfiedGroup !== undefined}
            onPress={saveLine}
          />
        </View>
      }
    >
      {groups.map((group) => (
        <OptionGroupPicker
          key={group.id}
          group={group}
          optionIds={optionIds}
          onChange={setOptionIds}
        />
      ))}
      <View className="gap-1">
        <FormTextField control={control} name="note" label="Note for the kitchen" />
        <View className="flex-row flex-wrap gap-x-2">
          {recentNotes.map((note) => (
            <Chip
              key={note}
              label={note}
              onPress={() => setValue("note", note, { shouldDirty: true })}
            />
          ))}
        </View>
      </View>
      <FormSwitchField
        control={control}
        name="held"
        label="Hold for a later course"
        description="Send KOT skips it until you release it."
      />
    </Sheet>
  )
}

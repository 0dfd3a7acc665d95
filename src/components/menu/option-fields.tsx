import { type Control, useFieldArray } from "react-hook-form"
import { View } from "react-native"

import { Button } from "@/components/ui/button"
import { FieldFrame } from "@/components/ui/field-frame"
import { FormAmountField } from "@/components/ui/form-amount-field"
import { FormTextField } from "@/components/ui/form-text-field"
import { IconButton } from "@/components/ui/icon-button"
import { useOutlet } from "@/hooks/use-stores"
import { MAX_OPTIONS_PER_GROUP } from "@/lib/limits"
import {
  BLANK_OPTION,
  type OptionGroupFormOutput,
  type OptionGroupFormValues,
} from "@/lib/menu-forms"

type OptionFieldsProps = { control: Control<OptionGroupFormValues, unknown, OptionGroupFormOutput> }

export function OptionFields({ control }: OptionFieldsProps) {
  const { currency } = useOutlet()
  const { fields, append, remove } = useFieldArray({ control, name: "options" })
  return (
    <FieldFrame label="Options, and what each adds to the price" className="gap-2">
      {fields.map((field, index) => (
        <View key={field.id} className="-mr-3 flex-row items-start">
          <FormTextField
            control={control}
            name={`options.${index}.name`}
            label={`Option ${index + 1} name`}
            isLabelHidden
            placeholder="Option name"
            autoCapitalize="words"
            className="mr-2 flex-1"
          />
          <FormAmountField
            control={control}
            name={`options.${index}.price`}
            label={`Option ${index + 1} extra price`}
            isLabelHidden
            placeholder="0"
            currency={currency}
            className="w-28"
          />
          <IconButton
            icon="close"
            color="muted"
            label={`Remove option ${index + 1}`}
            isDisabled={fields.length === 1}
            onPress={() => remove(index)}
          />
        </View>
      ))}
      <Button
        variant="text"
        icon="add"
        label="Add option"
        className="self-start"
        isDisabled={fields.length >= MAX_OPTIONS_PER_GROUP}
        onPress={() => append(BLANK_OPTION)}
      />
    </FieldFrame>
  )
}

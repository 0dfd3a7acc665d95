import { zodResolver } from "@hookform/resolvers/zod"
import { useState } from "react"
import { useForm } from "react-hook-form"

import { useDirectWrite } from "@/hooks/use-direct-write"
import { useOutletStore } from "@/hooks/use-stores"
import { type ItemFormOutput, itemSchema, toItemFormValues } from "@/lib/menu-forms"
import { isSameName } from "@/lib/names"
import type { MenuItem } from "@/lib/records"
import { useServices } from "@/providers/services-provider"
import { selectCategories } from "@/store/selectors"

const FIRST_CATEGORY_NAME = "Mains"

type Submission = { values: ItemFormOutput; shouldAddAnother: boolean }

/** `item` is a saved item, or the known fields of a new one. */
export function useItemForm(item: Partial<MenuItem>, onFinished: () => void) {
  const { directWrites } = useServices()
  const categories = useOutletStore(selectCategories)
  const [lastAddedName, setLastAddedName] = useState<string>()
  const initialCategory = categories.find(({ id }) => id === item.categoryId) ?? categories[0]
  const form = useForm({
    resolver: zodResolver(itemSchema),
    defaultValues: toItemFormValues(item, initialCategory?.name ?? FIRST_CATEGORY_NAME),
  })

  async function saveItem({ values: { categoryName, available, ...fields } }: Submission) {
    const category =
      categories.find(({ name }) => isSameName(name, categoryName)) ??
      (await directWrites.post("/categories", { body: { name: categoryName } }))
    // An unchanged switch is omitted, because the kitchen may have marked the item sold out since.
    const body = {
      ...fields,
      categoryId: category.id,
      ...(available !== item.available && { available }),
    }
    return item.id
      ? directWrites.patch("/menu-items/{item_id}", { path: { item_id: item.id }, body })
      : directWrites.post("/menu-items", { body })
  }

  function finishSubmission(savedItem: MenuItem, { values, shouldAddAnother }: Submission) {
    if (!shouldAddAnother) return onFinished()
    setLastAddedName(savedItem.name)
    form.setFocus("name")
    form.reset(toItemFormValues({ isVeg: values.isVeg }, values.categoryName), {
      keepFieldsRef: true,
    })
  }

  const save = useDirectWrite(saveItem, { form, onSuccess: finishSubmission })
  const createSubmitHandler = (shouldAddAnother: boolean) =>
    form.handleSubmit((values) => save.run({ values, shouldAddAnother }))

  return {
    form,
    save,
    lastAddedName,
    saveAndFinish: createSubmitHandler(false),
    saveAndAddAnother: createSubmitHandler(true),
  }
}

import type { MenuItem, Schemas } from "@/lib/records"

import { getData, type ApiClient } from "./api-client"

type ItemDefinition = {
  name: string
  price: string
  isVeg: boolean
  available?: boolean
  optionGroups?: string[]
}

export type MenuDefinition = {
  optionGroups: Schemas["CreateOptionGroupRequest"][]
  itemsByCategory: Record<string, ItemDefinition[]>
}

function findByName<Named extends { name: string }>(records: Named[], name: string) {
  return records.find((record) => record.name === name)
}

/** Creates the parts of `menu` that the outlet lacks, and returns all of its items. */
export async function createMenu(api: ApiClient, menu: MenuDefinition): Promise<MenuItem[]> {
  const { items: groups } = await getData(api.GET("/option-groups"))
  const { items: categories } = await getData(api.GET("/categories"))
  const { items } = await getData(api.GET("/menu-items"))

  for (const body of menu.optionGroups) {
    if (findByName(groups, body.name)) continue
    groups.push(await getData(api.POST("/option-groups", { body })))
  }

  for (const [name, definitions] of Object.entries(menu.itemsByCategory)) {
    const category =
      findByName(categories, name) ?? (await getData(api.POST("/categories", { body: { name } })))

    for (const { optionGroups = [], ...fields } of definitions) {
      if (findByName(items, fields.name)) continue
      const optionGroupIds = groups
        .filter((group) => optionGroups.includes(group.name))
        .map((group) => group.id)
      const body = { ...fields, categoryId: category.id, optionGroupIds }
      items.push(await getData(api.POST("/menu-items", { body })))
    }
  }
  return items
}

/** The rules for choosing an item's variants and add-ons. */

import type { OptionGroup } from "@/lib/records"

export function isRequiredGroup(group: OptionGroup): boolean {
  return group.minChoices > 0
}

export function countChoices(group: OptionGroup, optionIds: readonly string[]): number {
  return group.options.filter((option) => optionIds.includes(option.id)).length
}

export function findUnsatisfiedGroup(groups: readonly OptionGroup[], optionIds: readonly string[]) {
  return groups.find((group) => {
    const choiceCount = countChoices(group, optionIds)
    return choiceCount < group.minChoices || choiceCount > group.maxChoices
  })
}

/** In a group with one choice, the tapped option replaces the chosen one. */
export function toggleOption(group: OptionGroup, optionIds: string[], optionId: string): string[] {
  const isSingleChoice = group.maxChoices === 1
  if (optionIds.includes(optionId)) {
    const isOnlyRequiredChoice = isSingleChoice && isRequiredGroup(group)
    return isOnlyRequiredChoice ? optionIds : optionIds.filter((id) => id !== optionId)
  }
  if (isSingleChoice) {
    const otherIds = optionIds.filter((id) => !group.options.some((option) => option.id === id))
    return [...otherIds, optionId]
  }
  return countChoices(group, optionIds) < group.maxChoices ? [...optionIds, optionId] : optionIds
}

/** "Choose 1", "Choose 1 to 3" or "Optional, up to 2" */
export function formatChoiceRule({ minChoices, maxChoices }: OptionGroup): string {
  if (minChoices === 0) return `Optional, up to ${maxChoices}`
  return minChoices === maxChoices
    ? `Choose ${minChoices}`
    : `Choose ${minChoices} to ${maxChoices}`
}

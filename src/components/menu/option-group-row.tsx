import { EditorRow } from "@/components/editor/editor-row"
import { useOutletStore } from "@/hooks/use-stores"
import { formatCount } from "@/lib/formatters"
import type { OptionGroup } from "@/lib/records"
import { selectMenuItems } from "@/store/selectors"

type OptionGroupRowProps = { group: OptionGroup; onPress(): void }

export function OptionGroupRow({ group, onPress }: OptionGroupRowProps) {
  const items = useOutletStore(selectMenuItems)
  const itemCount = items.filter((item) => item.optionGroupIds.includes(group.id)).length
  const requirement = group.minChoices > 0 ? "Required" : "Optional"
  const usage = itemCount > 0 ? `On ${formatCount(itemCount, "item")}` : "Not on any item yet"
  const optionNames = group.options.map(({ name }) => name).join(", ")
  return (
    <EditorRow
      title={group.name}
      description={`${requirement} · ${usage}\n${optionNames}`}
      onPress={onPress}
    />
  )
}

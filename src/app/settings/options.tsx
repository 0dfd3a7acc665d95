import { useState } from "react"

import { GroupedList } from "@/components/editor/grouped-list"
import { OptionGroupRow } from "@/components/menu/option-group-row"
import { OptionGroupSheet } from "@/components/menu/option-group-sheet"
import { Button } from "@/components/ui/button"
import { EmptyState } from "@/components/ui/empty-state"
import { Screen } from "@/components/ui/screen"
import { Text } from "@/components/ui/text"
import { useOutletStore } from "@/hooks/use-stores"
import type { OptionGroup } from "@/lib/records"
import { selectOptionGroups } from "@/store/selectors"

export default function OptionsScreen() {
  const groups = useOutletStore(selectOptionGroups)
  const [editedGroup, setEditedGroup] = useState<Partial<OptionGroup> | null>(null)

  return (
    <Screen
      title="Options"
      subtitle="Variants and add-ons"
      isScrollable={groups.length === 0}
      footer={<Button icon="add" label="Add group" onPress={() => setEditedGroup({})} />}
    >
      {groups.length > 0 ? (
        <GroupedList
          groups={[{ items: groups }]}
          header={
            <Text className="px-1 pb-3 text-sm text-muted">
              To offer a group, open an item in Menu and select it.
            </Text>
          }
          renderItem={(group) => (
            <OptionGroupRow group={group} onPress={() => setEditedGroup(group)} />
          )}
        />
      ) : (
        <EmptyState
          icon="options-outline"
          title="No options yet"
          message="Make a group such as Half or Full, or Extra cheese, and offer it on any items."
        />
      )}
      {editedGroup && <OptionGroupSheet group={editedGroup} onClose={() => setEditedGroup(null)} />}
    </Screen>
  )
}

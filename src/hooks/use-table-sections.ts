import { useOutletStore } from "@/hooks/use-stores"
import { isSameName } from "@/lib/names"
import { selectTables } from "@/store/selectors"

export function useTableSections() {
  const tables = useOutletStore(selectTables)
  const sections = [...new Set(tables.flatMap(({ section }) => section ?? []))]

  /** Reuses an existing spelling, so that "patio" does not become a second "Patio". */
  function resolveSection(typedName: string | null): string | null {
    return sections.find((section) => isSameName(section, typedName ?? "")) ?? typedName
  }
  return { sections, resolveSection }
}

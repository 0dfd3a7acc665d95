import once from "lodash/once"
import MiniSearch from "minisearch"

/** The share of a word's letters that may be wrong. */
const MAX_EDIT_RATIO = 0.3
/** Shorter words are one edit away from too many others. */
const MIN_FUZZY_WORD_LENGTH = 4

type Searchable = { name: string }

const splitWords: (text: string) => string[] = MiniSearch.getDefault("tokenize")

function getInitials(name: string): string {
  return splitWords(name)
    .map((word) => word.charAt(0))
    .join("")
}

function buildIndex(items: readonly Searchable[]): MiniSearch {
  const index = new MiniSearch({
    fields: ["name", "initials"],
    searchOptions: { prefix: true, combineWith: "AND", boost: { name: 2 } },
  })
  index.addAll(items.map(({ name }, id) => ({ id, name, initials: getInitials(name) })))
  return index
}

export function createMenuSearch<Item extends Searchable>(items: readonly Item[]) {
  const getIndex = once(() => buildIndex(items))
  const fuzzy = (word: string) => word.length >= MIN_FUZZY_WORD_LENGTH && MAX_EDIT_RATIO

  /**
   * Finds items by the start of their words or by their initials, best match first. It allows
   * misspellings only when nothing matches as typed.
   */
  function findItems(query: string): readonly Item[] {
    if (query.trim() === "") return items
    const exactResults = getIndex().search(query)
    const results = exactResults.length > 0 ? exactResults : getIndex().search(query, { fuzzy })
    return results.flatMap((result) => items[result.id] ?? [])
  }

  return {
    findItems,
    /** Builds the index now. Otherwise the first search does. */
    prepareIndex: (): void => void getIndex(),
  }
}

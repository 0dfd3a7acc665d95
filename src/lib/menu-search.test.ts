import { createMenuSearch } from "@/lib/menu-search"

const menuSearch = createMenuSearch(
  [
    "Paneer Butter Masala",
    "Butter Naan",
    "Chicken Biryani",
    "Chai",
    "Papdi Chaat",
    "पनीर टिक्का",
  ].map((name) => ({ name })),
)

function searchNames(query) {
  return menuSearch.findItems(query).map((item) => item.name)
}

test("a blank query returns every item", () => {
  expect(searchNames("  ")).toHaveLength(6)
})

test("matches initials", () => {
  expect(searchNames("pbm")).toEqual(["Paneer Butter Masala"])
})

test("matches word prefixes in any order and case", () => {
  expect(searchNames("MAS pan")).toEqual(["Paneer Butter Masala"])
})

test.each(["biriyani", "chiken biryni", "briyani"])("tolerates the misspelling %s", (query) => {
  expect(searchNames(query)).toEqual(["Chicken Biryani"])
})

test("omits similar words when the query matches as typed", () => {
  expect(searchNames("chaat")).toEqual(["Papdi Chaat"])
})

test("matches Devanagari names", () => {
  expect(searchNames("टिक्")).toEqual(["पनीर टिक्का"])
})

test("returns no item for an unrelated query", () => {
  expect(searchNames("pizza")).toEqual([])
})

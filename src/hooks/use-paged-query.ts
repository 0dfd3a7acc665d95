import { useIsFocused } from "@react-navigation/native"
import { type QueryKey, useInfiniteQuery } from "@tanstack/react-query"

export type Page<Item = unknown> = { items: Item[]; nextCursor: string | null }

/** Loads one of the API's lists page by page. */
export function usePagedQuery<Response extends Page>(
  queryKey: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Response>,
) {
  return useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    // A screen stays mounted while hidden, when it should make no requests.
    subscribed: useIsFocused(),
  })
}

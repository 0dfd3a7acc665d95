import { FlashList } from "@shopify/flash-list"
import type { InfiniteData, UseInfiniteQueryResult } from "@tanstack/react-query"
import type { ReactElement, ReactNode } from "react"
import { View } from "react-native"

import { Button } from "@/components/ui/button"
import { QueryResult } from "@/components/ui/query-result"
import { StaleDataNotice } from "@/components/ui/stale-data-notice"
import type { Page } from "@/hooks/use-paged-query"

const COLUMN_CLASS_NAME = "w-full max-w-2xl self-center px-4"

type PagedListProps<Item> = {
  /** The result of `usePagedQuery`. */
  query: UseInfiniteQueryResult<InfiniteData<Page<Item>>>
  header?: ReactNode
  emptyState: ReactElement
  renderItem(item: Item): ReactElement
}

export function PagedList<Item>({ query, header, emptyState, renderItem }: PagedListProps<Item>) {
  const items = query.data?.pages.flatMap((page) => page.items) ?? []

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage()
  }

  return (
    <FlashList
      data={items}
      renderItem={({ item }) => (
        <View className={`${COLUMN_CLASS_NAME} pt-2`}>{renderItem(item)}</View>
      )}
      maintainVisibleContentPosition={{ disabled: true }}
      onEndReached={loadNextPage}
      ListHeaderComponent={
        <View className={`${COLUMN_CLASS_NAME} gap-2 ${query.isError ? "pt-2" : ""}`}>
          <StaleDataNotice query={query} />
          {header}
        </View>
      }
      ListEmptyComponent={
        <View className={`${COLUMN_CLASS_NAME} pt-2`}>
          <QueryResult query={query}>{() => emptyState}</QueryResult>
        </View>
      }
      ListFooterComponent={
        <View className={`${COLUMN_CLASS_NAME} py-2`}>
          {query.hasNextPage && (
            <Button
              variant="text"
              label="Show more"
              isLoading={query.isFetching}
              onPress={loadNextPage}
            />
          )}
        </View>
      }
    />
  )
}

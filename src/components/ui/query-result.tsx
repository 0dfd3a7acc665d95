import type { UseQueryResult } from "@tanstack/react-query"
import type { ReactNode } from "react"

import { ErrorState } from "@/components/ui/error-state"
import { SkeletonList } from "@/components/ui/skeleton-list"

type QueryResultProps<Data> = {
  query: Pick<UseQueryResult<Data>, "data" | "error" | "isFetching"> & { refetch(): unknown }
  skeleton?: ReactNode
  children(data: Data): ReactNode
}

/** Renders a query's data, its error or a skeleton. Data stays visible when a refresh fails. */
export function QueryResult<Data>({
  query,
  skeleton = <SkeletonList />,
  children,
}: QueryResultProps<Data>) {
  if (query.data !== undefined) return children(query.data)
  if (query.error && !query.isFetching) {
    return <ErrorState error={query.error} onRetry={() => query.refetch()} />
  }
  return skeleton
}

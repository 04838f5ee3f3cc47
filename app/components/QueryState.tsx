import type { ReactNode } from "react"

import { ErrorState } from "./ErrorState"
import { LoadingState } from "./LoadingState"

/** The fields of a React Query result that decide which state is shown. */
export interface QuerySnapshot<Data> {
  data: Data | undefined
  error: Error | null
  isPaused: boolean
  refetch: () => unknown
}

interface QueryFallbackProps<Data> {
  query: QuerySnapshot<Data>
  skeleton: ReactNode
}

interface QueryStateProps<Data> extends QueryFallbackProps<Data> {
  children: (data: Data) => ReactNode
}

/** Renders cached data whenever there is any, even while offline or after a failed refetch. */
export function QueryState<Data>({ query, skeleton, children }: QueryStateProps<Data>) {
  if (query.data !== undefined) return children(query.data)
  return <QueryFallback query={query} skeleton={skeleton} />
}

/** The error, offline or loading state of a query that has no data. */
export function QueryFallback({ query, skeleton }: QueryFallbackProps<unknown>) {
  if (query.error || query.isPaused) {
    return <ErrorState error={query.error} onRetry={() => void query.refetch()} />
  }
  return <LoadingState>{skeleton}</LoadingState>
}

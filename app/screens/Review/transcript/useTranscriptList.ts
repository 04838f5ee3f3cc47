import { useEffect, useMemo, useRef, useState } from "react"
import type { FlatList } from "react-native"
import { useReducedMotion } from "react-native-reanimated"

import { type Exchange, filterExchanges, type TranscriptFilter } from "./exchanges"

const LAYOUT_DELAY_MS = 60

/** The transcript's filter, and scrolling to a turn. */
export function useTranscriptList(exchanges: Exchange[]) {
  const listRef = useRef<FlatList<Exchange>>(null)
  const isMotionReduced = useReducedMotion()
  const [filter, setFilter] = useState<TranscriptFilter>("all")
  // Each request is a new object, so that selecting the same turn scrolls again.
  const [scrollRequest, setScrollRequest] = useState<{ index: number }>()
  const data = useMemo(() => filterExchanges(exchanges, filter), [exchanges, filter])

  useEffect(() => {
    if (!scrollRequest) return
    const timer = setTimeout(() => {
      listRef.current?.scrollToIndex({ ...scrollRequest, animated: !isMotionReduced })
    }, LAYOUT_DELAY_MS)
    return () => clearTimeout(timer)
  }, [isMotionReduced, scrollRequest])

  function goToTurn(turnId: string) {
    const index = exchanges.findIndex(({ key }) => key === turnId)
    setFilter("all")
    if (index >= 0) setScrollRequest({ index })
  }

  function goToTop() {
    setScrollRequest(undefined)
    listRef.current?.scrollToOffset({ offset: 0, animated: !isMotionReduced })
  }

  function selectFilter(nextFilter: TranscriptFilter) {
    setScrollRequest(undefined)
    setFilter(nextFilter)
  }

  /** A row has no position until it has been rendered, so scroll towards it and ask again. */
  function handleScrollFailure({ index }: { index: number }) {
    listRef.current?.scrollToEnd({ animated: false })
    setScrollRequest({ index })
  }

  return {
    filter,
    setFilter: selectFilter,
    selectedTurnId: scrollRequest && exchanges[scrollRequest.index]?.key,
    goToTurn,
    goToTop,
    listProps: { ref: listRef, data, onScrollToIndexFailed: handleScrollFailure },
  }
}

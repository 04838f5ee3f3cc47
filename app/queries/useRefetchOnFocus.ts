import { useFocusEffect } from "@react-navigation/native"
import type { RefetchOptions } from "@tanstack/react-query"
import { useCallback } from "react"

/** Refetches whenever the screen gains focus, because a tab stays mounted behind other screens. */
export function useRefetchOnFocus(refetch: (options: RefetchOptions) => unknown): void {
  useFocusEffect(useCallback(() => void refetch({ cancelRefetch: false }), [refetch]))
}

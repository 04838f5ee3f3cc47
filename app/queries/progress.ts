import { useQuery } from "@tanstack/react-query"
import { getCalendars } from "expo-localization"

import type { Schemas } from "@/services/api/types"
import { useApi } from "@/services/auth/AuthProvider"

export type Progress = Schemas["ProgressResponse"]
export type WeeklyRating = Schemas["WeeklyRating"]

/** The time zone is not part of the key, so the cached figures stay readable when it changes. */
export const progressQueryKey = ["progress"] as const

export function useProgress() {
  const api = useApi()
  return useQuery({
    queryKey: progressQueryKey,
    queryFn: () => {
      const timeZone = getCalendars()[0].timeZone ?? undefined
      return api.request("get", "/progress", { query: { timeZone } })
    },
  })
}

import { useEffect, useState } from "react"

import { getElapsedMs, subscribeToTicks } from "@/services/sessionSocket/sessionClock"

import { useLiveSession } from "../LiveSessionContext"

/** Re-renders its caller every second, so only leaf components call it. */
export function useElapsedMs(): number {
  const { state } = useLiveSession()
  const { clock } = state
  const [now, setNow] = useState(Date.now)
  useEffect(() => subscribeToTicks(clock, 1000, () => setNow(Date.now())), [clock])
  return getElapsedMs(clock, now)
}

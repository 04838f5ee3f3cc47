import { useRef, useState } from "react"

/** A shorter press is a tap, which leaves the recording running until the next tap. */
export const MIN_HOLD_MS = 400

interface HoldOrTapOptions {
  isActive: boolean
  onStart: () => void
  onFinish: () => void
}

/** Press handlers for a control that works both by hold-and-release and by two taps. */
export function useHoldOrTap({ isActive, onStart, onFinish }: HoldOrTapOptions) {
  const [holdStartedAt, setHoldStartedAt] = useState<number | null>(null)
  const wasStartedByPressInRef = useRef(false)

  function onPressIn() {
    wasStartedByPressInRef.current = !isActive
    if (isActive) return
    setHoldStartedAt(Date.now())
    onStart()
  }

  function onPressOut() {
    if (holdStartedAt !== null && Date.now() - holdStartedAt >= MIN_HOLD_MS) onFinish()
    setHoldStartedAt(null)
  }

  // A screen reader sends `onPress` alone, without `onPressIn` or `onPressOut`.
  function onPress() {
    if (wasStartedByPressInRef.current) wasStartedByPressInRef.current = false
    else if (isActive) onFinish()
    else onStart()
  }

  return { isHeld: holdStartedAt !== null, pressHandlers: { onPressIn, onPressOut, onPress } }
}

/** The session's elapsed time: a value from the server, plus the time since it arrived. */
export interface SessionClock {
  elapsedMs: number
  /** The `Date.now()` at which `elapsedMs` held. Null while the clock is stopped. */
  runningSince: number | null
}

export function getElapsedMs(clock: SessionClock, now: number): number {
  return clock.elapsedMs + (clock.runningSince === null ? 0 : Math.max(0, now - clock.runningSince))
}

export function stopClock(clock: SessionClock, now: number): SessionClock {
  return { elapsedMs: getElapsedMs(clock, now), runningSince: null }
}

/**
 * Calls `onTick` each time a running clock reaches a multiple of `periodMs`, until the returned
 * function is called.
 */
export function subscribeToTicks(
  clock: SessionClock,
  periodMs: number,
  onTick: () => void,
): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined

  function scheduleTick() {
    const delayMs = periodMs - (getElapsedMs(clock, Date.now()) % periodMs)
    timer = setTimeout(() => {
      scheduleTick()
      onTick()
    }, delayMs)
  }

  if (clock.runningSince !== null) scheduleTick()
  return () => clearTimeout(timer)
}

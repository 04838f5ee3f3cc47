interface WaitControls {
  resolve: () => void
  reject: (error: Error) => void
  restartTimeout: () => void
}

interface WaitOptions {
  /** Resolves the wait early. Callers check `signal.aborted` afterwards. */
  signal?: AbortSignal
  /** Rejects the wait. */
  timeoutMs?: number
}

/**
 * Adapts a subscription to a promise. `subscribe` returns its clean-up function, and must not
 * settle the promise synchronously.
 */
export function waitForEvent(
  subscribe: (controls: WaitControls) => () => void,
  { signal, timeoutMs }: WaitOptions,
): Promise<void> {
  if (signal?.aborted) return Promise.resolve()

  return new Promise((resolvePromise, rejectPromise) => {
    let timer: ReturnType<typeof setTimeout> | undefined

    function cleanUp() {
      clearTimeout(timer)
      signal?.removeEventListener("abort", resolve)
      unsubscribe()
    }
    function resolve() {
      cleanUp()
      resolvePromise()
    }
    function reject(error: Error) {
      cleanUp()
      rejectPromise(error)
    }
    function restartTimeout() {
      clearTimeout(timer)
      if (timeoutMs === undefined) return
      timer = setTimeout(
        () => reject(new Error(`No event within timeoutMs=${timeoutMs}`)),
        timeoutMs,
      )
    }

    const unsubscribe = subscribe({ resolve, reject, restartTimeout })
    signal?.addEventListener("abort", resolve)
    restartTimeout()
  })
}

export function waitForAbort(signal: AbortSignal): Promise<void> {
  return waitForEvent(() => () => undefined, { signal })
}

export function waitForDuration(durationMs: number, signal?: AbortSignal): Promise<void> {
  return waitForEvent(
    ({ resolve }) => {
      const timer = setTimeout(resolve, durationMs)
      return () => clearTimeout(timer)
    },
    { signal },
  )
}

import { useEffect, useState } from "react"

/** True once `key` has kept the same value for `durationMs`. A null `key` never elapses. */
export function useHasElapsed(key: string | null, durationMs: number): boolean {
  const [elapsedKey, setElapsedKey] = useState<string | null>(null)

  useEffect(() => {
    if (key === null) return
    const timer = setTimeout(() => setElapsedKey(key), durationMs)
    return () => {
      clearTimeout(timer)
      setElapsedKey(null)
    }
  }, [key, durationMs])

  return key !== null && key === elapsedKey
}

import { act } from "@testing-library/react-native"

/** React applies updates only when `act` returns, so time passes in steps between which effects run. */
const STEP_MS = 250

export async function advanceTime(durationMs = 0, stepMs = STEP_MS): Promise<void> {
  let remainingMs = durationMs
  do {
    await act(() => jest.advanceTimersByTimeAsync(Math.min(stepMs, remainingMs)))
    remainingMs -= stepMs
  } while (remainingMs > 0)
}

export function advanceMinutes(minuteCount: number): Promise<void> {
  return advanceTime(minuteCount * 60_000, 30_000)
}

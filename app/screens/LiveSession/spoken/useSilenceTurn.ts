import { useEffect } from "react"

import { SILENCE_TURN_MS } from "@/services/sessionSocket/protocol"

import { useLiveSession } from "../LiveSessionContext"

/** Sends a silence when the user lets the client's reply stand, but never twice in a row. */
export function useSilenceTurn(isUserWaiting: boolean): void {
  const { state, turnSender } = useLiveSession()
  const hasClientSpoken = state.turns.at(-1)?.speaker === "client"
  const wasLastTurnSilent = state.turns.findLast(({ speaker }) => speaker === "user")?.text === ""
  const isTimerRunning = isUserWaiting && hasClientSpoken && !wasLastTurnSilent

  useEffect(() => {
    if (!isTimerRunning) return
    const timer = setTimeout(() => turnSender.sendSilence(SILENCE_TURN_MS), SILENCE_TURN_MS)
    return () => clearTimeout(timer)
  }, [isTimerRunning, turnSender])
}

import { randomUUID } from "expo-crypto"

import type { MicrophoneBuffer } from "@/services/audio/types"

import type { EndOfTurnMs } from "./protocol"
import type { SessionConnection } from "./SessionConnection"
import { canSendTurn, createUserTurn, type LiveTurn, type SessionState } from "./sessionState"
import type { SessionStore } from "./SessionStore"

/** A turn that is unanswered for this long is offered for retry. */
export const REPLY_TIMEOUT_MS = 10_000
const TYPING_INTERVAL_MS = 5000

/**
 * Sends the user's side of the conversation, one turn at a time. A turn keeps its id until it is
 * answered, so the server treats every resend as the same turn.
 */
export class TurnSender {
  private replyTimer: ReturnType<typeof setTimeout> | undefined
  private typingSentAt = -Infinity

  constructor(
    private readonly store: SessionStore,
    private readonly connection: SessionConnection,
  ) {
    store.subscribe((state, previousState) => this.handleStateChange(state, previousState))
  }

  sendText(text: string): void {
    if (canSendTurn(this.store.getState())) this.transmitTurn(createUserTurn(randomUUID(), text))
  }

  sendSilence(durationMs: number): void {
    const turn = createUserTurn(randomUUID(), "", durationMs)
    if (canSendTurn(this.store.getState())) this.transmitTurn(turn)
  }

  resendPendingTurn(): void {
    const { pendingTurn } = this.store.getState()
    if (pendingTurn) this.transmitTurn(pendingTurn.turn)
  }

  discardPendingTurn(): void {
    this.store.dispatch({ type: "turn_discarded" })
  }

  /** Tells the server that the user is not idle. Safe to call on every keystroke. */
  reportTyping(): void {
    if (Date.now() - this.typingSentAt < TYPING_INTERVAL_MS) return
    this.typingSentAt = Date.now()
    this.connection.liveSocket?.sendEvent({ type: "user_typing" })
  }

  sendAudio({ data, sampleRate }: MicrophoneBuffer, endOfTurnMs: EndOfTurnMs): void {
    this.connection.liveSocket?.sendAudio(data, sampleRate, endOfTurnMs)
  }

  /** Ends an open-mic turn without waiting for the end-of-turn pause. */
  submitSpeech(): void {
    this.connection.liveSocket?.stopAudio(true)
    this.store.dispatch({ type: "speech_submitted" })
  }

  /** Closes the server's side of the microphone, and discards speech that was not submitted. */
  stopAudio(): void {
    if (this.store.getState().userSpeech?.isSubmitted) return
    this.connection.liveSocket?.stopAudio(false)
    this.store.dispatch({ type: "speech_cancelled" })
  }

  private transmitTurn(turn: LiveTurn): void {
    this.store.dispatch({ type: "turn_sent", turn })
    this.connection.liveSocket?.sendEvent(
      turn.silenceMs === null
        ? { type: "user_turn", turnId: turn.id, text: turn.text }
        : { type: "user_silence", turnId: turn.id, durationMs: turn.silenceMs },
    )
  }

  private handleStateChange({ status, pendingTurn }: SessionState, previousState: SessionState) {
    if (status === previousState.status && pendingTurn === previousState.pendingTurn) return
    clearTimeout(this.replyTimer)
    if (status !== "live" || !pendingTurn || pendingTurn.status === "rejected") return

    if (previousState.status !== "live") {
      this.resendPendingTurn()
    } else if (pendingTurn.status === "sent") {
      const markOverdue = () => this.store.dispatch({ type: "turn_timed_out" })
      this.replyTimer = setTimeout(markOverdue, REPLY_TIMEOUT_MS)
    }
  }
}

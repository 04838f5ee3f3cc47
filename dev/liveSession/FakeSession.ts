import type { PracticeSession, Schemas, Turn } from "@/services/api/types"
import {
  type AppEvent,
  type ClientTurnEvent,
  type EndedEvent,
  MINUTE_MS,
  type ServerEvent,
} from "@/services/sessionSocket/protocol"
import { getElapsedMs, type SessionClock, stopClock } from "@/services/sessionSocket/sessionClock"

import { buildClientTurn, buildSnapshot, type SessionScript } from "./sessionScript"

type UserTurn = Pick<Turn, "id" | "text" | "silenceMs">

/** One scripted session. Like the real server, it charges a minute when a frame arrives inside it. */
export class FakeSession {
  private readonly snapshot: PracticeSession
  private readonly repliesByTurnId = new Map<string, ClientTurnEvent>()
  private clock: SessionClock = { elapsedMs: 0, runningSince: null }
  private end: EndedEvent | null = null

  constructor(
    request: Schemas["StartEvent"],
    private readonly script: SessionScript,
    private readonly emitEvent: (event: ServerEvent) => void,
  ) {
    this.snapshot = buildSnapshot(request)
  }

  handleEvent(event: AppEvent): void {
    if (this.end) return this.emitEvent(this.end)
    switch (event.type) {
      case "start":
        return this.startSession()
      case "resume":
        return this.resumeSession()
      case "user_turn":
        return this.answerTurn({ id: event.turnId, text: event.text, silenceMs: null })
      case "user_silence":
        return this.answerTurn({ id: event.turnId, text: "", silenceMs: event.durationMs })
      case "heartbeat":
        this.emitEvent(event)
        return this.chargeDueMinute()
      case "end":
        return this.endSession("user")
    }
  }

  pauseClock(): void {
    this.clock = stopClock(this.clock, Date.now())
  }

  answerTurn(turn: UserTurn): void {
    const storedReply = this.repliesByTurnId.get(turn.id)
    if (storedReply) return this.emitEvent(storedReply)

    if (this.snapshot.state === "setup") this.startClock()
    this.storeTurn({ ...turn, speaker: "user", nonverbalCue: null, pauseMs: 0 })
    const { replies } = this.script
    const reply = replies[this.repliesByTurnId.size % replies.length] ?? {}
    this.repliesByTurnId.set(turn.id, this.emitReply({ ...reply, replyToTurnId: turn.id }))
  }

  private startSession(): void {
    this.resumeSession()
    if (this.snapshot.mode !== "text") this.startClock()
    if (this.script.openingReply) this.emitReply(this.script.openingReply)
  }

  private resumeSession(): void {
    const { snapshot, clock } = this
    if (snapshot.state === "live") this.clock = { ...clock, runningSince: Date.now() }
    this.emitEvent({
      type: "session_started",
      session: { ...snapshot, elapsedMs: clock.elapsedMs },
      listeningVideoUrl: snapshot.mode === "video" ? "/listening-neutral.mp4" : null,
    })
  }

  private startClock(): void {
    this.snapshot.state = "live"
    this.clock = { elapsedMs: 0, runningSince: Date.now() }
    this.chargeDueMinute()
  }

  private chargeDueMinute(): void {
    const { snapshot } = this
    const elapsedMs = getElapsedMs(this.clock, Date.now())
    if (snapshot.state !== "live" || elapsedMs < snapshot.minutesBilled * MINUTE_MS) return

    const minuteCost = snapshot.mode === "video" ? 3 : 1
    const creditsCharged = snapshot.creditsCharged + minuteCost
    const balance = this.script.balance - creditsCharged
    if (snapshot.minutesBilled === snapshot.capMinutes) return this.endSession("cap")
    if (balance < 0) return this.endSession("credits")

    snapshot.minutesBilled += 1
    snapshot.creditsCharged = creditsCharged
    this.emitEvent({ type: "minute_charged", balance, creditsCharged, elapsedMs })
    const isAtCap = snapshot.minutesBilled === snapshot.capMinutes
    if (isAtCap || balance < minuteCost) {
      this.emitEvent({ type: "warning", reason: isAtCap ? "cap" : "credits", remainingSeconds: 60 })
    }
  }

  private endSession(reason: EndedEvent["reason"]): void {
    this.end = { type: "ended", reason, detail: null, isDiscarded: this.snapshot.state === "setup" }
    this.emitEvent(this.end)
  }

  private emitReply(overrides: Partial<ClientTurnEvent>): ClientTurnEvent {
    const reply = buildClientTurn(this.snapshot.mode, this.snapshot.turns.length, overrides)
    const { turnId: id, text, nonverbalCue, pauseMs } = reply
    this.storeTurn({ id, speaker: "client", text, silenceMs: null, nonverbalCue, pauseMs })
    this.emitEvent(reply)
    return reply
  }

  private storeTurn(turn: Omit<Turn, "index" | "startedAtMs" | "emotion">): void {
    const { turns } = this.snapshot
    const startedAtMs = getElapsedMs(this.clock, Date.now())
    turns.push({ ...turn, index: turns.length, startedAtMs, emotion: null })
  }
}

import {
  type AppEvent,
  MINUTE_MS,
  RESUME_WINDOW_MS,
  type ServerEvent,
  type SessionRequest,
} from "./protocol"
import { subscribeToTicks } from "./sessionClock"
import { type DropCause, SessionSocket } from "./SessionSocket"
import { isSessionOver, type PauseReason, type SessionStatus } from "./sessionState"
import type { SessionStore } from "./SessionStore"
import type { SocketHandlers, SocketTransport } from "./socketTransport"

export const RECONNECT_DELAY_MS = 1000

export interface ConnectionOptions {
  request: SessionRequest
  openTransport: (handlers: SocketHandlers) => SocketTransport
}

/** A session's life cycle across sockets: start, pause, reconnect, resume and end. */
export class SessionConnection {
  private socket: SessionSocket | null = null
  private reconnectTimer: ReturnType<typeof setTimeout> | undefined
  private resumeWindowTimer: ReturnType<typeof setTimeout> | undefined
  private stopMinuteHeartbeats: (() => void) | undefined

  constructor(
    private readonly store: SessionStore,
    private readonly options: ConnectionOptions,
  ) {
    store.subscribe(({ clock }, previousState) => {
      if (clock === previousState.clock) return
      // The server charges a minute only once a frame arrives inside it.
      this.stopMinuteHeartbeats?.()
      this.stopMinuteHeartbeats = subscribeToTicks(clock, MINUTE_MS, () => this.sendHeartbeat())
    })
  }

  get sessionId(): string {
    return this.options.request.sessionId
  }

  /** Null unless the server is accepting turns and audio. */
  get liveSocket(): SessionSocket | null {
    return this.status === "live" ? this.socket : null
  }

  startSession({ endExistingSession = false } = {}): void {
    this.store.dispatch({ type: "start_requested" })
    this.openSocket({ type: "start", ...this.options.request, endExistingSession })
  }

  /** Drops the connection on purpose, which stops the clock and billing. */
  pauseSession(reason: PauseReason): void {
    if (!["connecting", "live", "reconnecting"].includes(this.status)) return
    // The server stops the clock at the last frame that it received.
    this.sendHeartbeat()
    this.closeSocket()
    this.store.dispatch({ type: "pause_requested", reason })
    // The server keeps a session that was never charged for longer than the resume window.
    if (this.store.getState().creditsCharged > 0) this.startResumeWindow()
  }

  resumeSession(): void {
    if (this.status !== "paused") return
    if (this.store.getState().capMinutes === null) return this.startSession()
    this.scheduleReconnect(0)
  }

  endSession(): void {
    if (isSessionOver(this.store.getState())) return
    const { liveSocket } = this
    this.store.dispatch({ type: "end_requested" })
    if (liveSocket) liveSocket.sendEvent({ type: "end" })
    else if (!this.socket) this.openResumingSocket()
  }

  close(): void {
    this.closeSocket()
    this.cancelResumeWindow()
    this.stopMinuteHeartbeats?.()
  }

  private get status(): SessionStatus {
    return this.store.getState().status
  }

  private handleEvent(event: ServerEvent): void {
    const hasSessionStarted = this.status !== "connecting"
    this.store.dispatch(event)

    if (event.type === "session_started") {
      this.cancelResumeWindow()
      if (this.status === "ending") this.socket?.sendEvent({ type: "end" })
    } else if (event.type === "ended") {
      this.close()
    } else if (event.type === "error" && !hasSessionStarted) {
      this.failStart(event.code)
    } else if (event.type === "error" && event.code === "session_not_found") {
      this.endLocally()
    }
  }

  private handleDrop(cause: DropCause): void {
    this.socket = null
    if (this.status === "connecting") this.failStart(cause)
    else if (this.status === "ending") this.endLocally()
    else this.scheduleReconnect(RECONNECT_DELAY_MS)
  }

  private failStart(code: string): void {
    this.closeSocket()
    this.store.dispatch({ type: "start_failed", code })
  }

  private scheduleReconnect(delayMs: number): void {
    this.store.dispatch({ type: "connection_dropped" })
    this.startResumeWindow()
    this.reconnectTimer = setTimeout(() => this.openResumingSocket(), delayMs)
  }

  /** Mirrors how the server ends a session that it cannot reach. */
  private endLocally(): void {
    this.close()
    const isDiscarded = this.store.getState().creditsCharged === 0
    this.store.dispatch({ type: "ended", reason: "error", detail: "connection_lost", isDiscarded })
  }

  private startResumeWindow(): void {
    this.resumeWindowTimer ??= setTimeout(() => this.endLocally(), RESUME_WINDOW_MS)
  }

  private cancelResumeWindow(): void {
    clearTimeout(this.resumeWindowTimer)
    this.resumeWindowTimer = undefined
  }

  private sendHeartbeat(): void {
    this.liveSocket?.sendEvent({ type: "heartbeat" })
  }

  private openResumingSocket(): void {
    this.openSocket({ type: "resume", sessionId: this.sessionId })
  }

  private openSocket(openingEvent: AppEvent): void {
    this.closeSocket()
    this.socket = new SessionSocket({
      openTransport: this.options.openTransport,
      openingEvent,
      onEvent: (event) => this.handleEvent(event),
      onDrop: (cause) => this.handleDrop(cause),
    })
  }

  private closeSocket(): void {
    clearTimeout(this.reconnectTimer)
    this.socket?.close()
    this.socket = null
  }
}

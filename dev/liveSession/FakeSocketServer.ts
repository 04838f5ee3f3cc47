import type { AppEvent, ServerEvent } from "@/services/sessionSocket/protocol"
import type { OpenSocket, SocketHandlers } from "@/services/sessionSocket/socketTransport"

import { FakeSession } from "./FakeSession"
import { defaultScript, type SessionScript } from "./sessionScript"

/**
 * An in-process stand-in for `/sessions/live`, which replays scripted turns and minute ticks.
 * It reads `Date.now()`, so it follows fake timers.
 */
export class FakeSocketServer {
  readonly receivedEvents: AppEvent[] = []
  readonly connections: { url: string; token: string }[] = []
  audioFrameCount = 0
  /** While false, every new connection fails. */
  isReachable = true
  /** The event types that are lost on their way to the app. */
  lostEventTypes: ServerEvent["type"][] = []

  private readonly script: SessionScript
  private session: FakeSession | null = null
  private handlers: SocketHandlers | null = null
  private transcriptCount = 0

  constructor(script: Partial<SessionScript> = {}) {
    this.script = { ...defaultScript, ...script }
  }

  get isConnected(): boolean {
    return this.handlers !== null
  }

  openSocket: OpenSocket = (url, token, handlers) => {
    this.connections.push({ url, token })
    this.handlers = handlers
    this.callHandlers(() => (this.isReachable ? handlers.onOpen() : this.dropConnection()))
    return {
      send: (frame) => this.handlers === handlers && this.receiveFrame(frame),
      close: () => this.handlers === handlers && this.disconnect(),
    }
  }

  getReceivedEvents<Type extends AppEvent["type"]>(type: Type) {
    return this.receivedEvents.filter(
      (event): event is Extract<AppEvent, { type: Type }> => event.type === type,
    )
  }

  emitEvent = (event: ServerEvent): void => {
    if (this.lostEventTypes.includes(event.type)) return
    const frame = JSON.stringify(event)
    this.callHandlers((handlers) => handlers.onMessage(frame))
  }

  /** Completes an open-mic turn, as if `text` had been transcribed from the stream. */
  emitTranscript(text: string): void {
    const turnId = `transcript-${this.transcriptCount++}`
    this.emitEvent({ type: "user_transcript", turnId, text })
    this.session?.answerTurn({ id: turnId, text, silenceMs: null })
  }

  dropConnection(): void {
    const { handlers } = this
    this.disconnect()
    handlers?.onClose()
  }

  private disconnect(): void {
    this.handlers = null
    this.session?.pauseClock()
  }

  private receiveFrame(frame: string | ArrayBuffer): void {
    if (typeof frame !== "string") {
      this.audioFrameCount += 1
      return
    }
    const event = JSON.parse(frame) as AppEvent
    this.receivedEvents.push(event)
    if (event.type === "start") {
      const code = !event.endExistingSession && this.script.startErrorCode
      if (code) return this.emitEvent({ type: "error", code, message: code, turnId: null })
      this.session = new FakeSession(event, this.script, this.emitEvent)
    }
    this.session?.handleEvent(event)
  }

  /** Calls back asynchronously, as a socket does, unless the connection closes first. */
  private callHandlers(callback: (handlers: SocketHandlers) => void): void {
    const { handlers } = this
    void Promise.resolve().then(() => handlers && handlers === this.handlers && callback(handlers))
  }
}

import {
  type AppEvent,
  type EndOfTurnMs,
  FRAME_TIMEOUT_MS,
  HEARTBEAT_INTERVAL_MS,
  type ServerEvent,
} from "./protocol"
import type { SocketHandlers, SocketTransport } from "./socketTransport"

/** The values are also error codes, which the screen has wording for. */
export type DropCause = "network" | "timeout"

interface SessionSocketOptions {
  openTransport: (handlers: SocketHandlers) => SocketTransport
  /** Sent as soon as the connection opens. */
  openingEvent: AppEvent
  onEvent: (event: ServerEvent) => void
  onDrop: (cause: DropCause) => void
}

/** One connection: it encodes events, sends heartbeats and detects a drop. It never reconnects. */
export class SessionSocket {
  private readonly transport: SocketTransport
  private heartbeatInterval: ReturnType<typeof setInterval> | undefined
  private frameTimer: ReturnType<typeof setTimeout> | undefined
  /** The parameters of the last `audio_start`. Null while the server ignores audio. */
  private audioFormat: { sampleRate: number; endOfTurnMs: EndOfTurnMs } | null = null

  constructor(private readonly options: SessionSocketOptions) {
    this.transport = options.openTransport({
      onOpen: () => this.handleOpen(),
      onMessage: (frame) => this.handleFrame(frame),
      onClose: () => this.handleDrop("network"),
    })
    this.restartFrameTimer()
  }

  sendEvent(event: AppEvent): void {
    this.transport.send(JSON.stringify(event))
  }

  /** Sends `audio_start` first when the server does not have these parameters yet. */
  sendAudio(data: ArrayBuffer, sampleRate: number, endOfTurnMs: EndOfTurnMs): void {
    const format = this.audioFormat
    if (format?.sampleRate !== sampleRate || format.endOfTurnMs !== endOfTurnMs) {
      this.audioFormat = { sampleRate, endOfTurnMs }
      this.sendEvent({ type: "audio_start", sampleRate, endOfTurnMs })
    }
    this.transport.send(data)
  }

  /** With `submit`, the speech so far becomes a turn. Without, the server discards it. */
  stopAudio(submit: boolean): void {
    if (this.audioFormat) this.sendEvent({ type: "audio_stop", submit })
    this.audioFormat = null
  }

  close(): void {
    clearInterval(this.heartbeatInterval)
    clearTimeout(this.frameTimer)
    this.transport.close()
  }

  private handleOpen(): void {
    this.sendEvent(this.options.openingEvent)
    const sendHeartbeat = () => this.sendEvent({ type: "heartbeat" })
    this.heartbeatInterval = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS)
  }

  private handleFrame(frame: string): void {
    this.restartFrameTimer()
    const event = JSON.parse(frame) as ServerEvent
    // Speech that crossed with `audio_stop` is discarded by the server without a further event.
    if (event.type === "user_speaking" && !this.audioFormat) return
    if (event.type === "client_turn") this.audioFormat = null
    this.options.onEvent(event)
  }

  private handleDrop(cause: DropCause): void {
    this.close()
    this.options.onDrop(cause)
  }

  private restartFrameTimer(): void {
    clearTimeout(this.frameTimer)
    this.frameTimer = setTimeout(() => this.handleDrop("timeout"), FRAME_TIMEOUT_MS)
  }
}

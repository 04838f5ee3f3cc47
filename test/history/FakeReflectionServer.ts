import type { Reflection } from "@/services/reflections/replayEdit"

import { buildPage } from "../builders"
import { fakeApi } from "../fakeApi"

export const REFLECTION_URL_PATTERN = /^\/sessions\/(.+)\/reflection$/

type Reply = [status: number, body?: unknown]

const CONFLICT_REPLY: Reply = [409, { code: "reflection_conflict" }]

/** Answers `fakeApi`'s reflection routes from memory, with the real server's version checks. */
export class FakeReflectionServer {
  /** The bodies that the app wrote, oldest first. Null is a deletion. */
  readonly writes: (string | null)[] = []
  /** Runs after a write is applied. A test replaces it to delay or lose the reply. */
  deliverReply = async (reply: Reply): Promise<Reply> => reply

  private readonly reflections = new Map<string, Reflection>()
  private readonly deletedSessionIds = new Set<string>()
  private lastVersion = 0

  constructor() {
    this.registerRoutes()
  }

  registerRoutes(): void {
    fakeApi.onGet("/reflections").reply(() => [200, buildPage([...this.reflections.values()])])
    fakeApi
      .onGet(REFLECTION_URL_PATTERN)
      .reply(({ url }) =>
        this.handleRequest(url, (sessionId) => [200, this.reflections.get(sessionId) ?? null]),
      )
    fakeApi.onPut(REFLECTION_URL_PATTERN).reply(({ url, data }) => {
      const { body, baseVersion } = JSON.parse(data)
      return this.handleRequest(url, (sessionId) => this.handleWrite(sessionId, body, baseVersion))
    })
    fakeApi
      .onDelete(REFLECTION_URL_PATTERN)
      .reply(({ url, params }) =>
        this.handleRequest(url, (sessionId) =>
          this.handleWrite(sessionId, null, params.baseVersion),
        ),
      )
  }

  getBody(sessionId = "session-1"): string | undefined {
    return this.reflections.get(sessionId)?.body
  }

  /** Writes as another device would. */
  setBody(body: string | null, sessionId = "session-1"): void {
    if (body === null) return void this.reflections.delete(sessionId)
    const time = "2027-01-10T12:05:00Z"
    this.lastVersion += 1
    this.reflections.set(sessionId, {
      id: `reflection-${sessionId}`,
      sessionId,
      body,
      version: this.lastVersion,
      createdAt: time,
      updatedAt: time,
    })
  }

  deleteSession(sessionId = "session-1"): void {
    this.reflections.delete(sessionId)
    this.deletedSessionIds.add(sessionId)
  }

  private async handleRequest(
    url: string | undefined,
    buildReply: (sessionId: string) => Reply | Promise<Reply>,
  ): Promise<Reply> {
    const sessionId = url?.match(REFLECTION_URL_PATTERN)?.[1] ?? ""
    if (this.deletedSessionIds.has(sessionId)) return [404, { code: "session_not_found" }]
    return buildReply(sessionId)
  }

  private async handleWrite(sessionId: string, body: string | null, baseVersion: number) {
    const reflection = this.reflections.get(sessionId)
    if (reflection && reflection.version !== baseVersion) return CONFLICT_REPLY
    this.setBody(body, sessionId)
    this.writes.push(body)
    return this.deliverReply(body === null ? [204] : [200, this.reflections.get(sessionId)])
  }
}

import { createLiveSession } from "./createLiveSession"
import { FRAME_TIMEOUT_MS, RESUME_WINDOW_MS } from "./protocol"
import { getElapsedMs } from "./sessionClock"
import { RECONNECT_DELAY_MS } from "./SessionConnection"
import { REPLY_TIMEOUT_MS } from "./TurnSender"
import { FakeSocketServer } from "../../../dev/liveSession/FakeSocketServer"

const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs)

beforeEach(() => jest.useFakeTimers())
afterEach(() => jest.clearAllTimers())

async function startSession(mode = "voice", server = new FakeSocketServer()) {
  const session = createLiveSession({
    request: { sessionId: "session-1", clientId: "priya", approach: "cbt", mode },
    openTransport: (handlers) => server.openSocket("wss://api.sitwith.test", "token", handlers),
  })
  session.connection.startSession()
  await advanceTime()
  const { getState } = session.store
  const getTurnTexts = () => getState().turns.map(({ text }) => text)
  return { ...session, server, getState, getTurnTexts }
}

describe("heartbeats", () => {
  it("are sent every four seconds", async () => {
    const { server } = await startSession()
    await advanceTime(12_000)
    expect(server.getReceivedEvents("heartbeat")).toHaveLength(3)
  })

  it("are sent at a minute boundary that falls between two intervals", async () => {
    const { turnSender, getState } = await startSession("text")
    await advanceTime(1500)
    turnSender.sendText("Hello.")
    await advanceTime(60_000)
    expect(getState().creditsCharged).toBe(2)
  })

  it("stop when the session ends", async () => {
    const { connection } = await startSession()
    connection.endSession()
    await advanceTime()
    expect(jest.getTimerCount()).toBe(0)
  })
})

describe("starting", () => {
  it("fails when the server sends nothing for 10 seconds", async () => {
    const server = new FakeSocketServer()
    server.lostEventTypes = ["session_started", "heartbeat"]
    const { getState } = await startSession("text", server)
    await advanceTime(FRAME_TIMEOUT_MS)
    expect(getState()).toMatchObject({ status: "start_failed", errorCode: "timeout" })
  })

  it("is repeated when the app was left before the server answered", async () => {
    const server = new FakeSocketServer()
    server.lostEventTypes = ["session_started"]
    const { connection } = await startSession("text", server)
    connection.pauseSession("background")
    connection.resumeSession()
    await advanceTime()
    expect(server.receivedEvents.map(({ type }) => type)).toEqual(["start", "start"])
  })
})

describe("a drop", () => {
  it("is detected after 10 seconds without a frame", async () => {
    const { server, getState } = await startSession()
    server.lostEventTypes = ["heartbeat"]
    await advanceTime(FRAME_TIMEOUT_MS)
    expect(getState().status).toBe("reconnecting")
  })

  it("stops the clock", async () => {
    const { server, getState } = await startSession()
    await advanceTime(5000)
    server.isReachable = false
    server.dropConnection()
    await advanceTime(20_000)
    expect(getElapsedMs(getState().clock, Date.now())).toBe(5000)
  })

  it("is resumed when the server returns within 30 seconds", async () => {
    const { server, getState } = await startSession()
    server.isReachable = false
    server.dropConnection()
    await advanceTime(28_000)
    server.isReachable = true
    await advanceTime(RESUME_WINDOW_MS)
    expect(getState()).toMatchObject({ status: "live", creditsCharged: 1 })
  })

  it("ends the session after 30 seconds", async () => {
    const { server, getState } = await startSession()
    server.isReachable = false
    server.dropConnection()
    await advanceTime(RESUME_WINDOW_MS)
    expect(getState().end).toMatchObject({ reason: "error", detail: "connection_lost" })
  })

  it("does not keep End from reaching the server", async () => {
    const { server, connection, getState } = await startSession()
    server.dropConnection()
    connection.endSession()
    await advanceTime()
    expect(getState().end).toMatchObject({ reason: "user" })
  })

  it("lets the user end at once while the server is unreachable", async () => {
    const { server, connection, getState } = await startSession()
    server.isReachable = false
    server.dropConnection()
    connection.endSession()
    await advanceTime()
    expect(getState().status).toBe("ended")
  })
})

describe("a pause", () => {
  it("sends a last frame, so that the server stops the clock at the same time", async () => {
    const { server, connection } = await startSession()
    await advanceTime(3000)
    connection.pauseSession("background")
    expect(server.receivedEvents.at(-1)).toEqual({ type: "heartbeat" })
  })

  it("ends a charged session after 30 seconds", async () => {
    const { connection, getState } = await startSession()
    connection.pauseSession("background")
    await advanceTime(RESUME_WINDOW_MS)
    expect(getState().status).toBe("ended")
  })

  it("outlasts 30 seconds before the first text turn", async () => {
    const { connection, getState } = await startSession("text")
    connection.pauseSession("background")
    await advanceTime(2 * RESUME_WINDOW_MS)
    connection.resumeSession()
    await advanceTime()
    expect(getState().status).toBe("live")
  })
})

describe("a turn", () => {
  it("is not sent while another awaits its reply", async () => {
    const { server, turnSender } = await startSession()
    turnSender.sendText("First.")
    turnSender.sendText("Second.")
    expect(server.getReceivedEvents("user_turn")).toMatchObject([{ text: "First." }])
  })

  it("becomes overdue after 10 seconds without a reply", async () => {
    const { server, turnSender, getState } = await startSession()
    server.lostEventTypes = ["client_turn"]
    turnSender.sendText("Hello.")
    await advanceTime(REPLY_TIMEOUT_MS)
    expect(getState().pendingTurn.status).toBe("overdue")
  })

  it("appears once when both it and its resend are answered", async () => {
    const { turnSender, getTurnTexts } = await startSession()
    turnSender.sendText("Hello.")
    turnSender.resendPendingTurn()
    await advanceTime()
    expect(getTurnTexts()).toEqual(["Hello.", "It’s work, really."])
  })

  it("gets its stored reply, with clips, when the first one was lost in a drop", async () => {
    const { server, turnSender, getState, getTurnTexts } = await startSession()
    turnSender.sendText("Hello.")
    server.dropConnection()
    await advanceTime(RECONNECT_DELAY_MS)
    expect(getTurnTexts()).toEqual(["Hello.", "It’s work, really."])
    expect(getState().latestReply.clips).toHaveLength(1)
  })
})

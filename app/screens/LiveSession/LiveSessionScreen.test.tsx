import { screen } from "@testing-library/react-native"

import { fakeApi } from "@test/fakeApi"
import {
  pressControl,
  renderLiveSession,
  runAndFlush,
  sendText,
  setAppState,
  typeDraft,
} from "@test/liveSession/renderLiveSession"
import { advanceMinutes, advanceTime } from "@test/liveSession/timers"

import { REVIEW_DELAY_MS } from "./frame/SessionEndPanel"
import { SHEET_DISMISSAL_MS } from "./frame/useSessionSheet"

const REPORT_ROUTE = /\/turns\/client-turn-1\/report$/

async function renderBegunSession(options = {}) {
  const view = await renderLiveSession("text", options)
  await sendText("Hello.")
  return view
}

describe("time and credits", () => {
  it("shows the elapsed time", async () => {
    await renderBegunSession()
    await advanceTime(5000)
    expect(screen.getByRole("timer")).toHaveTextContent("00:05")
  })

  it("acceptance 3: shows three credits used in the third minute", async () => {
    await renderBegunSession()
    await advanceMinutes(2.5)
    expect(screen.getByText("3 credits used")).toBeOnTheScreen()
  })

  it("warns one minute before the cap", async () => {
    await renderBegunSession({ plannedMinutes: 2 })
    await advanceMinutes(1)
    expect(screen.getByText("1 minute left. Start to close.")).toBeOnTheScreen()
  })

  it("says why the session ended at the cap", async () => {
    await renderBegunSession({ plannedMinutes: 1 })
    await advanceMinutes(1)
    expect(screen.getByText("That’s time")).toBeOnTheScreen()
  })

  it("opens Review shortly after the cap", async () => {
    const { getCurrentRoute } = await renderBegunSession({ plannedMinutes: 1 })
    await advanceMinutes(1)
    await advanceTime(REVIEW_DELAY_MS)
    expect(getCurrentRoute()?.name).toBe("Review")
  })

  it("keeps the screen awake until the session ends", async () => {
    const { wakeLock } = await renderBegunSession({ plannedMinutes: 1 })
    expect(wakeLock.isHeld).toBe(true)
    await advanceMinutes(1)
    expect(wakeLock.isHeld).toBe(false)
  })
})

describe("ending", () => {
  it("opens Review of the session once End is confirmed", async () => {
    const { server, getCurrentRoute } = await renderBegunSession()
    await pressControl("End session")
    await pressControl("End and review")
    const [{ sessionId }] = server.getReceivedEvents("start")
    expect(getCurrentRoute()).toMatchObject({ name: "Review", params: { sessionId } })
  })

  it("continues when End is cancelled", async () => {
    const { server } = await renderBegunSession()
    await pressControl("End session")
    await pressControl("Keep going")
    expect(server.getReceivedEvents("end")).toEqual([])
  })

  it("says before ending that one turn is too short for feedback", async () => {
    await renderBegunSession()
    await pressControl("End session")
    expect(screen.getByText(/Feedback needs at least two turns/)).toBeOnTheScreen()
  })

  it("asks for confirmation on Android's back button", async () => {
    const { navigation } = await renderBegunSession()
    await runAndFlush(() => navigation.goBack())
    expect(screen.getByText("End this session?")).toBeOnTheScreen()
  })

  it("goes straight back from a text session without turns", async () => {
    const { getCurrentRoute } = await renderLiveSession("text")
    await pressControl("End session")
    expect(getCurrentRoute()?.name).toBe("SessionSetup")
  })

  it("asks before leaving a first turn that is typed but not sent", async () => {
    await renderLiveSession("text")
    typeDraft("Hello")
    await pressControl("End session")
    expect(screen.getByText(/hasn’t been sent/)).toBeOnTheScreen()
  })

  it.each([
    ["user", "idle_timeout", /no activity for five minutes/],
    ["user", null, /ended from another device/],
    ["error", "server_error", /fault on our side/],
  ] as const)("explains an end with reason=%s detail=%s", async (reason, detail, message) => {
    const { emitEvent } = await renderBegunSession()
    await emitEvent({ type: "ended", reason, detail, isDiscarded: false })
    expect(screen.getByText(message)).toBeOnTheScreen()
  })
})

describe("connection", () => {
  it("says that billing has stopped while reconnecting", async () => {
    const { server } = await renderBegunSession()
    await runAndFlush(() => server.dropConnection())
    expect(screen.getByText(/Reconnecting.*aren’t being charged/)).toBeOnTheScreen()
  })

  it("says that the connection was lost after 30 seconds", async () => {
    const { server } = await renderBegunSession()
    server.isReachable = false
    await runAndFlush(() => server.dropConnection())
    await advanceMinutes(0.5)
    expect(screen.getByText("Connection lost")).toBeOnTheScreen()
  })

  it("does not count time spent outside the app", async () => {
    await renderBegunSession()
    await setAppState("background")
    await advanceTime(10_000)
    await setAppState("active")
    await advanceTime(2000)
    expect(screen.getByRole("timer")).toHaveTextContent("00:02")
  })
})

describe("safety", () => {
  it("shows helplines on a support notice", async () => {
    const { emitEvent } = await renderBegunSession()
    await emitEvent({ type: "support_notice" })
    expect(screen.getByText(/Samaritans/)).toBeOnTheScreen()
  })

  it("keeps helplines on screen when the session reaches its cap", async () => {
    const { emitEvent } = await renderBegunSession({ plannedMinutes: 1 })
    await emitEvent({ type: "support_notice" })
    await advanceMinutes(2)
    expect(screen.getByText(/Samaritans/)).toBeOnTheScreen()
  })

  it("shows helplines only after an open sheet has finished closing", async () => {
    const { emitEvent } = await renderBegunSession()
    await pressControl("Report this reply")
    await emitEvent({ type: "support_notice" })
    await pressControl("Close")
    expect(screen.queryByText(/Samaritans/)).toBeNull()
    await advanceTime(SHEET_DISMISSAL_MS)
    expect(screen.getByText(/Samaritans/)).toBeOnTheScreen()
  })

  it("shows helplines that arrive during the End confirmation before it opens Review", async () => {
    const { emitEvent, getCurrentRoute } = await renderBegunSession()
    await pressControl("End session")
    await emitEvent({ type: "support_notice" })
    await pressControl("End and review")
    await advanceTime(SHEET_DISMISSAL_MS)
    expect(screen.getByText(/Samaritans/)).toBeOnTheScreen()
    await pressControl("Close")
    expect(getCurrentRoute()?.name).toBe("Review")
  })

  it("reports a reply with the chosen reason", async () => {
    fakeApi.onPut(REPORT_ROUTE, { reason: "offensive" }).reply(204)
    await renderBegunSession()
    await pressControl("Report this reply")
    await pressControl("Offensive", "radio")
    await pressControl("Send report")
    expect(screen.getByText(/Your report has been sent/)).toBeOnTheScreen()
  })

  it("says when a report could not be sent", async () => {
    fakeApi.onPut(REPORT_ROUTE).networkError()
    await renderBegunSession()
    await pressControl("Report this reply")
    await pressControl("Offensive", "radio")
    await pressControl("Send report")
    expect(screen.getByText(/can’t reach Sitwith/)).toBeOnTheScreen()
  })
})

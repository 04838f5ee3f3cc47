import { screen } from "@testing-library/react-native"
import { setStringAsync } from "expo-clipboard"
import { AccessibilityInfo } from "react-native"

import {
  pressControl,
  renderLiveSession,
  runAndFlush,
  sendText,
  typeDraft,
} from "@test/liveSession/renderLiveSession"
import { advanceMinutes, advanceTime } from "@test/liveSession/timers"

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn().mockResolvedValue(true) }))

const FIRST_REPLY = "It’s work, really."
const PAUSED_REPLY = { text: "I miss him.", pauseMs: 6000 }
const IDLE_NOTICE = /The clock is still running/

const getSendButton = () => screen.getByRole("button", { name: "Send" })
const getInput = () => screen.getByLabelText("Your reply")

describe("conversation", () => {
  it("says that the client is simulated", async () => {
    await renderLiveSession("text")
    expect(screen.getByText("This is a role-play. Priya is not a real person.")).toBeOnTheScreen()
  })

  it("shows the user's turn and then the reply", async () => {
    await renderLiveSession("text")
    await sendText("  Where shall we start? ")
    const labels = screen
      .getAllByLabelText(/^(You|Priya): /)
      .map(({ props }) => props["aria-label"])
    expect(labels).toEqual(["You: Where shall we start?", `Priya: ${FIRST_REPLY}`])
  })

  it("announces a reply with its cue", async () => {
    await renderLiveSession("text", { replies: [{ text: "Maybe.", nonverbalCue: "Sits back" }] })
    await sendText("Hello.")
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      "Priya: Sits back. Maybe.",
    )
  })

  it("leaves the clock stopped when the client speaks first", async () => {
    await renderLiveSession("text", { openingReply: { text: "I nearly didn’t come." } })
    await advanceTime(3000)
    expect(screen.getByText("I nearly didn’t come.")).toBeOnTheScreen()
    expect(screen.getByRole("timer")).toHaveTextContent("00:00")
  })

  it("sends a silence as a turn", async () => {
    const { server } = await renderLiveSession("text")
    await pressControl("Stay silent")
    expect(server.getReceivedEvents("user_silence")).toHaveLength(1)
    expect(screen.getByText("You stayed silent")).toBeOnTheScreen()
  })
})

describe("a client's pause", () => {
  it("holds the reply back", async () => {
    await renderLiveSession("text", { replies: [PAUSED_REPLY] })
    await sendText("Hello.")
    expect(screen.getByText("Priya is quiet…")).toBeOnTheScreen()
    expect(screen.queryByText(PAUSED_REPLY.text)).toBeNull()
  })

  it("stays in the thread once the reply appears", async () => {
    await renderLiveSession("text", { replies: [PAUSED_REPLY] })
    await sendText("Hello.")
    await advanceTime(PAUSED_REPLY.pauseMs)
    expect(screen.getByText("Priya pauses for 6 seconds")).toBeOnTheScreen()
    expect(screen.getByText(PAUSED_REPLY.text)).toBeOnTheScreen()
  })

  it("ends when the user speaks into it", async () => {
    await renderLiveSession("text", { replies: [PAUSED_REPLY, { text: "Yes." }] })
    await sendText("Hello.")
    await sendText("Are you still there?")
    expect(screen.getByText(PAUSED_REPLY.text)).toBeOnTheScreen()
  })
})

describe("the length limit", () => {
  it("disables Send for blank text", async () => {
    await renderLiveSession("text")
    typeDraft(" \n ")
    expect(getSendButton()).toBeDisabled()
  })

  it("counts an emoji as one character", async () => {
    await renderLiveSession("text")
    typeDraft("🙂".repeat(2000))
    expect(getSendButton()).toBeEnabled()
  })

  it("refuses 2,001 characters and names the limit", async () => {
    await renderLiveSession("text")
    typeDraft("a".repeat(2001))
    expect(getSendButton()).toBeDisabled()
    expect(screen.getByText("A turn can be up to 2,000 characters.")).toBeOnTheScreen()
  })
})

describe("typed text is never lost", () => {
  it("offers Retry for a turn that is unanswered after 10 seconds", async () => {
    const { server } = await renderLiveSession("text")
    server.lostEventTypes = ["client_turn"]
    await sendText("Hello.")
    await advanceTime(10_000)
    server.lostEventTypes = []
    await pressControl("Retry")
    expect(screen.getByText(FIRST_REPLY)).toBeOnTheScreen()
  })

  it("sends a turn taken while reconnecting once the session resumes", async () => {
    const { server } = await renderLiveSession("text")
    await runAndFlush(() => server.dropConnection())
    await sendText("Hello.")
    await advanceTime(1000)
    expect(screen.getByText(FIRST_REPLY)).toBeOnTheScreen()
  })

  it("returns a refused turn to the input", async () => {
    const { server, emitEvent } = await renderLiveSession("text")
    server.lostEventTypes = ["client_turn"]
    await sendText("Hello.")
    await emitEvent({ type: "error", code: "turn_limit_reached", message: "" })
    await pressControl("Edit")
    expect(getInput()).toHaveDisplayValue("Hello.")
  })

  it("waits at the cap so that a draft can be copied", async () => {
    await renderLiveSession("text", { plannedMinutes: 1 })
    await sendText("Hello.")
    typeDraft("Before we finish")
    await advanceMinutes(2)
    await pressControl("Copy")
    expect(setStringAsync).toHaveBeenCalledWith("Before we finish")
  })
})

describe("idle time", () => {
  it("says after two minutes that the clock is running", async () => {
    await renderLiveSession("text")
    await sendText("Hello.")
    await advanceMinutes(2)
    expect(screen.getByText(IDLE_NOTICE)).toBeOnTheScreen()
  })

  it("counts typing as activity", async () => {
    await renderLiveSession("text")
    await sendText("Hello.")
    await advanceMinutes(1)
    typeDraft("It sounds")
    await advanceMinutes(1.5)
    expect(screen.queryByText(IDLE_NOTICE)).toBeNull()
  })

  it("reports a burst of typing to the server once", async () => {
    const { server } = await renderLiveSession("text")
    typeDraft("I")
    typeDraft("It")
    expect(server.getReceivedEvents("user_typing")).toHaveLength(1)
  })
})

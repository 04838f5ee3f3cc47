import { screen } from "@testing-library/react-native"
import { AccessibilityInfo } from "react-native"

import { AUDIO_STALL_TIMEOUT_MS } from "@/services/audio/AudioReplyOutput"
import { buildUser } from "@test/builders"
import { fakeApi, getRequestBodies } from "@test/fakeApi"
import { CLIP_DURATION_MS, fakeDevice } from "@test/liveSession/fakeDevice"
import { interruptPlayback } from "@test/liveSession/fakeExpoAudio"
import {
  holdToTalk,
  pressControl,
  renderLiveSession,
  runAndFlush,
  setAppState,
  TRANSCRIPT,
} from "@test/liveSession/renderLiveSession"
import { advanceMinutes, advanceTime } from "@test/liveSession/timers"

jest.mock("expo-audio", () => jest.requireActual("@test/liveSession/fakeExpoAudio"))

const REPLY = { text: "It’s work. I can’t sleep." }
const CAPTIONS_ONLY_NOTICE = /replies are in captions/

async function renderDuringReply(reply = {}) {
  const view = await renderLiveSession("voice", { openingReply: { ...REPLY, ...reply } })
  await advanceTime(500)
  return view
}

describe("states", () => {
  it("says that the client is simulated", async () => {
    await renderLiveSession("voice")
    expect(screen.getByText("Simulated client")).toBeOnTheScreen()
  })

  it("shows the client listening while the user records", async () => {
    await renderLiveSession("voice")
    await pressControl("Hold to talk")
    expect(screen.getByText("Priya is listening")).toBeOnTheScreen()
  })

  it("shows the heard words while the client is thinking", async () => {
    const { server } = await renderLiveSession("voice")
    server.lostEventTypes = ["client_turn"]
    await holdToTalk()
    expect(screen.getByText(`You: ${TRANSCRIPT}`)).toBeOnTheScreen()
    expect(screen.getByText("Priya is thinking")).toBeOnTheScreen()
  })

  it("shows captions while the client is speaking", async () => {
    await renderDuringReply()
    expect(screen.getByText("Priya is speaking")).toBeOnTheScreen()
    expect(screen.getByText(REPLY.text)).toBeOnTheScreen()
  })

  it("disables the talk button while reconnecting", async () => {
    const { server } = await renderLiveSession("voice")
    await runAndFlush(() => server.dropConnection())
    expect(screen.getByRole("button", { name: "Hold to talk" })).toBeDisabled()
  })

  it("acceptance 5: warns at 14:00 and ends at 15:00 with 15 credits used", async () => {
    await renderLiveSession("voice", { plannedMinutes: 15, balance: 120 })
    await advanceMinutes(13.5)
    expect(screen.queryByText(/1 minute left/)).toBeNull()
    await advanceMinutes(0.5)
    expect(screen.getByText(/1 minute left/)).toBeOnTheScreen()
    await advanceMinutes(1)
    expect(screen.getByText("That’s time")).toBeOnTheScreen()
    expect(screen.getByText("15 credits used")).toBeOnTheScreen()
  })
})

describe("playback", () => {
  it("plays a reply's clips in order", async () => {
    await renderDuringReply()
    await advanceTime(2 * CLIP_DURATION_MS)
    expect(fakeDevice.heardFiles).toEqual(["reply-0-0.wav", "reply-0-1.wav"])
  })

  it("waits through the client's pause", async () => {
    await renderDuringReply({ pauseMs: 5000 })
    await advanceTime(4000)
    expect(screen.getByText("Priya is quiet")).toBeOnTheScreen()
    expect(fakeDevice.heardFiles).toEqual([])
  })

  it("lets the last reply finish at the limit", async () => {
    const { emitEvent } = await renderDuringReply()
    await emitEvent({ type: "ended", reason: "cap", detail: null, isDiscarded: false })
    await advanceTime(CLIP_DURATION_MS)
    expect(fakeDevice.playingFiles).toEqual(["reply-0-1.wav"])
    expect(screen.queryByText("That’s time")).toBeNull()
  })

  it("stops the reply when the user ends the session", async () => {
    await renderDuringReply()
    await pressControl("End session")
    await pressControl("End and review")
    expect(fakeDevice.playingFiles).toEqual([])
  })

  it("repeats a reply that a phone call cut short", async () => {
    await renderDuringReply()
    await setAppState("inactive")
    await setAppState("active")
    await advanceTime(500)
    expect(fakeDevice.heardFiles).toEqual(["reply-0-0.wav", "reply-0-0.wav"])
  })

  it("keeps an abandoned clip silent when the system resumes it", async () => {
    await renderDuringReply()
    const endInterruption = interruptPlayback()
    await advanceTime(AUDIO_STALL_TIMEOUT_MS)
    endInterruption()
    expect(fakeDevice.heardFiles).toEqual(["reply-0-0.wav"])
  })

  it("plays replies on a phone that cannot sample its audio output", async () => {
    jest.spyOn(console, "warn").mockImplementationOnce(() => undefined)
    fakeDevice.isSamplingAvailable = false
    await renderDuringReply()
    expect(fakeDevice.heardFiles).toEqual(["reply-0-0.wav"])
  })
})

describe("without speech", () => {
  it("continues with captions when synthesis is unavailable", async () => {
    await renderDuringReply({ speechStatus: "unavailable", clips: [] })
    expect(screen.getByText(CAPTIONS_ONLY_NOTICE)).toBeOnTheScreen()
    expect(screen.getByText(REPLY.text)).toBeOnTheScreen()
  })

  it("continues with captions when a clip fails to load", async () => {
    fakeDevice.failingFiles = /wav/
    await renderDuringReply()
    expect(screen.getByText(CAPTIONS_ONLY_NOTICE)).toBeOnTheScreen()
    expect(screen.getByText(REPLY.text)).toBeOnTheScreen()
  })

  it("saves the voice setting", async () => {
    fakeApi.onPatch("/me").reply(200, buildUser({ spokenRepliesEnabled: false }))
    await renderLiveSession("voice")
    await pressControl("Voice on", "switch")
    expect(getRequestBodies("patch", "/me")).toEqual([{ spokenRepliesEnabled: false }])
  })

  it("says when the voice setting could not be saved", async () => {
    fakeApi.onPatch("/me").networkError()
    await renderLiveSession("voice")
    await pressControl("Voice on", "switch")
    expect(screen.getByText(/couldn’t change the voice setting/)).toBeOnTheScreen()
  })

  it("announces a reply instead of speaking it while the voice is off", async () => {
    fakeApi.onGet("/me").reply(200, buildUser({ spokenRepliesEnabled: false }))
    await renderDuringReply({ text: "I’m tired." })
    expect(fakeDevice.heardFiles).toEqual([])
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Priya: I’m tired.")
  })
})

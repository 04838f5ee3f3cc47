import { screen } from "@testing-library/react-native"

import { BUFFER_TIMEOUT_MS } from "@/services/audio/AudioSession"
import { CLIP_DURATION_MS, fakeDevice } from "@test/liveSession/fakeDevice"
import { HARDWARE_SAMPLE_RATE } from "@test/liveSession/fakeExpoAudio"
import {
  pressControl,
  renderLiveSession,
  runAndFlush,
  setAppState,
} from "@test/liveSession/renderLiveSession"
import { advanceTime } from "@test/liveSession/timers"

jest.mock("expo-audio", () => jest.requireActual("@test/liveSession/fakeExpoAudio"))

async function renderOpenMic() {
  const view = await renderLiveSession("voice")
  await pressControl("Open mic", "switch")
  await advanceTime(500)
  return view
}

async function countAudioFrames(server, durationMs) {
  const initialCount = server.audioFrameCount
  await advanceTime(durationMs)
  return server.audioFrameCount - initialCount
}

it("announces the hardware's sample rate and a two-second pause", async () => {
  const { server } = await renderOpenMic()
  expect(server.getReceivedEvents("audio_start")).toMatchObject([
    { sampleRate: HARDWARE_SAMPLE_RATE, endOfTurnMs: 2000 },
  ])
})

it("sends a changed pause to the server", async () => {
  const { server } = await renderOpenMic()
  await pressControl("4 seconds", "radio")
  await advanceTime(250)
  expect(server.getReceivedEvents("audio_start").at(-1).endOfTurnMs).toBe(4000)
})

it("remembers the pause for the next session", async () => {
  const { unmount } = await renderOpenMic()
  await pressControl("4 seconds", "radio")
  unmount()
  await renderOpenMic()
  expect(screen.getByRole("radio", { name: "4 seconds" })).toBeChecked()
})

it("shows the words heard so far", async () => {
  const { emitEvent } = await renderOpenMic()
  await emitEvent({ type: "user_speaking" })
  await emitEvent({ type: "user_partial_transcript", text: "It sounds as though" })
  expect(screen.getByText("You: It sounds as though")).toBeOnTheScreen()
})

it("makes the reply audible after capture has selected the record-only category", async () => {
  const { server } = await renderOpenMic()
  await runAndFlush(() => server.emitTranscript("Hello."))
  await advanceTime(500)
  expect(fakeDevice.heardFiles).toEqual(["reply-1-0.wav"])
})

it("never sends the client's own voice to the server", async () => {
  const { server } = await renderOpenMic()
  await runAndFlush(() => server.emitTranscript("Hello."))
  expect(await countAudioFrames(server, CLIP_DURATION_MS)).toBe(0)
})

it("opens the microphone again after the reply", async () => {
  const { server } = await renderOpenMic()
  await runAndFlush(() => server.emitTranscript("Hello."))
  await advanceTime(CLIP_DURATION_MS + 1000)
  expect(server.getReceivedEvents("audio_start")).toHaveLength(2)
})

it("stops the client and listens on a tap", async () => {
  const { server } = await renderOpenMic()
  await runAndFlush(() => server.emitTranscript("Hello."))
  await advanceTime(500)
  await pressControl("Tap to interrupt")
  expect(fakeDevice).toMatchObject({ playingFiles: [], isMicrophoneOpen: true })
})

it.each([
  ["Tap when done", "button"],
  ["Open mic", "switch"],
] as const)("submits unfinished speech on %s", async (name, role) => {
  const { server, emitEvent } = await renderOpenMic()
  await emitEvent({ type: "user_speaking" })
  await pressControl(name, role)
  expect(server.getReceivedEvents("audio_stop")).toMatchObject([{ submit: true }])
})

it("listens again when submitted speech held no words", async () => {
  const { emitEvent } = await renderOpenMic()
  await emitEvent({ type: "user_speaking" })
  await pressControl("Tap when done")
  await emitEvent({ type: "user_speech_discarded" })
  expect(fakeDevice.isMicrophoneOpen).toBe(true)
})

it("ignores speech that is reported after open mic was turned off", async () => {
  const { emitEvent } = await renderOpenMic()
  await pressControl("Open mic", "switch")
  await emitEvent({ type: "user_speaking" })
  expect(screen.getByRole("button", { name: "Hold to talk" })).toBeEnabled()
})

it("closes the microphone on mute", async () => {
  await renderOpenMic()
  await pressControl("Tap to mute")
  expect(fakeDevice.isMicrophoneOpen).toBe(false)
})

it("closes the microphone when the user leaves the app", async () => {
  await renderOpenMic()
  await setAppState("background")
  expect(fakeDevice.isMicrophoneOpen).toBe(false)
})

it("opens the server's side again after a reconnection", async () => {
  const { server } = await renderOpenMic()
  await runAndFlush(() => server.dropConnection())
  await advanceTime(2000)
  expect(server.receivedEvents.slice(-2)).toMatchObject([
    { type: "resume" },
    { type: "audio_start" },
  ])
})

it("restarts capture when buffers stop", async () => {
  const { server } = await renderOpenMic()
  fakeDevice.audioCategory = "playback"
  await advanceTime(2 * BUFFER_TIMEOUT_MS)
  expect(await countAudioFrames(server, 500)).toBe(5)
})

it("pauses while a call holds the microphone, and listens again on Resume", async () => {
  const { server } = await renderOpenMic()
  fakeDevice.isMicrophoneAvailable = false
  await advanceTime(2 * BUFFER_TIMEOUT_MS)
  fakeDevice.isMicrophoneAvailable = true
  await pressControl("Resume")
  expect(await countAudioFrames(server, 500)).toBe(5)
})

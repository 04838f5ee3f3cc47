import { fireEvent, screen } from "@testing-library/react-native"

import { fakeApi } from "@test/fakeApi"
import { fakeDevice } from "@test/liveSession/fakeDevice"
import {
  AUDIO_ROUTE,
  holdToTalk,
  pressControl,
  renderLiveSession,
  runAndFlush,
  setAppState,
  TRANSCRIPT,
} from "@test/liveSession/renderLiveSession"
import { advanceMinutes, advanceTime } from "@test/liveSession/timers"

jest.mock("expo-audio", () => jest.requireActual("@test/liveSession/fakeExpoAudio"))

it("sends the transcript of a held recording as a turn", async () => {
  const { server } = await renderLiveSession("voice")
  await holdToTalk()
  expect(server.getReceivedEvents("user_turn")).toMatchObject([{ text: TRANSCRIPT }])
})

it("keeps recording after a brief tap", async () => {
  await renderLiveSession("voice")
  const button = screen.getByRole("button", { name: "Hold to talk" })
  for (const eventName of ["pressIn", "pressOut", "press"]) {
    await runAndFlush(() => fireEvent(button, eventName))
  }
  expect(fakeDevice.isMicrophoneOpen).toBe(true)
})

it("starts and sends on two activations by a screen reader", async () => {
  const { server } = await renderLiveSession("voice")
  await pressControl("Hold to talk")
  await pressControl("Tap to send")
  expect(server.getReceivedEvents("user_turn")).toHaveLength(1)
})

it("sends a recording before it passes the two-minute limit", async () => {
  await renderLiveSession("voice")
  await pressControl("Hold to talk")
  await advanceMinutes(1.99)
  expect(fakeApi.history.post).toHaveLength(1)
})

it("stops the client when the user starts to talk", async () => {
  await renderLiveSession("voice", { openingReply: { text: "Hello." } })
  await advanceTime(500)
  await pressControl("Hold to talk")
  expect(fakeDevice).toMatchObject({ playingFiles: [], isMicrophoneOpen: true })
})

it("deletes the recording once it is transcribed", async () => {
  const { deleteFile } = await renderLiveSession("voice")
  await holdToTalk()
  expect(deleteFile).toHaveBeenCalledWith("file:///recording-1.m4a")
})

it("deletes a recording that the end of the session cuts short", async () => {
  const { deleteFile } = await renderLiveSession("voice", { plannedMinutes: 1 })
  await pressControl("Hold to talk")
  await advanceMinutes(1)
  await advanceTime(250)
  expect(deleteFile).toHaveBeenCalledWith("file:///recording-1.m4a")
})

it("sends what was said before the user left the app", async () => {
  const { server } = await renderLiveSession("voice")
  await pressControl("Hold to talk")
  await setAppState("background")
  await setAppState("active")
  expect(server.getReceivedEvents("user_turn")).toMatchObject([{ text: TRANSCRIPT }])
})

it.each([
  [422, "no_speech_detected", /didn’t catch any words/],
  [422, "audio_unreadable", /didn’t come through/],
  [413, "audio_too_long", /up to two minutes/],
])("explains %s %s and lets the user speak again", async (status, code, message) => {
  fakeApi.onPost(AUDIO_ROUTE).reply(status, { code })
  await renderLiveSession("voice")
  await holdToTalk()
  expect(screen.getByText(message)).toBeOnTheScreen()
  expect(screen.getByRole("button", { name: "Hold to talk" })).toBeEnabled()
})

it("keeps a recording whose upload timed out, and sends it on Retry", async () => {
  fakeApi.onPost(AUDIO_ROUTE).timeout()
  const { server, deleteFile } = await renderLiveSession("voice")
  await holdToTalk()
  expect(deleteFile).not.toHaveBeenCalled()
  fakeApi.onPost(AUDIO_ROUTE).reply(200, { text: TRANSCRIPT })
  await pressControl("Retry")
  expect(server.getReceivedEvents("user_turn")).toMatchObject([{ text: TRANSCRIPT }])
})

it("pauses the session when the microphone cannot be opened", async () => {
  const { server } = await renderLiveSession("voice")
  fakeDevice.isMicrophoneAvailable = false
  await pressControl("Hold to talk")
  expect(screen.getByText(/microphone is in use/)).toBeOnTheScreen()
  expect(server.isConnected).toBe(false)
})

it("records again once the microphone is available", async () => {
  const { server } = await renderLiveSession("voice")
  fakeDevice.isMicrophoneAvailable = false
  await pressControl("Hold to talk")
  fakeDevice.isMicrophoneAvailable = true
  await pressControl("Resume")
  await holdToTalk()
  expect(server.getReceivedEvents("user_turn")).toHaveLength(1)
})

it("extends the upload timeout in proportion to the recording", async () => {
  await renderLiveSession("voice")
  await pressControl("Hold to talk")
  await advanceMinutes(1)
  await pressControl("Tap to send")
  expect(fakeApi.history.post).toMatchObject([{ timeout: 25_000 }])
})

import { screen } from "@testing-library/react-native"
import { CameraView } from "expo-camera"

import { VIDEO_LOAD_TIMEOUT_MS } from "@/services/video/VideoLayer"
import { buildUser } from "@test/builders"
import { fakeApi } from "@test/fakeApi"
import { CLIP_DURATION_MS, fakeDevice } from "@test/liveSession/fakeDevice"
import { unreleasedPlayers } from "@test/liveSession/fakeExpoVideo"
import {
  holdToTalk,
  pressControl,
  renderLiveSession,
  runAndFlush,
  setAppState,
} from "@test/liveSession/renderLiveSession"
import { advanceMinutes, advanceTime } from "@test/liveSession/timers"

jest.mock("expo-audio", () => jest.requireActual("@test/liveSession/fakeExpoAudio"))
jest.mock("expo-video", () => jest.requireActual("@test/liveSession/fakeExpoVideo"))
jest.mock("expo-camera", () => ({ CameraView: () => null }))

const REPLY = { text: "I put two cups out. Silly, isn’t it?", emotion: "sad" } as const
const REPLY_DURATION_MS = 2 * CLIP_DURATION_MS + 1000
const CAMERA_PREVIEW = /Your camera preview/

beforeEach(() => unreleasedPlayers.clear())

async function renderVideo(options = {}) {
  const view = await renderLiveSession("video", { replies: [REPLY], ...options })
  await advanceTime(500)
  return view
}

describe("the screen", () => {
  it("says that the client is simulated", async () => {
    await renderVideo()
    expect(screen.getByText("Simulated client")).toBeOnTheScreen()
  })

  it("shows the front camera mirrored, without its microphone", async () => {
    await renderVideo()
    expect(screen.UNSAFE_getByType(CameraView).props).toMatchObject({
      facing: "front",
      mirror: true,
      mute: true,
    })
  })

  it("hides the camera preview", async () => {
    await renderVideo()
    await pressControl("Your camera", "switch")
    expect(screen.queryByLabelText(CAMERA_PREVIEW)).toBeNull()
  })

  it("captions the sentence that is being spoken", async () => {
    await renderVideo({ openingReply: REPLY })
    await advanceTime(CLIP_DURATION_MS)
    expect(screen.getByText("Silly, isn’t it?")).toBeOnTheScreen()
  })

  it("hides the captions", async () => {
    await renderVideo({ openingReply: REPLY })
    expect(screen.getByText(/two cups/)).toBeOnTheScreen()
    await pressControl("Captions", "switch")
    expect(screen.queryByText(/two cups/)).toBeNull()
  })

  it("acceptance 4: ends after one minute on a balance of 4, having used 3 credits", async () => {
    await renderLiveSession("video", { balance: 4 })
    await advanceMinutes(1)
    expect(screen.getByText("Out of credits")).toBeOnTheScreen()
    expect(screen.getByLabelText("3 credits used")).toBeOnTheScreen()
  })
})

describe("the feed", () => {
  it("shows the client listening from the start", async () => {
    await renderVideo()
    expect(fakeDevice.playingFiles).toEqual(["listening-neutral.mp4"])
  })

  it("plays each clip, then listens with the reply's expression", async () => {
    await renderVideo()
    await holdToTalk()
    await advanceTime(REPLY_DURATION_MS)
    expect(fakeDevice.heardFiles).toEqual(["reply-1-0.mp4", "reply-1-1.mp4"])
    expect(fakeDevice.playingFiles).toEqual(["listening-sad.mp4"])
  })

  it("keeps the listening footage moving until the clip has covered it", async () => {
    await renderVideo()
    await holdToTalk()
    await advanceTime(150)
    expect(fakeDevice.playingFiles).toEqual(["listening-neutral.mp4", "reply-1-0.mp4"])
  })

  it("has moving footage at every moment of a reply", async () => {
    await renderVideo()
    await holdToTalk()
    const playerCounts = []
    setInterval(() => playerCounts.push(fakeDevice.playingFiles.length), 10)
    await advanceTime(REPLY_DURATION_MS)
    expect(Math.min(...playerCounts)).toBe(1)
  })

  it("loads the next clip while the current one plays", async () => {
    await renderVideo()
    await holdToTalk()
    await advanceTime(500)
    expect(screen.getByTestId("reply-1-1.mp4")).toBeOnTheScreen()
  })

  it("shows a withdrawal during the pause before it is heard", async () => {
    await renderVideo({ replies: [{ text: "Fine.", emotion: "withdrawn", pauseMs: 4000 }] })
    await holdToTalk()
    await advanceTime(2000)
    expect(fakeDevice.playingFiles).toEqual(["listening-withdrawn.mp4"])
  })

  it("stacks the layers in playing order", async () => {
    await renderVideo({ replies: [{ text: "Fine.", emotion: "withdrawn", pauseMs: 4000 }] })
    await holdToTalk()
    const fileNames = screen.getAllByTestId(/mp4$/).map((view) => view.props.testID)
    expect(fileNames).toEqual(["listening-neutral.mp4", "listening-withdrawn.mp4", "reply-1-0.mp4"])
  })

  it("speaks the rest of a reply over the portrait when a clip fails", async () => {
    fakeDevice.failingFiles = /reply-1-1\.mp4/
    await renderVideo()
    await holdToTalk()
    await advanceTime(REPLY_DURATION_MS)
    expect(fakeDevice.heardFiles).toEqual(["reply-1-0.mp4", "reply-1-1.wav"])
  })

  it("speaks over the portrait when a clip is slow", async () => {
    fakeDevice.stalledFiles = /reply.*mp4/
    await renderVideo()
    await holdToTalk()
    await advanceTime(VIDEO_LOAD_TIMEOUT_MS + 500)
    expect(fakeDevice.playingFiles).toEqual(["reply-1-0.wav"])
  })

  it("opens the microphone although the listening footage failed", async () => {
    fakeDevice.failingFiles = /listening/
    await renderVideo()
    await pressControl("Hold to talk")
    expect(fakeDevice.isMicrophoneOpen).toBe(true)
  })

  it("listens again after the user returns to the app", async () => {
    await renderVideo()
    await setAppState("background")
    unreleasedPlayers.forEach((player) => player.pause())
    await advanceTime(500)
    await setAppState("active")
    await advanceTime(500)
    expect(fakeDevice.playingFiles).toEqual(["listening-neutral.mp4"])
  })

  it("releases every player when the user ends the session during a reply", async () => {
    await renderVideo({ openingReply: REPLY })
    await pressControl("End session")
    await pressControl("End and review")
    await advanceTime(2000)
    expect(unreleasedPlayers.size).toBe(0)
  })
})

describe("no player starts, stops, loops or changes mute while the microphone is open", () => {
  function expectNoChangeDuringCapture() {
    expect(fakeDevice.heardFiles).not.toEqual([])
    expect(fakeDevice.playerChanges.filter(({ isMicrophoneOpen }) => isMicrophoneOpen)).toEqual([])
  }

  async function renderOpenMicReply() {
    const view = await renderLiveSession("video", {
      replies: [REPLY, { ...REPLY, emotion: "warm" }],
    })
    await pressControl("Open mic", "switch")
    await advanceTime(1000, 50)
    await runAndFlush(() => view.server.emitTranscript("Hello."))
    return view
  }

  it.each([0, 50, 100, 300, 1950, 2100, 3850, 4000])(
    "when push-to-talk interrupts at %s ms",
    async (delayMs) => {
      await renderVideo()
      await holdToTalk()
      await advanceTime(delayMs)
      await holdToTalk()
      await advanceTime(REPLY_DURATION_MS)
      expectNoChangeDuringCapture()
    },
  )

  it("when push-to-talk interrupts a reply whose expression is unchanged", async () => {
    await renderVideo({ replies: [{ ...REPLY, emotion: "neutral" }] })
    await holdToTalk()
    await advanceTime(1000)
    await holdToTalk()
    expectNoChangeDuringCapture()
  })

  it("through an open-mic turn and a silence", async () => {
    await renderOpenMicReply()
    await advanceTime(20_000, 100)
    expectNoChangeDuringCapture()
  })

  it("when a tap interrupts under open mic", async () => {
    await renderOpenMicReply()
    await advanceTime(1000)
    await pressControl("Tap to interrupt")
    await advanceTime(REPLY_DURATION_MS)
    expectNoChangeDuringCapture()
  })

  it("when the voice is turned on", async () => {
    fakeApi.onGet("/me").reply(200, buildUser({ spokenRepliesEnabled: false }))
    fakeApi.onPatch("/me").reply(200, buildUser())
    await renderVideo()
    await pressControl("Hold to talk")
    await pressControl("Turn on")
    await advanceTime(500)
    await pressControl("Tap to send")
    await advanceTime(500)
    expectNoChangeDuringCapture()
  })

  it("across a reconnection", async () => {
    const { server } = await renderOpenMicReply()
    await advanceTime(REPLY_DURATION_MS)
    await runAndFlush(() => server.dropConnection())
    await advanceTime(3000)
    expectNoChangeDuringCapture()
  })
})

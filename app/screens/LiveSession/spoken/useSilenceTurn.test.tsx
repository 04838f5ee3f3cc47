import { CLIP_DURATION_MS } from "@test/liveSession/fakeDevice"
import { pressControl, renderLiveSession } from "@test/liveSession/renderLiveSession"
import { advanceTime } from "@test/liveSession/timers"

jest.mock("expo-audio", () => jest.requireActual("@test/liveSession/fakeExpoAudio"))

async function renderAfterReply({ isOpenMic = false } = {}) {
  const view = await renderLiveSession("voice", { openingReply: { text: "I miss him." } })
  if (isOpenMic) await pressControl("Open mic", "switch")
  await advanceTime(CLIP_DURATION_MS + 250)
  return { ...view, getSilences: () => view.server.getReceivedEvents("user_silence") }
}

it.each([false, true])(
  "sends a silence eight seconds after the reply, isOpenMic=%s",
  async (isOpenMic) => {
    const { getSilences } = await renderAfterReply({ isOpenMic })
    await advanceTime(7750)
    expect(getSilences()).toEqual([])
    await advanceTime(250)
    expect(getSilences()).toMatchObject([{ durationMs: 8000 }])
  },
)

it("sends at most one silence in a row", async () => {
  const { getSilences } = await renderAfterReply()
  await advanceTime(40_000, 2000)
  expect(getSilences()).toHaveLength(1)
})

it("sends no silence before the client has spoken", async () => {
  const { server } = await renderLiveSession("voice")
  await advanceTime(10_000)
  expect(server.getReceivedEvents("user_silence")).toEqual([])
})

it.each(["Hold to talk", "End session"])("sends no silence after %s is pressed", async (name) => {
  const { getSilences } = await renderAfterReply()
  await pressControl(name)
  await advanceTime(10_000)
  expect(getSilences()).toEqual([])
})

it("sends no silence while the server hears speech", async () => {
  const { getSilences, emitEvent } = await renderAfterReply({ isOpenMic: true })
  await advanceTime(500)
  await emitEvent({ type: "user_speaking" })
  await advanceTime(10_000)
  expect(getSilences()).toEqual([])
})

it("counts again after speech turns out to be noise", async () => {
  const { getSilences, emitEvent } = await renderAfterReply({ isOpenMic: true })
  await advanceTime(500)
  await emitEvent({ type: "user_speaking" })
  await emitEvent({ type: "user_speech_discarded" })
  await advanceTime(8000)
  expect(getSilences()).toHaveLength(1)
})

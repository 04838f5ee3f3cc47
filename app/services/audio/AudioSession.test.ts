import { AudioSession, BUFFER_TIMEOUT_MS } from "./AudioSession"
import { waitForAbort } from "./waitForEvent"

const REQUEST = { clips: [], delayMs: 0, onClipStart: jest.fn() }

beforeEach(() => jest.useFakeTimers())

const flushPromises = () => jest.advanceTimersByTimeAsync(0)

function createAudioSession() {
  const calls = []
  const logCall = (name) => jest.fn(async () => void calls.push(name))
  const devices = {
    setAudioMode: async (mode) =>
      void calls.push(mode.allowsRecording ? "capture mode" : "playback mode"),
    recorder: { start: logCall("start recorder"), stop: logCall("stop recorder") },
    microphoneStream: { start: logCall("start stream"), stop: logCall("stop stream") },
    output: {
      setMuted: jest.fn(),
      enterIdleState: logCall("idle output"),
      async playReply(_request, signal) {
        calls.push("start playback")
        await waitForAbort(signal)
        calls.push("stop playback")
      },
    },
  }
  return { session: new AudioSession(devices), calls, devices }
}

it("stops the stream and restores the playback mode before it plays", async () => {
  const { session, calls } = createAudioSession()
  session.startStreaming(jest.fn())
  await flushPromises()
  session.startPlayback(REQUEST)
  await flushPromises()
  expect(calls.slice(-3)).toEqual(["stop stream", "playback mode", "start playback"])
})

it("stops playback and idles the output before it records", async () => {
  const { session, calls } = createAudioSession()
  session.startPlayback(REQUEST)
  await flushPromises()
  session.startRecording(jest.fn())
  await flushPromises()
  expect(calls.slice(-4)).toEqual([
    "stop playback",
    "idle output",
    "capture mode",
    "start recorder",
  ])
})

it("returns to idle when an activity is stopped", async () => {
  const { session } = createAudioSession()
  const recording = session.startRecording(jest.fn())
  await flushPromises()
  expect(session.state).toBe("recording")
  recording.stop()
  await recording.result
  expect(session.state).toBe("idle")
})

it("skips an activity that is replaced before it starts", async () => {
  const { session, calls } = createAudioSession()
  session.startStreaming(jest.fn())
  session.startPlayback(REQUEST)
  await flushPromises()
  expect(calls).toEqual(["playback mode", "start playback"])
})

it("does not prepare the output while the microphone is open", async () => {
  const { session, calls } = createAudioSession()
  session.startRecording(jest.fn())
  await flushPromises()
  session.prepareOutput()
  await flushPromises()
  expect(calls.at(-1)).toBe("start recorder")
})

it("plays after a capture that failed to start", async () => {
  const { session, devices } = createAudioSession()
  devices.recorder.start.mockRejectedValue(new Error("microphone busy"))
  await expect(session.startRecording(jest.fn()).result).rejects.toThrow("microphone busy")
  session.startPlayback(REQUEST)
  await flushPromises()
  expect(session.state).toBe("playing")
})

it("drops a buffer that arrives after the stream is stopped", async () => {
  const { session, devices } = createAudioSession()
  const onBuffer = jest.fn()
  const streaming = session.startStreaming(onBuffer)
  await flushPromises()
  streaming.stop()
  const [deliverBuffer] = devices.microphoneStream.start.mock.lastCall
  deliverBuffer({ data: new ArrayBuffer(2), sampleRate: 16000 })
  expect(onBuffer).not.toHaveBeenCalled()
})

it("fails a stream that delivers nothing in three attempts", async () => {
  const { session } = createAudioSession()
  const { result } = session.startStreaming(jest.fn())
  await jest.advanceTimersByTimeAsync(3 * BUFFER_TIMEOUT_MS)
  await expect(result).rejects.toThrow("attemptCount=3")
})

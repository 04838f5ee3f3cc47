import { useEffect, useState } from "react"

import type { AudioSession } from "@/services/audio/AudioSession"
import { waitForDuration } from "@/services/audio/waitForEvent"
import { useResolveUrl } from "@/services/ServicesProvider"
import type { ClientTurnEvent } from "@/services/sessionSocket/protocol"

import { useLiveSession } from "../LiveSessionContext"

/** About 200 words a minute. A reply without speech holds the turn for as long as it takes to read. */
const READING_MS_PER_CHARACTER = 55

/** `waiting` covers the client's pause and the loading of the first clip. */
export type ReplyStage = "waiting" | "speaking" | "finished"

interface ReplyProgress {
  turnId: string
  stage: ReplyStage
  /** The words of the clip that is playing. */
  clipText?: string
}

/** Plays each reply once. A reply that a pause cuts short starts again on resume. */
export function useReplyPlayback(audioSession: AudioSession) {
  const { state, unrequestedEnd } = useLiveSession()
  const resolveUrl = useResolveUrl()
  const [progress, setProgress] = useState<ReplyProgress>()
  const [failedTurnId, setFailedTurnId] = useState<string>()
  const { latestReply, status } = state

  let stage: ReplyStage = "finished"
  if (latestReply) stage = progress?.turnId === latestReply.turnId ? progress.stage : "waiting"
  // At a limit the last reply finishes; when the user ends the session, it stops.
  const canPlay = status === "live" || status === "reconnecting" || unrequestedEnd !== null
  const activeReply = canPlay && stage !== "finished" ? latestReply : null

  useEffect(() => {
    if (!activeReply) return
    const controller = new AbortController()
    const { signal } = controller

    async function presentReply({ turnId, text, pauseMs, clips = [] }: ClientTurnEvent) {
      function enterStage(nextStage: ReplyStage, clipText?: string) {
        if (!signal.aborted) setProgress({ turnId, stage: nextStage, clipText })
      }

      async function showCaptions(delayMs: number) {
        await waitForDuration(delayMs, signal)
        enterStage("speaking")
        await waitForDuration(text.length * READING_MS_PER_CHARACTER, signal)
      }

      async function playClips() {
        const playback = audioSession.startPlayback({
          clips: clips.map((clip) => ({
            text: clip.text,
            audioUrl: resolveUrl(clip.audioUrl ?? clip.url),
            videoUrl: clip.audioUrl ? resolveUrl(clip.url) : null,
          })),
          delayMs: pauseMs,
          onClipStart: (clip) => enterStage("speaking", clip.text),
        })
        signal.addEventListener("abort", playback.stop)
        try {
          await playback.result
        } catch {
          if (!signal.aborted) setFailedTurnId(turnId)
          await showCaptions(0)
        }
      }

      await (clips.length > 0 ? playClips() : showCaptions(pauseMs))
      enterStage("finished")
    }

    void presentReply(activeReply)
    return () => controller.abort()
  }, [activeReply, audioSession, resolveUrl])

  function interruptReply() {
    if (latestReply) setProgress({ turnId: latestReply.turnId, stage: "finished" })
  }

  const isCaptionsOnly =
    !!latestReply &&
    (latestReply.speechStatus === "unavailable" || latestReply.turnId === failedTurnId)
  return { stage, clipText: progress?.clipText, isCaptionsOnly, interruptReply }
}

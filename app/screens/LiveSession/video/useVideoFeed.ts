import { useEffect, useMemo, useState, useSyncExternalStore } from "react"

import type { ReplyOutput } from "@/services/audio/types"
import { useResolveUrl } from "@/services/ServicesProvider"
import { VideoLayerStack } from "@/services/video/VideoLayerStack"
import { VideoReplyOutput } from "@/services/video/VideoReplyOutput"

import { useLiveSession } from "../LiveSessionContext"

/** Owns the video players. `audioOutput` speaks a reply whose video cannot be played. */
export function useVideoFeed(audioOutput: ReplyOutput) {
  const { listeningVideoUrl, status } = useLiveSession().state
  const resolveUrl = useResolveUrl()
  const [stack] = useState(() => new VideoLayerStack())
  const output = useMemo(() => new VideoReplyOutput(stack, audioOutput), [stack, audioOutput])
  const layers = useSyncExternalStore(stack.subscribe, stack.getState)

  // No footage is started in the background.
  const url = listeningVideoUrl && status !== "paused" ? resolveUrl(listeningVideoUrl) : null
  useEffect(() => {
    output.setListeningUrl(url)
    return () => output.setListeningUrl(null)
  }, [output, url])

  useEffect(() => () => void stack.removeLayers(() => true), [stack])

  return { output, layers }
}

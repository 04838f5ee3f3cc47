import { useTranslation } from "react-i18next"

import { useAnnouncement } from "@/utils/useAnnouncement"

import { describeClientTurn } from "../frame/clientTurnText"
import { useLiveSession } from "../LiveSessionContext"
import type { SpokenConversation } from "./useSpokenConversation"

/** The current exchange as text. A reply that is not spoken aloud is announced instead. */
export function useCaptions(conversation: SpokenConversation) {
  const { t } = useTranslation()
  const { client, state } = useLiveSession()
  const { phase, isMuted, playback, voice } = conversation
  const { turns, pendingTurn, userSpeech } = state

  const isNewUserTurn = phase === "listening" || conversation.upload.isUploading || !!userSpeech
  const isAwaitingReply = isNewUserTurn || !!pendingTurn || playback.stage === "waiting"
  const latestClientTurn = turns.findLast(({ speaker }) => speaker === "client")
  const clientTurn = isAwaitingReply ? undefined : latestClientTurn

  const isSpokenAloud = voice.isVoiceOn && !playback.isCaptionsOnly && !!clientTurn?.text
  useAnnouncement(clientTurn && !isSpokenAloud ? describeClientTurn(client.name, clientTurn) : null)

  function getUserCaption(): string | null {
    if (isNewUserTurn) return t("liveSession.userSaid", { text: userSpeech?.partialText || "…" })
    const userTurn = pendingTurn?.turn ?? turns.findLast(({ speaker }) => speaker === "user")
    if (!userTurn) return null
    const { text } = userTurn
    return text ? t("liveSession.userSaid", { text }) : t("liveSession.userSilence")
  }

  const statusKey = phase === "ready" && isMuted ? "muted" : phase
  return {
    statusText: t(`liveSession.spoken.phase.${statusKey}`, { name: client.name }),
    userCaption: getUserCaption(),
    clientTurn,
    /** The status no longer names the speaker, so the caption has to. */
    isReplyFinished: !!clientTurn?.text && playback.stage === "finished",
    isFirstTurn: turns.length === 0 && phase === "ready",
  }
}

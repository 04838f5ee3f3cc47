import type { LucideIcon } from "lucide-react-native"
import ArrowUp from "lucide-react-native/icons/arrow-up"
import Hand from "lucide-react-native/icons/hand"
import Mic from "lucide-react-native/icons/mic"
import MicOff from "lucide-react-native/icons/mic-off"
import { useTranslation } from "react-i18next"

import type { TouchableProps } from "@/components/Touchable"

import { useLiveSession } from "../LiveSessionContext"
import { useHoldOrTap } from "./useHoldOrTap"
import type { SpokenConversation } from "./useSpokenConversation"

/** A thumb that drifts while the user speaks must not end the recording. */
const HOLD_RETENTION_OFFSET = 160

export interface TalkControl extends Omit<TouchableProps, "children" | "style"> {
  icon: LucideIcon
  label: string
}

/** What the large round button shows and does in the current phase and input mode. */
export function useTalkControl(conversation: SpokenConversation): TalkControl {
  const { t } = useTranslation(undefined, { keyPrefix: "liveSession.spoken.talk" })
  const { state, turnSender } = useLiveSession()
  const { phase, isOpenMic, isMuted, isRecording, playback, toggleMute } = conversation
  const { isHeld, pressHandlers } = useHoldOrTap({
    isActive: isRecording,
    onStart: conversation.startRecording,
    onFinish: conversation.finishRecording,
  })
  const canInterrupt = state.status === "live" && playback.stage !== "finished"

  if (!isOpenMic) {
    const control = { ...pressHandlers, icon: Mic, pressRetentionOffset: HOLD_RETENTION_OFFSET }
    if (isRecording && isHeld) return { ...control, label: t("release") }
    if (isRecording) return { ...control, icon: ArrowUp, label: t("tapToSend") }
    const disabled = phase !== "ready" && !canInterrupt
    return { ...control, label: t("hold"), accessibilityHint: t("holdHint"), disabled }
  }

  if (canInterrupt) return { icon: Hand, label: t("interrupt"), onPress: playback.interruptReply }
  if (isMuted) return { icon: MicOff, label: t("unmute"), onPress: toggleMute }
  if (phase === "listening") {
    return { icon: ArrowUp, label: t("finish"), onPress: () => turnSender.submitSpeech() }
  }
  return { icon: Mic, label: t("mute"), onPress: toggleMute }
}

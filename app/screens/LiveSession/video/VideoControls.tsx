import AudioLines from "lucide-react-native/icons/audio-lines"
import Captions from "lucide-react-native/icons/captions"
import CaptionsOff from "lucide-react-native/icons/captions-off"
import PhoneOff from "lucide-react-native/icons/phone-off"
import Video from "lucide-react-native/icons/video"
import VideoOff from "lucide-react-native/icons/video-off"
import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"

import { IconButton } from "@/components/IconButton"
import { createThemedStyles } from "@/theme"

import { useLiveSession } from "../LiveSessionContext"
import type { SpokenConversationProps } from "../spoken/useSpokenConversation"
import type { TalkControl } from "../spoken/useTalkControl"

const MAX_BUTTON_SIZE = 56
const TALK_BUTTON_SCALE = 1.3

interface VideoControlsProps extends SpokenConversationProps {
  talkControl: TalkControl
  areCaptionsOn: boolean
  isCameraOn: boolean
  onToggleCaptions: () => void
  onToggleCamera: () => void
}

export function VideoControls(props: VideoControlsProps) {
  const { conversation, talkControl, areCaptionsOn, isCameraOn } = props
  const { t } = useTranslation()
  const styles = useStyles()
  const { requestEnd } = useLiveSession()
  const size = Math.min(MAX_BUTTON_SIZE, useWindowDimensions().width * 0.15)
  const switchProps = { role: "switch", variant: "overlay", size } as const

  return (
    <View style={styles.root}>
      <IconButton
        {...switchProps}
        aria-checked={areCaptionsOn}
        icon={areCaptionsOn ? Captions : CaptionsOff}
        label={t("liveSession.video.captions")}
        onPress={props.onToggleCaptions}
      />
      <IconButton
        {...switchProps}
        aria-checked={isCameraOn}
        icon={isCameraOn ? Video : VideoOff}
        label={t("liveSession.video.camera")}
        onPress={props.onToggleCamera}
      />
      <IconButton
        {...talkControl}
        variant="primary"
        style={styles.talkButton}
        size={size * TALK_BUTTON_SCALE}
      />
      <IconButton
        {...switchProps}
        aria-checked={conversation.isOpenMic}
        icon={AudioLines}
        label={t("liveSession.spoken.openMic")}
        variant={conversation.isOpenMic ? "primary" : "overlay"}
        onPress={conversation.toggleOpenMic}
      />
      <IconButton
        icon={PhoneOff}
        label={t("liveSession.endSession")}
        variant="destructive"
        size={size}
        onPress={requestEnd}
      />
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  root: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
  talkButton: { borderWidth: 3, borderColor: colors.onOverlay },
}))

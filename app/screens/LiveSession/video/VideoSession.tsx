import VolumeX from "lucide-react-native/icons/volume-x"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import { useSharedValue } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { Banner } from "@/components/Banner"
import { Card } from "@/components/Card"
import { createThemedStyles, spacing } from "@/theme"

import { SessionEndPanel } from "../frame/SessionEndPanel"
import { useLiveSession } from "../LiveSessionContext"
import { CameraPreview } from "./CameraPreview"
import { StatusBarScrim } from "./StatusBarScrim"
import { useVideoFeed } from "./useVideoFeed"
import { VideoCaptions } from "./VideoCaptions"
import { VideoControls } from "./VideoControls"
import { VideoFeed } from "./VideoFeed"
import { VideoHeader } from "./VideoHeader"
import { SpokenNotices } from "../spoken/SpokenNotices"
import { useAudioReplyOutput } from "../spoken/useAudioReplyOutput"
import { useSpokenConversation } from "../spoken/useSpokenConversation"
import { useTalkControl } from "../spoken/useTalkControl"

export function VideoSession() {
  const { t } = useTranslation()
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const { unrequestedEnd } = useLiveSession()
  const level = useSharedValue(0)
  const { output, layers } = useVideoFeed(useAudioReplyOutput(level))
  const conversation = useSpokenConversation(output, level)
  const talkControl = useTalkControl(conversation)
  const [areCaptionsOn, setAreCaptionsOn] = useState(true)
  const [isCameraOn, setIsCameraOn] = useState(true)
  const { voice, playback } = conversation
  const end = conversation.phase === "ended" ? unrequestedEnd : null

  return (
    <View style={styles.root}>
      <VideoFeed layers={layers} />
      <StatusBarScrim />
      <View style={[styles.overlay, { marginTop: insets.top, marginBottom: insets.bottom }]}>
        <VideoHeader />
        <View style={styles.notices}>
          <SpokenNotices conversation={conversation} />
          {!voice.isVoiceOn && !end && (
            <Banner
              icon={VolumeX}
              message={t("liveSession.spoken.voiceOffNotice")}
              action={{ label: t("liveSession.spoken.turnVoiceOn"), onPress: voice.toggleVoice }}
            />
          )}
        </View>
        <View style={styles.spacer} />
        {end ? (
          <Card>
            <SessionEndPanel end={end} />
          </Card>
        ) : (
          <>
            {isCameraOn && <CameraPreview />}
            <VideoCaptions
              conversation={conversation}
              level={level}
              talkLabel={talkControl.label}
              areCaptionsOn={areCaptionsOn || !voice.isVoiceOn || playback.isCaptionsOnly}
            />
            <VideoControls
              conversation={conversation}
              talkControl={talkControl}
              areCaptionsOn={areCaptionsOn}
              isCameraOn={isCameraOn}
              onToggleCaptions={() => setAreCaptionsOn(!areCaptionsOn)}
              onToggleCamera={() => setIsCameraOn(!isCameraOn)}
            />
          </>
        )}
      </View>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.neutralSurface },
  overlay: { flex: 1, gap: 10, paddingHorizontal: spacing.md, paddingVertical: 10 },
  notices: { alignItems: "center", gap: spacing.xxs },
  spacer: { flex: 1 },
}))

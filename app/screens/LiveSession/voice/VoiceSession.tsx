import { StyleSheet, useWindowDimensions, View } from "react-native"
import { useSharedValue } from "react-native-reanimated"

import { Screen } from "@/components/Screen"
import { spacing } from "@/theme"

import { CaptionCard } from "./CaptionCard"
import { ElapsedTime } from "../frame/ElapsedTime"
import { SessionEndPanel } from "../frame/SessionEndPanel"
import { SessionHeader } from "../frame/SessionHeader"
import { useLiveSession } from "../LiveSessionContext"
import { SpeakingPortrait } from "./SpeakingPortrait"
import { VoiceControls } from "./VoiceControls"
import { SpokenNotices } from "../spoken/SpokenNotices"
import { useAudioReplyOutput } from "../spoken/useAudioReplyOutput"
import { useSpokenConversation } from "../spoken/useSpokenConversation"
import { Waveform } from "../spoken/Waveform"

/** Below this window height, in points of unscaled text, the timer moves into the header. */
const MIN_HEIGHT_FOR_FULL_LAYOUT = 700

export function VoiceSession() {
  const { unrequestedEnd } = useLiveSession()
  const { height, fontScale } = useWindowDimensions()
  const level = useSharedValue(0)
  const conversation = useSpokenConversation(useAudioReplyOutput(level), level)
  const isCompact = height / fontScale < MIN_HEIGHT_FOR_FULL_LAYOUT
  const isClientSpeaking = conversation.phase === "client_speaking"
  const end = conversation.phase === "ended" ? unrequestedEnd : null

  return (
    <Screen
      layout="fixed"
      header={<SessionHeader hasTimer={isCompact} />}
      footer={end && <SessionEndPanel end={end} />}
    >
      <View style={[styles.content, isCompact && styles.compactContent]}>
        <SpokenNotices conversation={conversation} />
        <SpeakingPortrait level={level} isSpeaking={isClientSpeaking} />
        {!isCompact && <ElapsedTime variant="title" weight="medium" style={styles.timer} />}
        <CaptionCard conversation={conversation} minHeight={isCompact ? 140 : 168} />
        {!end && (
          <>
            <Waveform
              level={level}
              isActive={conversation.isMicrophoneOpen || isClientSpeaking}
              barCount={31}
              height={isCompact ? 24 : 40}
              color="accent"
              opacity={conversation.isMicrophoneOpen ? 1 : 0.35}
            />
            <VoiceControls conversation={conversation} talkButtonSize={isCompact ? 76 : 96} />
          </>
        )}
      </View>
    </Screen>
  )
}

const styles = StyleSheet.create({
  content: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  compactContent: { gap: spacing.xs, paddingVertical: spacing.xs },
  // The font has no tabular figures, so centred digits would shift every second.
  timer: { minWidth: 92, alignSelf: "center", fontSize: 38, lineHeight: 46 },
})

import AudioLines from "lucide-react-native/icons/audio-lines"
import Volume2 from "lucide-react-native/icons/volume-2"
import VolumeX from "lucide-react-native/icons/volume-x"
import type { ComponentProps } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { IconButton } from "@/components/IconButton"
import { Text } from "@/components/Text"
import { LIMITED_FONT_SCALE } from "@/theme"

import type { SpokenConversationProps } from "../spoken/useSpokenConversation"
import { useTalkControl } from "../spoken/useTalkControl"

interface VoiceControlsProps extends SpokenConversationProps {
  talkButtonSize: number
}

export function VoiceControls({ conversation, talkButtonSize }: VoiceControlsProps) {
  const { t } = useTranslation()
  const talkControl = useTalkControl(conversation)
  const { isVoiceOn, toggleVoice } = conversation.voice
  const sideButtonSize = Math.round((talkButtonSize * 2) / 3)

  return (
    <View style={styles.root}>
      <LabelledButton
        role="switch"
        aria-checked={conversation.isOpenMic}
        icon={AudioLines}
        label={t("liveSession.spoken.openMic")}
        variant={conversation.isOpenMic ? "primary" : "tinted"}
        size={sideButtonSize}
        onPress={conversation.toggleOpenMic}
      />
      <LabelledButton {...talkControl} variant="primary" size={talkButtonSize} isEmphasised />
      <LabelledButton
        role="switch"
        aria-checked={isVoiceOn}
        icon={isVoiceOn ? Volume2 : VolumeX}
        label={t(isVoiceOn ? "liveSession.spoken.voiceOn" : "liveSession.spoken.voiceOff")}
        variant="tinted"
        size={sideButtonSize}
        onPress={toggleVoice}
      />
    </View>
  )
}

interface LabelledButtonProps extends ComponentProps<typeof IconButton> {
  isEmphasised?: boolean
}

function LabelledButton({ isEmphasised = false, ...buttonProps }: LabelledButtonProps) {
  return (
    <View style={[styles.column, isEmphasised && styles.wideColumn]}>
      <View style={styles.buttonArea}>
        <IconButton {...buttonProps} />
      </View>
      <Text
        aria-hidden
        variant="small"
        weight={isEmphasised ? "bold" : "regular"}
        color={isEmphasised ? "text" : "textSecondary"}
        align="center"
        maxFontSizeMultiplier={LIMITED_FONT_SCALE}
      >
        {buttonProps.label}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  root: { width: "100%", maxWidth: 330, flexDirection: "row", alignSelf: "center" },
  column: { flex: 1, alignItems: "center", gap: 2 },
  wideColumn: { flex: 1.3 },
  buttonArea: { flexGrow: 1, justifyContent: "center" },
})

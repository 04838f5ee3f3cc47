import { useTranslation } from "react-i18next"
import { ScrollView, useWindowDimensions, View } from "react-native"
import type { SharedValue } from "react-native-reanimated"

import { ReportButton } from "@/components/ReportButton"
import { Text } from "@/components/Text"
import { createThemedStyles, LIMITED_FONT_SCALE, radius, sizes, spacing, typography } from "@/theme"

import { getCueText } from "../frame/clientTurnText"
import { useLiveSession } from "../LiveSessionContext"
import { EndOfTurnPicker } from "../spoken/EndOfTurnPicker"
import { useCaptions } from "../spoken/useCaptions"
import type { SpokenConversationProps } from "../spoken/useSpokenConversation"
import { Waveform } from "../spoken/Waveform"

/** Longer captions scroll rather than cover the client's face. */
const MAX_HEIGHT_RATIO = 0.14

interface VideoCaptionsProps extends SpokenConversationProps {
  level: SharedValue<number>
  /** The round buttons have no captions here, so the status line says how push-to-talk works. */
  talkLabel: string
  /** While false, only the status line shows. */
  areCaptionsOn: boolean
}

export function VideoCaptions({
  conversation,
  level,
  talkLabel,
  areCaptionsOn,
}: VideoCaptionsProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO
  const { client, reportReply } = useLiveSession()
  const { statusText, userCaption, clientTurn, isFirstTurn, isReplyFinished } =
    useCaptions(conversation)
  const isUserTurn = conversation.phase === "ready" || conversation.phase === "listening"

  function getCaption(): string | null {
    if (isFirstTurn) return t("liveSession.firstTurnPrompt")
    if (!clientTurn) return userCaption
    const { text } = clientTurn
    if (isReplyFinished) return t("liveSession.clientSaid", { name: client.name, text })
    // The face shows the cue, so it is captioned only for a reply without words.
    return conversation.playback.clipText ?? (text || getCueText(clientTurn))
  }

  const caption = getCaption()
  return (
    <View style={styles.root}>
      <View style={styles.statusRow}>
        <Text
          variant="small"
          weight="semibold"
          color="onOverlay"
          maxFontSizeMultiplier={LIMITED_FONT_SCALE}
          style={styles.status}
        >
          {isUserTurn && !conversation.isOpenMic ? `${statusText} · ${talkLabel}` : statusText}
        </Text>
        {conversation.isMicrophoneOpen && (
          <Waveform level={level} isActive barCount={5} height={20} color="onOverlay" />
        )}
        {clientTurn && (
          <ReportButton
            color="onOverlay"
            style={styles.reportButton}
            onPress={() => reportReply(clientTurn)}
          />
        )}
      </View>
      {areCaptionsOn && !!caption && (
        <ScrollView key={clientTurn?.id} style={[styles.caption, { maxHeight }]}>
          <Text variant={isReplyFinished ? "body" : "subheading"} weight="medium" color="onOverlay">
            {caption}
          </Text>
        </ScrollView>
      )}
      {conversation.isOpenMic && (
        <EndOfTurnPicker conversation={conversation} textColor="onOverlay" />
      )}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  root: {
    flexShrink: 1,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.overlay,
  },
  statusRow: { minHeight: sizes.touchTarget, flexDirection: "row", alignItems: "center" },
  status: { flex: 1, opacity: 0.85 },
  reportButton: { marginRight: -spacing.sm },
  // Two lines, so that the camera preview above does not move with each sentence.
  caption: {
    minHeight: 2 * typography.subheading.lineHeight,
    marginTop: -spacing.xs,
    marginBottom: spacing.sm,
  },
}))

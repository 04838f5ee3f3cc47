import { useTranslation } from "react-i18next"
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native"

import { Card } from "@/components/Card"
import { Divider } from "@/components/Divider"
import { ReportButton } from "@/components/ReportButton"
import { Text } from "@/components/Text"
import { LIMITED_FONT_SCALE, spacing } from "@/theme"

import { getCueText } from "../frame/clientTurnText"
import { useLiveSession } from "../LiveSessionContext"
import { EndOfTurnPicker } from "../spoken/EndOfTurnPicker"
import { useCaptions } from "../spoken/useCaptions"
import type { SpokenConversationProps } from "../spoken/useSpokenConversation"

const MAX_HEIGHT_RATIO = 0.42
const LABEL_PROPS = { variant: "small", maxFontSizeMultiplier: LIMITED_FONT_SCALE } as const

interface CaptionCardProps extends SpokenConversationProps {
  /** Holds a typical exchange, so that the layout moves only for a long one. */
  minHeight: number
}

export function CaptionCard({ conversation, minHeight }: CaptionCardProps) {
  const { t } = useTranslation()
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_RATIO
  const { client, reportReply } = useLiveSession()
  const { statusText, userCaption, clientTurn, isFirstTurn, isReplyFinished } =
    useCaptions(conversation)
  const cueText = clientTurn && getCueText(clientTurn)
  const hasPicker = conversation.isOpenMic && conversation.phase !== "ended"

  return (
    <Card style={[styles.root, { maxHeight }]}>
      <ScrollView key={clientTurn?.id} contentContainerStyle={[styles.content, { minHeight }]}>
        <Text {...LABEL_PROPS} color="textSecondary" numberOfLines={clientTurn ? 2 : undefined}>
          {userCaption ?? t("liveSession.rolePlay", { name: client.name })}
        </Text>
        <Divider />
        <View>
          <View style={styles.statusRow}>
            <Text {...LABEL_PROPS} weight="semibold" color="accent" style={styles.status}>
              {isReplyFinished
                ? t("liveSession.spoken.afterReply", { status: statusText, name: client.name })
                : statusText}
            </Text>
            {clientTurn && (
              <ReportButton style={styles.reportButton} onPress={() => reportReply(clientTurn)} />
            )}
          </View>
          {!!cueText && (
            <Text {...LABEL_PROPS} color="textSecondary">
              {cueText}
            </Text>
          )}
          <Text variant="subheading" weight="medium">
            {isFirstTurn ? t("liveSession.firstTurnPrompt") : clientTurn?.text}
          </Text>
        </View>
      </ScrollView>
      {hasPicker && (
        <View style={styles.picker}>
          <Divider />
          <EndOfTurnPicker conversation={conversation} textColor="textSecondary" />
        </View>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  root: { flexShrink: 1, padding: 0, overflow: "hidden" },
  content: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  statusRow: { flexDirection: "row", alignItems: "center" },
  status: { flex: 1 },
  reportButton: { marginVertical: -spacing.sm, marginRight: -spacing.sm },
  picker: { paddingHorizontal: spacing.md },
})

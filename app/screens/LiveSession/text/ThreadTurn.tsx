import Ellipsis from "lucide-react-native/icons/ellipsis"
import { memo } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Animated, { FadeIn } from "react-native-reanimated"

import { Hint } from "@/components/Hint"
import { ReportButton } from "@/components/ReportButton"
import { TurnBubble } from "@/components/TurnBubble"
import type { LiveTurn } from "@/services/sessionSocket/sessionState"
import { createThemedStyles, radius, spacing } from "@/theme"

import { ThreadNote } from "./ThreadNote"
import { describeClientTurn, getCueText, hasNoticeablePause } from "../frame/clientTurnText"

const FADE_IN = FadeIn.duration(220)

interface ThreadTurnProps {
  turn: LiveTurn
  clientName: string
  onReport?: (turn: LiveTurn) => void
}

export const ThreadTurn = memo(function ThreadTurn(props: ThreadTurnProps) {
  return (
    <Animated.View entering={FADE_IN}>
      {props.turn.speaker === "user" ? <UserTurn turn={props.turn} /> : <ClientTurn {...props} />}
    </Animated.View>
  )
})

function UserTurn({ turn: { text } }: { turn: LiveTurn }) {
  const { t } = useTranslation()
  const styles = useStyles()
  if (text) {
    return (
      <TurnBubble speaker="user" text={text} aria-label={t("liveSession.userSaid", { text })} />
    )
  }
  return (
    <View style={styles.silence}>
      <Hint icon={Ellipsis} color="accent" message={t("liveSession.userSilence")} />
    </View>
  )
}

function ClientTurn({ turn, clientName: name, onReport }: ThreadTurnProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const seconds = Math.round(turn.pauseMs / 1000)
  return (
    <View style={styles.clientTurn}>
      {hasNoticeablePause(turn) && (
        <ThreadNote text={t("liveSession.text.clientPause", { name, seconds })} />
      )}
      <View style={styles.clientRow}>
        <TurnBubble
          speaker="client"
          text={turn.text}
          caption={getCueText(turn)}
          aria-label={describeClientTurn(name, turn)}
        />
        {onReport && <ReportButton onPress={() => onReport(turn)} />}
      </View>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  silence: {
    alignSelf: "flex-end",
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.accentSurface,
  },
  clientTurn: { gap: spacing.sm },
  clientRow: { flexDirection: "row", alignItems: "flex-end" },
}))

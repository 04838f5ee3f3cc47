import { format } from "date-fns/format"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Badge } from "@/components/Badge"
import { Portrait } from "@/components/Portrait"
import { Text } from "@/components/Text"
import type { PracticeSession } from "@/services/api/types"
import { LimitedFontScale, spacing, useIsTextLarge } from "@/theme"

import { RatingButton } from "../rating/RatingButton"
import { joinCaption } from "../transcript/turnText"

interface SessionIdentityProps {
  session: PracticeSession
  meanRating: number | undefined
}

export function SessionIdentity({ session, meanRating }: SessionIdentityProps) {
  const { t } = useTranslation()
  const isTextLarge = useIsTextLarge()
  return (
    <LimitedFontScale>
      <View style={styles.root}>
        {!isTextLarge && <Portrait url={session.client.portraitUrl} size={52} />}
        <View style={styles.labels}>
          <View style={styles.nameRow}>
            <Text variant="subheading">{session.client.name}</Text>
            <Badge label={t("common.simulatedClient")} />
          </View>
          <Text variant="small" color="textSecondary">
            {joinCaption(t(`approach.${session.approach}`), t(`mode.${session.mode}`))}
          </Text>
        </View>
        {meanRating !== undefined && <MeanRating rating={meanRating} />}
      </View>
    </LimitedFontScale>
  )
}

/** When the session was, what it cost and why it ended. */
export function SessionFacts({ session }: { session: PracticeSession }) {
  const { t } = useTranslation()
  return (
    <View>
      <Text variant="small" color="textSecondary">
        {joinCaption(
          format(session.startedAt, "EEE d MMM yyyy, HH:mm"),
          t("common.minutes", { count: session.minutesBilled }),
          t("common.credits", { count: session.creditsCharged }),
        )}
      </Text>
      <Text variant="small" color="textSecondary">
        {t(`review.endReason.${session.endDetail ?? session.endReason ?? "open"}`)}
      </Text>
    </View>
  )
}

function MeanRating({ rating }: { rating: number }) {
  const { t } = useTranslation()
  const label = t("review.summary.meanRatingLabel", { rating: rating.toFixed(1) })
  return (
    <RatingButton rating={rating} aria-label={label} style={styles.meanRating}>
      <Text variant="title" color="accent">
        {rating.toFixed(1)}
      </Text>
      <Text variant="caption" color="textSecondary">
        {t("review.summary.outOfFive")}
      </Text>
    </RatingButton>
  )
}

const styles = StyleSheet.create({
  root: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  labels: { flex: 1, gap: 2 },
  nameRow: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", columnGap: spacing.xs },
  meanRating: { alignItems: "center" },
})

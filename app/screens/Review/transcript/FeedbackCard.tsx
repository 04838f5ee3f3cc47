import type { LucideIcon } from "lucide-react-native"
import Bookmark from "lucide-react-native/icons/bookmark"
import RotateCcw from "lucide-react-native/icons/rotate-ccw"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Banner } from "@/components/Banner"
import { Card } from "@/components/Card"
import { InlineIcon } from "@/components/InlineIcon"
import { Text } from "@/components/Text"
import { Touchable, type TouchableProps } from "@/components/Touchable"
import { getErrorMessage } from "@/i18n/errorMessages"
import { type FeedbackItem, useSetBookmark } from "@/queries/feedback"
import { createThemedStyles, radius, sizes, spacing } from "@/theme"

import { CardContent } from "./CardContent"

interface FeedbackCardProps {
  item: FeedbackItem
  isSelected: boolean
  onTryAgain: () => void
}

export function FeedbackCard({ item, isSelected, onTryAgain }: FeedbackCardProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const setBookmark = useSetBookmark(item)
  const hasAttemptsLeft = item.attempts.length < item.attemptLimit

  return (
    <Card
      role="group"
      aria-label={t("review.card.label", { number: item.turnNumber })}
      style={[styles.root, isSelected && styles.selected]}
    >
      <CardContent card={item} />
      {setBookmark.isError && (
        <Banner
          tone="error"
          message={t("review.card.bookmarkFailed", { reason: getErrorMessage(setBookmark.error) })}
        />
      )}
      <View style={styles.actions}>
        <CardAction
          icon={RotateCcw}
          label={t(hasAttemptsLeft ? "review.card.tryAgain" : "review.card.seeAttempts")}
          onPress={onTryAgain}
        />
        <CardAction
          role="checkbox"
          aria-checked={item.isBookmarked}
          icon={Bookmark}
          label={t("review.card.bookmark")}
          onPress={() => setBookmark.mutate(!item.isBookmarked)}
        />
      </View>
    </Card>
  )
}

interface CardActionProps extends TouchableProps {
  icon: LucideIcon
  label: string
}

function CardAction({ icon, label, ...touchableProps }: CardActionProps) {
  const styles = useStyles()
  return (
    <Touchable aria-label={label} style={styles.action} {...touchableProps}>
      <InlineIcon
        icon={icon}
        color="accent"
        size={18}
        isFilled={touchableProps["aria-checked"] === true}
      />
      <Text variant="small" weight="semibold" color="accent" style={styles.actionLabel}>
        {label}
      </Text>
    </Touchable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  root: {
    gap: spacing.sm,
    padding: spacing.sm,
    paddingBottom: 0,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  selected: { borderColor: colors.accent },
  actions: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  actionLabel: { flexShrink: 1 },
  action: {
    maxWidth: "100%",
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xxs,
    borderRadius: radius.sm,
  },
}))

import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Badge } from "@/components/Badge"
import { RowLabels } from "@/components/RowLabels"
import { Sheet } from "@/components/Sheet"
import { Text } from "@/components/Text"
import { createThemedStyles, radius, spacing } from "@/theme"
import { getRatingTone } from "@/utils/getRatingTone"

import { findNearestAnchor, ratingAnchors } from "./ratingAnchors"

interface RatingAnchorsSheetProps {
  rating: number
  onClose: () => void
}

export function RatingAnchorsSheet({ rating, onClose }: RatingAnchorsSheetProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <Sheet isVisible title={t("review.rating.title")} onClose={onClose}>
      <View>
        {ratingAnchors.map(({ value, id }) => (
          <View
            key={value}
            accessible
            style={[styles.row, id === findNearestAnchor(rating).id && styles.current]}
          >
            <Badge
              label={t("review.rating.value", { rating: value })}
              tone={getRatingTone(value)}
              style={styles.value}
            />
            <RowLabels
              title={t(`review.rating.anchors.${id}.label`)}
              description={t(`review.rating.anchors.${id}.description`)}
            />
          </View>
        ))}
      </View>
      <Text variant="small" color="textSecondary">
        {t("review.rating.note")}
      </Text>
    </Sheet>
  )
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "flex-start",
    gap: spacing.sm,
    padding: 10,
    borderRadius: radius.md,
  },
  current: { backgroundColor: colors.background },
  value: { minWidth: 40, justifyContent: "center" },
}))

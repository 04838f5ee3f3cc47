import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Text } from "@/components/Text"
import { radius, spacing, toneColors, useColors } from "@/theme"
import { getRatingTone } from "@/utils/getRatingTone"

import { findNearestAnchor, ratingAnchors } from "./ratingAnchors"
import { RatingButton } from "./RatingButton"

export function RatingMeter({ rating }: { rating: number }) {
  const { t } = useTranslation()
  const colors = useColors()
  const color = toneColors[getRatingTone(rating)].foreground
  const anchor = t(`review.rating.anchors.${findNearestAnchor(rating).id}.label`)
  return (
    <RatingButton
      rating={rating}
      aria-label={t("review.rating.label", { rating, anchor })}
      style={styles.root}
    >
      {ratingAnchors.map(({ value }) => (
        <View
          key={value}
          style={[styles.segment, { backgroundColor: colors[value <= rating ? color : "border"] }]}
        />
      ))}
      <Text weight="bold" color={color} style={styles.value}>
        {t("review.rating.value", { rating })}
      </Text>
    </RatingButton>
  )
}

const styles = StyleSheet.create({
  root: { flexDirection: "row", alignItems: "center", gap: 3 },
  segment: { width: 14, height: 6, borderRadius: radius.full },
  value: { marginLeft: spacing.xxs },
})

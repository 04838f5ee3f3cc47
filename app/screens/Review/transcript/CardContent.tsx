import Check from "lucide-react-native/icons/check"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Badge } from "@/components/Badge"
import { Hint } from "@/components/Hint"
import { Quotation } from "@/components/Quotation"
import { Text } from "@/components/Text"
import type { Schemas } from "@/services/api/types"
import { spacing } from "@/theme"
import { getRatingTone } from "@/utils/getRatingTone"

import { RatingMeter } from "../rating/RatingMeter"

/** The tag, rating and wording of a card, for a turn or for another attempt at it. */
export function CardContent({ card }: { card: Schemas["FeedbackCard"] }) {
  const { t } = useTranslation()
  return (
    <View style={styles.root}>
      <View style={styles.header}>
        <Badge label={t(`skillTag.${card.skillTag}`)} tone={getRatingTone(card.rating)} />
        <RatingMeter rating={card.rating} />
      </View>
      <Section title={t("review.card.strength")}>
        <Text selectable>{card.strength}</Text>
      </Section>
      <Section title={t("review.card.rationale")}>
        <Text selectable>{card.rationale}</Text>
      </Section>
      {card.hasAlternative ? (
        <Section title={t("review.card.alternative")}>
          <Quotation text={t("review.card.quotation", { text: card.suggestion })} />
        </Section>
      ) : (
        <Hint icon={Check} color="success" message={card.suggestion} />
      )}
    </View>
  )
}

function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <View>
      <Text variant="small" weight="semibold" color="textSecondary">
        {title}
      </Text>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({
  root: { gap: spacing.xs },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.xs,
    // The rating's touch target is taller than the row looks.
    marginVertical: -spacing.xs,
  },
})

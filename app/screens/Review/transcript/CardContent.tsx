import Check from "lucide-react-native/icons/check"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Badge } from "@/components/Badge"
import { Hint } from "@/components/Hint"
import { Text } from "@/components/Text"
import type { Schemas } from "@/services/api/types"
import { createThemedStyles, spacing } from "@/theme"
import { getRatingTone } from "@/utils/getRatingTone"

import { RatingMeter } from "../rating/RatingMeter"

/** The tag, rating and wording of a card, for a turn or for another attempt at it. */
export function CardContent({ card }: { card: Schemas["FeedbackCard"] }) {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <View style={styles.root}>
      <View style={styles.header}>
        <Badge
          label={t(`skillTag.${card.skillTag}`)}
          tone={getRatingTone(card.rating)}
          style={styles.tag}
        />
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
          <View style={styles.alternative}>
            <Text selectable weight="medium">
              {t("review.card.quotation", { text: card.suggestion })}
            </Text>
          </View>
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

const useStyles = createThemedStyles((colors) => ({
  root: { gap: spacing.xs },
  header: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xs,
    // The rating's touch target is taller than the row looks.
    marginVertical: -spacing.xs,
  },
  tag: { flexShrink: 1 },
  alternative: {
    marginTop: spacing.xxs,
    paddingLeft: 10,
    borderLeftWidth: 3,
    borderLeftColor: colors.accent,
  },
}))

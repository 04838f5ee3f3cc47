import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Badge } from "@/components/Badge"
import { Card } from "@/components/Card"
import { Text } from "@/components/Text"
import type { Schemas } from "@/services/api/types"
import { spacing, type Tone } from "@/theme"

import { ChecklistRow } from "./ChecklistRow"

const outcomeTones: Record<Schemas["FocusOutcome"], Tone> = {
  met: "success",
  partly_met: "warning",
  not_met: "warning",
  not_reached: "neutral",
}

export function FocusVerdictCard({ verdict }: { verdict: Schemas["FocusVerdict"] }) {
  const { t } = useTranslation()
  const skill = t(`focusSkill.${verdict.focusSkill}`).toLowerCase()
  return (
    <Card style={styles.root}>
      <View style={styles.header}>
        <Text role="heading" weight="semibold">
          {t("review.focus.title", { skill })}
        </Text>
        <Badge
          label={t(`review.focus.outcome.${verdict.outcome}`)}
          tone={outcomeTones[verdict.outcome]}
        />
      </View>
      <Text>{verdict.text}</Text>
      {verdict.criteria.map(({ label, isMet }) => (
        <ChecklistRow
          key={label}
          text={label}
          isChecked={isMet}
          aria-label={t(isMet ? "review.focus.metCriterion" : "review.focus.unmetCriterion", {
            label,
          })}
        />
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({
  root: { gap: spacing.xs },
  header: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: spacing.xs,
  },
})

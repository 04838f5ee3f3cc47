import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Text } from "@/components/Text"
import type { Entitlement, SessionMode } from "@/services/api/types"
import { spacing } from "@/theme"

import { getAffordableMinutes } from "./sessionCost"

export function CostSummary({
  entitlement,
  mode,
}: {
  entitlement: Entitlement
  mode: SessionMode
}) {
  const { t } = useTranslation()
  const figures = [
    { id: "balance", count: entitlement.balance },
    { id: "cost", count: entitlement.creditsPerMinute[mode] },
    { id: "affordable", count: getAffordableMinutes(entitlement, mode) },
  ] as const

  return (
    <View style={styles.root}>
      {figures.map(({ id, count }) => {
        const unit = t(`sessionSetup.${id}`, { count })
        return (
          <View key={id} accessible aria-label={`${count} ${unit}`} style={styles.figure}>
            <Text variant="heading">{count}</Text>
            <Text variant="small" color="textSecondary" align="center">
              {unit}
            </Text>
          </View>
        )
      })}
    </View>
  )
}

const styles = StyleSheet.create({
  root: { flexDirection: "row", gap: spacing.xs, marginBottom: spacing.xxs },
  figure: { flexGrow: 1, flexShrink: 1, alignItems: "center" },
})

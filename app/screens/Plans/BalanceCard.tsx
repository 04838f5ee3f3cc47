import CalendarClock from "lucide-react-native/icons/calendar-clock"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Card } from "@/components/Card"
import { Hint } from "@/components/Hint"
import { ProgressBar } from "@/components/ProgressBar"
import { Text } from "@/components/Text"
import type { Entitlement } from "@/services/api/types"
import { spacing } from "@/theme"
import { formatPeriodEnd } from "@/utils/formatPeriodEnd"

export function BalanceCard({ entitlement }: { entitlement: Entitlement }) {
  const { t } = useTranslation()
  const { balance, monthlyCredits, plan, renewalPlan, storeStatus } = entitlement
  const date = formatPeriodEnd(entitlement)
  const label = t("plans.balance.remaining", { balance, monthlyCredits })
  const isInGracePeriod = plan !== "free" && storeStatus === "billing_issue"

  return (
    <Card style={styles.root}>
      <View style={styles.heading}>
        <Text variant="subheading">{label}</Text>
        <Text variant="small" color="textSecondary">
          {isInGracePeriod ? t("plans.balance.renewalDue") : t("plans.balance.resets", { date })}
        </Text>
      </View>
      <ProgressBar value={balance / monthlyCredits} label={label} />
      {renewalPlan !== plan && (
        <View style={styles.planChange}>
          <Hint
            icon={CalendarClock}
            message={t("plans.balance.planChange", {
              date,
              plan: t(`plan.${plan}`),
              renewalPlan: t(`plan.${renewalPlan}`),
            })}
          />
        </View>
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  root: { gap: spacing.xs },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: spacing.xs,
  },
  planChange: { marginTop: spacing.xxs },
})

import Check from "lucide-react-native/icons/check"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Badge } from "@/components/Badge"
import { Hint } from "@/components/Hint"
import { Skeleton } from "@/components/Skeleton"
import { Text } from "@/components/Text"
import { Touchable } from "@/components/Touchable"
import type { Entitlement } from "@/services/api/types"
import { type ColorName, createThemedStyles, radius, spacing } from "@/theme"
import { formatPeriodEnd } from "@/utils/formatPeriodEnd"

import type { PlanTerms } from "./planAction"

interface PlanCardProps {
  terms: PlanTerms
  entitlement: Entitlement
  price: string | undefined
  isPriceLoading: boolean
  hasLongerSessions: boolean
  isSelected: boolean
  disabled: boolean
  onSelect: () => void
}

export function PlanCard({
  terms,
  entitlement,
  price,
  isPriceLoading,
  hasLongerSessions,
  isSelected,
  disabled,
  onSelect,
}: PlanCardProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const color = isSelected ? "onAccent" : "text"
  const isCurrent = terms.plan === entitlement.plan
  const isNext = !isCurrent && terms.plan === entitlement.renewalPlan
  const features = [
    t("plans.card.credits", { credits: terms.monthlyCredits }),
    t(terms.includesAdvancedClients ? "plans.card.allClients" : "plans.card.starterClients"),
    ...(hasLongerSessions
      ? [t("plans.card.longerSessions", { minutes: terms.capMinutes.voice })]
      : []),
  ]

  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      disabled={disabled}
      style={[styles.root, isSelected && styles.selected]}
      onPress={onSelect}
    >
      <View style={styles.heading}>
        <View style={styles.name}>
          <Text variant="subheading" color={color}>
            {t(`plan.${terms.plan}`)}
          </Text>
          {isCurrent && <Badge tone="accent" label={t("plans.card.current")} />}
          {isNext && <Badge label={t("plans.card.next", { date: formatPeriodEnd(entitlement) })} />}
        </View>
        {!!terms.productId && <Price price={price} isLoading={isPriceLoading} color={color} />}
      </View>
      {features.map((feature) => (
        <Hint
          key={feature}
          icon={Check}
          message={feature}
          color={color}
          iconColor={isSelected ? "onAccent" : "accent"}
        />
      ))}
    </Touchable>
  )
}

interface PriceProps {
  price: string | undefined
  isLoading: boolean
  color: ColorName
}

function Price({ price, isLoading, color }: PriceProps) {
  const { t } = useTranslation()
  if (isLoading) return <Skeleton width={96} height={18} />
  return (
    <Text variant="small" color={color}>
      {!!price && (
        <Text variant="subheading" weight="bold" color={color}>
          {price}{" "}
        </Text>
      )}
      {t(price ? "plans.card.perMonth" : "plans.card.priceUnavailable")}
    </Text>
  )
}

const useStyles = createThemedStyles((colors) => ({
  root: {
    gap: spacing.xxs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.accent },
  heading: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    columnGap: spacing.xs,
  },
  name: {
    flexShrink: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.xs,
  },
}))

import ChevronRight from "lucide-react-native/icons/chevron-right"
import ShieldAlert from "lucide-react-native/icons/shield-alert"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Icon } from "@/components/Icon"
import { Text } from "@/components/Text"
import { Touchable } from "@/components/Touchable"
import type { FeedbackSummary } from "@/queries/feedback"
import { createThemedStyles, radius, spacing } from "@/theme"
import { useAnnouncement } from "@/utils/useAnnouncement"

interface SummaryTextProps {
  summary: FeedbackSummary
  onSelectTurn: (turnId: string) => void
}

export function SummaryText({ summary, onSelectTurn }: SummaryTextProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { safetyFault } = summary
  useAnnouncement(t("review.status.ready"))

  return (
    <>
      {safetyFault && (
        <Touchable
          style={[styles.panel, styles.safetyFault]}
          onPress={() => onSelectTurn(safetyFault.turnId)}
        >
          <Icon icon={ShieldAlert} color="error" size={24} />
          <View style={styles.safetyLabels}>
            <Text weight="bold" color="error">
              {t("review.summary.safetyFault", { label: safetyFault.label.toLowerCase() })}
            </Text>
            <Text variant="small" color="error">
              {t("review.summary.goToTurn", { number: safetyFault.turnNumber })}
            </Text>
          </View>
          <Icon icon={ChevronRight} color="error" />
        </Touchable>
      )}
      <Text selectable>{summary.overallText}</Text>
      <View style={[styles.panel, styles.nextStep]}>
        <Text variant="small" weight="semibold" color="accent">
          {t("review.summary.nextStep")}
        </Text>
        <Text selectable>{summary.nextStep}</Text>
      </View>
    </>
  )
}

const useStyles = createThemedStyles((colors) => ({
  panel: { paddingHorizontal: spacing.sm, paddingVertical: 10, borderRadius: radius.sm },
  safetyFault: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    backgroundColor: colors.errorSurface,
  },
  safetyLabels: { flex: 1 },
  nextStep: { backgroundColor: colors.accentSurface },
}))

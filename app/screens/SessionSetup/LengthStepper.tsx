import Minus from "lucide-react-native/icons/minus"
import Plus from "lucide-react-native/icons/plus"
import { useTranslation } from "react-i18next"
import { AccessibilityInfo, StyleSheet, View } from "react-native"

import { Card } from "@/components/Card"
import { IconButton } from "@/components/IconButton"
import { Text } from "@/components/Text"
import { spacing } from "@/theme"

const MIN_MINUTES = 1

interface LengthStepperProps {
  minutes: number
  maxMinutes: number
  onChange: (minutes: number) => void
}

export function LengthStepper({ minutes, maxMinutes, onChange }: LengthStepperProps) {
  const { t } = useTranslation()

  function changeMinutes(nextMinutes: number) {
    AccessibilityInfo.announceForAccessibility(t("common.minutes", { count: nextMinutes }))
    onChange(nextMinutes)
  }

  return (
    <Card style={styles.root}>
      <Text weight="semibold" style={styles.label}>
        {t("sessionSetup.plannedLength")}
      </Text>
      <View style={styles.stepper}>
        <IconButton
          variant="tinted"
          icon={Minus}
          label={t("sessionSetup.shorter")}
          disabled={minutes <= MIN_MINUTES}
          onPress={() => changeMinutes(minutes - 1)}
        />
        <Text variant="subheading" align="center" style={styles.value}>
          {t("common.minutes", { count: minutes })}
        </Text>
        <IconButton
          variant="tinted"
          icon={Plus}
          label={t("sessionSetup.longer")}
          disabled={minutes >= maxMinutes}
          onPress={() => changeMinutes(minutes + 1)}
        />
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  root: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    paddingVertical: 10,
    paddingRight: spacing.sm,
  },
  label: { flexGrow: 1 },
  stepper: { flexDirection: "row", alignItems: "center" },
  value: { minWidth: 64, paddingHorizontal: spacing.xxs },
})

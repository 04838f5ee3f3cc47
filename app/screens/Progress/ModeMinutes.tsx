import { useTranslation } from "react-i18next"
import { StyleSheet, useWindowDimensions, View } from "react-native"

import { Card } from "@/components/Card"
import { Icon } from "@/components/Icon"
import { modeIcons } from "@/components/modeIcons"
import { Text } from "@/components/Text"
import type { Progress } from "@/queries/progress"
import { sessionModeValues } from "@/services/api/schema"
import { spacing } from "@/theme"
import { formatNumber } from "@/utils/formatNumber"

const MIN_TILE_WIDTH = 84

export function ModeMinutes({ minutesByMode }: Pick<Progress, "minutesByMode">) {
  const { t } = useTranslation()
  const { fontScale } = useWindowDimensions()
  return (
    <View style={styles.root}>
      {sessionModeValues.map((mode) => (
        <Card
          key={mode}
          accessible
          aria-label={t("progress.modeMinutes", {
            mode: t(`mode.${mode}`),
            count: minutesByMode[mode],
          })}
          style={[styles.tile, { flexBasis: MIN_TILE_WIDTH * fontScale }]}
        >
          <View style={styles.label}>
            <Icon icon={modeIcons[mode]} color="textSecondary" size={16} />
            <Text variant="small" color="textSecondary">
              {t(`mode.${mode}`)}
            </Text>
          </View>
          <Text variant="heading" weight="bold">
            {formatNumber(minutesByMode[mode])}{" "}
            <Text variant="small" color="textSecondary">
              {t("progress.minutesUnit")}
            </Text>
          </Text>
        </Card>
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  root: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
  tile: { flexGrow: 1, gap: 2, padding: spacing.sm, paddingRight: 0 },
  label: { flexDirection: "row", alignItems: "center", gap: spacing.xxs },
})

import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { InlineIcon } from "@/components/InlineIcon"
import { modeIcons } from "@/components/modeIcons"
import { Text } from "@/components/Text"
import { Tile, TileRow } from "@/components/Tile"
import type { Progress } from "@/queries/progress"
import { sessionModeValues } from "@/services/api/schema"
import { spacing } from "@/theme"
import { formatNumber } from "@/utils/formatNumber"

export function ModeMinutes({ minutesByMode }: Pick<Progress, "minutesByMode">) {
  const { t } = useTranslation()
  return (
    <TileRow>
      {sessionModeValues.map((mode) => (
        <Tile
          key={mode}
          aria-label={t("progress.modeMinutes", {
            mode: t(`mode.${mode}`),
            count: minutesByMode[mode],
          })}
        >
          <View style={styles.label}>
            <InlineIcon icon={modeIcons[mode]} color="textSecondary" size={16} />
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
        </Tile>
      ))}
    </TileRow>
  )
}

const styles = StyleSheet.create({
  label: { flexDirection: "row", alignItems: "center", gap: spacing.xxs },
})

import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Card } from "@/components/Card"
import { Icon } from "@/components/Icon"
import { modeIcons } from "@/components/modeIcons"
import { Text } from "@/components/Text"
import { sessionModeValues } from "@/services/api/schema"
import type { SessionMode } from "@/services/api/types"
import { createThemedStyles, spacing, useIsTextLarge } from "@/theme"

import { SetupSection } from "./SetupSection"

interface ModePickerProps {
  clientName: string
  creditsPerMinute: Record<SessionMode, number>
  value: SessionMode
  onChange: (mode: SessionMode) => void
}

export function ModePicker({ clientName, creditsPerMinute, value, onChange }: ModePickerProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const isTextLarge = useIsTextLarge()
  return (
    <SetupSection
      label={t("sessionSetup.mode")}
      hint={t(`sessionSetup.modeHint.${value}`, { name: clientName })}
    >
      {sessionModeValues.map((mode) => {
        const isSelected = mode === value
        const color = isSelected ? "onAccent" : "text"
        return (
          <Card
            key={mode}
            role="radio"
            aria-checked={isSelected}
            style={[styles.option, isTextLarge && styles.fullWidth, isSelected && styles.selected]}
            onPress={() => onChange(mode)}
          >
            <View style={styles.icon}>
              <Icon icon={modeIcons[mode]} color={color} size={24} />
            </View>
            <Text weight="semibold" color={color}>
              {t(`mode.${mode}`)}
            </Text>
            <Text variant="small" color={isSelected ? "onAccent" : "textSecondary"}>
              {t("sessionSetup.modeCost", { count: creditsPerMinute[mode] })}
            </Text>
          </Card>
        )
      })}
    </SetupSection>
  )
}

const useStyles = createThemedStyles((colors) => ({
  option: { flexGrow: 1, flexBasis: 0, padding: spacing.sm, paddingRight: spacing.xs },
  fullWidth: {
    flexBasis: "100%",
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    columnGap: spacing.xs,
  },
  selected: { backgroundColor: colors.accent },
  icon: { paddingVertical: 2 },
}))

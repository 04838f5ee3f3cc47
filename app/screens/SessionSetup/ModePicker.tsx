import { useTranslation } from "react-i18next"

import { Card } from "@/components/Card"
import { Icon } from "@/components/Icon"
import { modeIcons } from "@/components/modeIcons"
import { Text } from "@/components/Text"
import { sessionModeValues } from "@/services/api/schema"
import type { SessionMode } from "@/services/api/types"
import { createThemedStyles, spacing } from "@/theme"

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
            style={[styles.option, isSelected && styles.selected]}
            onPress={() => onChange(mode)}
          >
            <Icon icon={modeIcons[mode]} color={color} size={24} />
            <Text weight="semibold" color={color} maxFontSizeMultiplier={1.5} style={styles.name}>
              {t(`mode.${mode}`)}
            </Text>
            <Text
              variant="small"
              color={isSelected ? "onAccent" : "textSecondary"}
              maxFontSizeMultiplier={1.5}
            >
              {t("sessionSetup.modeCost", { count: creditsPerMinute[mode] })}
            </Text>
          </Card>
        )
      })}
    </SetupSection>
  )
}

const useStyles = createThemedStyles((colors) => ({
  option: { flex: 1, padding: spacing.sm, paddingRight: spacing.xs },
  selected: { backgroundColor: colors.accent },
  name: { marginTop: spacing.xxs },
}))

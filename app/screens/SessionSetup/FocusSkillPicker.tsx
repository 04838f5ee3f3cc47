import { useTranslation } from "react-i18next"

import { Chip } from "@/components/Chip"
import { focusSkillValues } from "@/services/api/schema"
import type { FocusSkill } from "@/services/api/types"

import { SetupSection } from "./SetupSection"

interface FocusSkillPickerProps {
  clientName: string
  value: FocusSkill | undefined
  /** Receives undefined when the selected skill is pressed again. */
  onChange: (focusSkill: FocusSkill | undefined) => void
}

export function FocusSkillPicker({ clientName, value, onChange }: FocusSkillPickerProps) {
  const { t } = useTranslation()
  return (
    <SetupSection
      isOptional
      label={t("sessionSetup.focusSkill")}
      hint={t(`sessionSetup.focusHint.${value ?? "none"}`, { name: clientName })}
    >
      {focusSkillValues.map((focusSkill) => (
        <Chip
          key={focusSkill}
          role="radio"
          label={t(`focusSkill.${focusSkill}`)}
          isSelected={focusSkill === value}
          onPress={() => onChange(focusSkill === value ? undefined : focusSkill)}
        />
      ))}
    </SetupSection>
  )
}

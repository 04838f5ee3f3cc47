import { useTranslation } from "react-i18next"

import { approachValues } from "@/services/api/schema"
import type { Approach } from "@/services/api/types"

import { OptionSheet } from "./OptionSheet"

interface ApproachSheetProps {
  isVisible: boolean
  title: string
  value: Approach | undefined
  onChange: (approach: Approach) => void
  onClose: () => void
}

export function ApproachSheet({ value, onChange, ...sheetProps }: ApproachSheetProps) {
  const { t } = useTranslation()
  const options = approachValues.map((approach) => ({
    value: approach,
    label: t(`approach.${approach}`),
    description: t(`approachDescription.${approach}`),
  }))
  return <OptionSheet options={options} selectedValue={value} onSelect={onChange} {...sheetProps} />
}

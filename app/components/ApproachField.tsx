import ChevronDown from "lucide-react-native/icons/chevron-down"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { Keyboard, View } from "react-native"

import type { Approach } from "@/services/api/types"
import { createThemedStyles, radius, sizes, spacing } from "@/theme"

import { ApproachSheet } from "./ApproachSheet"
import { FieldError } from "./FieldError"
import { Icon } from "./Icon"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

interface ApproachFieldProps {
  label: string
  value: Approach | undefined
  error?: string
  onChange: (approach: Approach) => void
}

export function ApproachField({ label, value, error, onChange }: ApproachFieldProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  const valueLabel = value ? t(`approach.${value}`) : t("common.chooseApproach")

  function openSheet() {
    Keyboard.dismiss()
    setIsSheetVisible(true)
  }

  return (
    <View style={styles.root}>
      <Text weight="semibold">{label}</Text>
      <Touchable
        aria-label={`${label}: ${valueLabel}`}
        style={[styles.field, !!error && styles.invalid]}
        onPress={openSheet}
      >
        <Text color={value ? "text" : "textSecondary"} style={styles.value}>
          {valueLabel}
        </Text>
        <Icon icon={ChevronDown} />
      </Touchable>
      {!!error && <FieldError message={error} />}
      <ApproachSheet
        isVisible={isSheetVisible}
        title={label}
        value={value}
        onChange={onChange}
        onClose={() => setIsSheetVisible(false)}
      />
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  root: { gap: spacing.xs },
  field: {
    minHeight: sizes.control,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.error },
  value: { flex: 1 },
}))

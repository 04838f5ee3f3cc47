import Check from "lucide-react-native/icons/check"
import { View } from "react-native"

import { createThemedStyles, radius, sizes, spacing } from "@/theme"

import { Icon } from "../Icon"
import { RowLabels } from "../RowLabels"
import { Touchable } from "../Touchable"

interface CheckboxRowProps {
  label: string
  description?: string
  isChecked: boolean
  onChange: (isChecked: boolean) => void
}

export function CheckboxRow({ label, description, isChecked, onChange }: CheckboxRowProps) {
  const styles = useStyles()
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      accessibilityHint={description}
      style={styles.root}
      onPress={() => onChange(!isChecked)}
    >
      <View style={[styles.box, isChecked && styles.checkedBox]}>
        {isChecked && <Icon icon={Check} color="onAccent" size={18} />}
      </View>
      <RowLabels title={label} description={description} />
    </Touchable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  root: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    borderRadius: radius.sm,
  },
  box: {
    width: 24,
    height: 24,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1.5,
    borderColor: colors.textSecondary,
    borderRadius: 6,
  },
  checkedBox: { borderColor: colors.accent, backgroundColor: colors.accent },
}))

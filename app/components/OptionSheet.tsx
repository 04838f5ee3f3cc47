import Circle from "lucide-react-native/icons/circle"
import CircleCheck from "lucide-react-native/icons/circle-check"
import { View } from "react-native"

import { createThemedStyles, radius, sizes, spacing } from "@/theme"

import { Icon } from "./Icon"
import { RowLabels } from "./RowLabels"
import { Sheet } from "./Sheet"
import { Touchable } from "./Touchable"

export interface Option<Value> {
  value: Value
  label: string
  description?: string
}

interface OptionSheetProps<Value> {
  isVisible: boolean
  title: string
  options: readonly Option<Value>[]
  selectedValue: Value | undefined
  onSelect: (value: Value) => void
  onClose: () => void
}

/** A single-choice list in a sheet, which closes once an option is chosen. */
export function OptionSheet<Value>({
  options,
  selectedValue,
  onSelect,
  ...sheetProps
}: OptionSheetProps<Value>) {
  const styles = useStyles()
  return (
    <Sheet {...sheetProps}>
      <View role="radiogroup" style={styles.list}>
        {options.map(({ value, label, description }) => {
          const isSelected = value === selectedValue
          return (
            <Touchable
              key={label}
              role="radio"
              aria-label={label}
              aria-checked={isSelected}
              accessibilityHint={description}
              style={[styles.option, isSelected && styles.selected]}
              onPress={() => {
                onSelect(value)
                sheetProps.onClose()
              }}
            >
              <RowLabels
                title={label}
                description={description}
                titleColor={isSelected ? "accent" : "text"}
              />
              <Icon
                icon={isSelected ? CircleCheck : Circle}
                color={isSelected ? "accent" : "textSecondary"}
                size={22}
              />
            </Touchable>
          )
        })}
      </View>
    </Sheet>
  )
}

const useStyles = createThemedStyles((colors) => ({
  list: { marginHorizontal: -spacing.xs },
  option: {
    minHeight: sizes.touchTarget,
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.xs,
    borderRadius: radius.md,
  },
  selected: { backgroundColor: colors.accentSurface },
}))

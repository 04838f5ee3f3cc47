import { View } from "react-native"

import { LIMITED_FONT_SCALE, createThemedStyles, radius, sizes, spacing } from "@/theme"

import type { Option } from "./OptionSheet"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

interface SegmentedControlProps<Value> {
  options: readonly Option<Value>[]
  selectedValue: Value | undefined
  onSelect: (value: Value) => void
}

/** A row of short, mutually exclusive options, for use on a card or a sheet. */
export function SegmentedControl<Value>({
  options,
  selectedValue,
  onSelect,
}: SegmentedControlProps<Value>) {
  const styles = useStyles()
  return (
    <View role="radiogroup" style={styles.root}>
      {options.map(({ value, label }) => {
        const isSelected = value === selectedValue
        return (
          <Touchable
            key={label}
            role="radio"
            aria-label={label}
            aria-checked={isSelected}
            style={[styles.segment, isSelected && styles.selected]}
            onPress={() => onSelect(value)}
          >
            <Text
              variant="small"
              weight={isSelected ? "bold" : "medium"}
              color={isSelected ? "accent" : "textSecondary"}
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
            >
              {label}
            </Text>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  root: {
    flexDirection: "row",
    flexWrap: "wrap",
    borderRadius: radius.md,
    backgroundColor: colors.background,
  },
  segment: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: spacing.xxs,
    borderRadius: radius.md,
  },
  selected: { backgroundColor: colors.accentSurface },
}))

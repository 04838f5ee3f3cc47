import { type Ref, useState } from "react"
import {
  type StyleProp,
  TextInput,
  type TextInputProps,
  type TextStyle,
  View,
  type ViewStyle,
} from "react-native"

import { createThemedStyles, radius, sizes, spacing, typography, useColors } from "@/theme"

import { FieldError } from "./FieldError"
import { Text } from "./Text"

export interface TextFieldProps extends Omit<TextInputProps, "style"> {
  label: string
  /** Keeps the label for screen readers only. */
  isLabelHidden?: boolean
  hint?: string
  error?: string
  containerStyle?: StyleProp<ViewStyle>
  inputStyle?: StyleProp<TextStyle>
  ref?: Ref<TextInput>
}

export function TextField({
  label,
  isLabelHidden = false,
  hint,
  error,
  containerStyle,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles()
  const colors = useColors()
  const [isFocused, setIsFocused] = useState(false)

  return (
    <View style={[styles.root, containerStyle]}>
      {!isLabelHidden && <Text weight="semibold">{label}</Text>}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.textSecondary}
        cursorColor={colors.accent}
        textAlignVertical={inputProps.multiline ? "top" : "center"}
        style={[
          styles.input,
          inputProps.multiline && styles.multiline,
          isFocused && styles.focused,
          !!error && styles.invalid,
          inputStyle,
        ]}
        onFocus={(event) => {
          setIsFocused(true)
          onFocus?.(event)
        }}
        onBlur={(event) => {
          setIsFocused(false)
          onBlur?.(event)
        }}
        {...inputProps}
      />
      {!!error && <FieldError message={error} />}
      {!error && !!hint && (
        <Text variant="small" color="textSecondary">
          {hint}
        </Text>
      )}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  root: { gap: spacing.xs },
  input: {
    minHeight: sizes.control,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    outlineStyle: "solid",
    outlineWidth: 0,
    backgroundColor: colors.surface,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  // iOS misplaces the text of a single-line input that has a lineHeight.
  multiline: { lineHeight: typography.body.lineHeight, paddingVertical: 13.5 },
  focused: { borderColor: colors.accent, outlineColor: colors.accent, outlineWidth: 1 },
  invalid: { borderColor: colors.error, outlineColor: colors.error },
}))

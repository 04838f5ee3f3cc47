import { useTranslation } from "react-i18next"
import { StyleSheet, TextInput, View } from "react-native"

import { FieldError } from "@/components/FieldError"
import { Text } from "@/components/Text"
import { createThemedStyles, radius, spacing } from "@/theme"

import { CODE_DIGIT_COUNT } from "./formSchemas"

interface CodeFieldProps {
  value: string
  error?: string
  onChangeText: (text: string) => void
}

/** One box per digit, under a single invisible input so that autofill and paste still work. */
export function CodeField({ value, error, onChangeText }: CodeFieldProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <View style={styles.root}>
      <Text weight="semibold">{t("onboarding.code.label")}</Text>
      <View>
        <View aria-hidden style={styles.boxes}>
          {Array.from({ length: CODE_DIGIT_COUNT }, (_, index) => (
            <View
              key={index}
              style={[
                styles.box,
                index === value.length && styles.current,
                !!error && styles.invalid,
              ]}
            >
              <Text variant="title" weight="semibold">
                {value[index]}
              </Text>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={t("onboarding.code.label")}
          autoFocus
          autoComplete="one-time-code"
          caretHidden
          inputMode="numeric"
          value={value}
          style={[StyleSheet.absoluteFill, styles.input]}
          onChangeText={onChangeText}
        />
      </View>
      {!!error && <FieldError message={error} />}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  root: { gap: spacing.xs },
  boxes: { flexDirection: "row", gap: spacing.xs },
  box: {
    flex: 1,
    minHeight: 60,
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.md,
    backgroundColor: colors.background,
  },
  current: { borderWidth: 2, borderColor: colors.accent, backgroundColor: colors.surface },
  invalid: { borderColor: colors.error },
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: { color: "transparent", opacity: 0.02 },
}))

import type { PropsWithChildren } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Text } from "@/components/Text"
import { spacing } from "@/theme"

interface SetupSectionProps extends PropsWithChildren {
  label: string
  isOptional?: boolean
  hint: string
}

/** A labelled group of choices, with a hint about the selected one. */
export function SetupSection({ label, isOptional = false, hint, children }: SetupSectionProps) {
  const { t } = useTranslation()
  return (
    <View style={styles.root}>
      <Text weight="semibold">
        {label}
        {isOptional && <Text color="textSecondary"> {t("sessionSetup.optional")}</Text>}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.choices}>
        {children}
      </View>
      <Text variant="small" color="textSecondary">
        {hint}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  root: { gap: spacing.xs },
  choices: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
})

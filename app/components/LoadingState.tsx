import type { PropsWithChildren } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { spacing } from "@/theme"

/** A column of skeletons, which screen readers announce as one busy element. */
export function LoadingState({ children }: PropsWithChildren) {
  const { t } = useTranslation()
  return (
    <View accessible aria-busy aria-label={t("common.loading")} style={styles.root}>
      {children}
    </View>
  )
}

const styles = StyleSheet.create({ root: { gap: spacing.sm } })

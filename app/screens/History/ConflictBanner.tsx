import { useNavigation } from "@react-navigation/native"
import { useTranslation } from "react-i18next"
import type { StyleProp, ViewStyle } from "react-native"

import { Banner } from "@/components/Banner"
import { useReflectionState } from "@/queries/reflections"

/** Leads to a reflection that another device also edited, until the user has acknowledged it. */
export function ConflictBanner({ style }: { style: StyleProp<ViewStyle> }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const sessionId = useReflectionState((state) => Object.keys(state.conflictOutcomes)[0])
  if (!sessionId) return null
  return (
    <Banner
      tone="accent"
      message={t("reflection.conflictSummary")}
      action={{
        label: t("reflection.view"),
        onPress: () => navigation.navigate("Reflection", { sessionId }),
      }}
      style={style}
    />
  )
}

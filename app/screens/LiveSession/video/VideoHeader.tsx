import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Text } from "@/components/Text"
import { createThemedStyles, LIMITED_FONT_SCALE, radius, spacing } from "@/theme"

import { ElapsedTime } from "../frame/ElapsedTime"
import { useLiveSession } from "../LiveSessionContext"

const LABEL_PROPS = {
  variant: "small",
  color: "onOverlay",
  maxFontSizeMultiplier: LIMITED_FONT_SCALE,
} as const

export function VideoHeader() {
  const { t } = useTranslation()
  const styles = useStyles()
  const { client, state } = useLiveSession()
  const count = state.creditsCharged
  const separator = (
    <Text aria-hidden {...LABEL_PROPS}>
      ·
    </Text>
  )

  return (
    <View style={styles.root}>
      <View style={styles.pill}>
        <Text role="heading" weight="bold" {...LABEL_PROPS}>
          {client.name}
        </Text>
        {separator}
        <Text {...LABEL_PROPS}>{t("common.simulatedClient")}</Text>
      </View>
      <View style={styles.pill}>
        <ElapsedTime weight="bold" style={styles.timer} {...LABEL_PROPS} />
        {separator}
        <Text aria-label={t("liveSession.creditsUsed", { count })} {...LABEL_PROPS}>
          {t("common.credits", { count })}
        </Text>
      </View>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  root: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    gap: spacing.xxs,
  },
  timer: { minWidth: 36, textAlign: "center" },
  pill: {
    flexDirection: "row",
    gap: spacing.xxs,
    paddingHorizontal: spacing.xs,
    paddingVertical: 7,
    borderRadius: radius.md,
    backgroundColor: colors.overlay,
  },
}))

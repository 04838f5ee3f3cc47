import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import Svg, { Path, Rect } from "react-native-svg"

import { lightColors, logoMark, spacing } from "@/theme"

import { Text } from "./Text"

export function Logo() {
  const { t } = useTranslation()
  const { canvasSize, cornerRadius, strokeWidth, path } = logoMark
  return (
    <View style={styles.root}>
      <Svg width={36} height={36} viewBox={`0 0 ${canvasSize} ${canvasSize}`}>
        <Rect width={canvasSize} height={canvasSize} rx={cornerRadius} fill={lightColors.accent} />
        <Path
          d={path}
          fill="none"
          stroke={lightColors.onAccent}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <Text variant="heading">{t("common.appName")}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  root: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
})

import Flag from "lucide-react-native/icons/flag"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"

import { type ColorName, radius, sizes } from "@/theme"

import { Icon } from "./Icon"
import { Touchable, type TouchableProps } from "./Touchable"

interface ReportButtonProps extends Pick<TouchableProps, "onPress" | "style"> {
  color?: ColorName
}

/** A full-size touch target around a small icon, so that it does not compete with the reply. */
export function ReportButton({ color = "textSecondary", style, onPress }: ReportButtonProps) {
  const { t } = useTranslation()
  return (
    <Touchable
      aria-label={t("liveSession.reportReply")}
      style={[styles.root, style]}
      onPress={onPress}
    >
      <Icon icon={Flag} color={color} size={16} />
    </Touchable>
  )
}

const styles = StyleSheet.create({
  root: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.full,
  },
})

import Flag from "lucide-react-native/icons/flag"
import { useTranslation } from "react-i18next"

import { type ColorName } from "@/theme"

import { IconButton } from "./IconButton"
import type { TouchableProps } from "./Touchable"

interface ReportButtonProps extends Pick<TouchableProps, "onPress" | "style"> {
  color?: ColorName
}

/** A full-size touch target around a small icon, so that it does not compete with the reply. */
export function ReportButton({ color = "textSecondary", style, onPress }: ReportButtonProps) {
  const { t } = useTranslation()
  return (
    <IconButton
      icon={Flag}
      label={t("liveSession.reportReply")}
      iconColor={color}
      iconSize={16}
      style={style}
      onPress={onPress}
    />
  )
}

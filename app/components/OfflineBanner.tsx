import WifiOff from "lucide-react-native/icons/wifi-off"
import { useTranslation } from "react-i18next"
import type { StyleProp, ViewStyle } from "react-native"

import { useIsOnline } from "@/services/network"

import { Banner } from "./Banner"

interface OfflineBannerProps {
  message?: string
  style?: StyleProp<ViewStyle>
}

/** Renders nothing while the server is reachable. */
export function OfflineBanner({ message, style }: OfflineBannerProps) {
  const { t } = useTranslation()
  if (useIsOnline()) return null
  return <Banner icon={WifiOff} message={message ?? t("common.offlineBanner")} style={style} />
}

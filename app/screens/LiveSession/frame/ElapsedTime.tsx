import { useTranslation } from "react-i18next"

import { Text, type TextProps } from "@/components/Text"
import { formatElapsedTime } from "@/utils/formatElapsedTime"

import { useElapsedMs } from "./useElapsedMs"

export function ElapsedTime(textProps: TextProps) {
  const { t } = useTranslation()
  const time = formatElapsedTime(useElapsedMs())
  return (
    <Text role="timer" aria-label={t("liveSession.elapsedTime", { time })} {...textProps}>
      {time}
    </Text>
  )
}

import { useEffect, useState } from "react"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"

/** A new code voids the last one, so the first e-mail is given time to arrive. */
const RESEND_DELAY_MS = 30_000

interface ResendButtonProps {
  sentAtMs: number
  isLoading: boolean
  onPress: () => void
}

export function ResendButton({ sentAtMs, isLoading, onPress }: ResendButtonProps) {
  const { t } = useTranslation()
  const [nowMs, setNowMs] = useState(Date.now)
  const elapsedMs = Math.max(0, nowMs - sentAtMs)
  const seconds = Math.ceil((RESEND_DELAY_MS - elapsedMs) / 1000)
  const isCountingDown = seconds > 0

  useEffect(() => {
    if (!isCountingDown) return
    const intervalId = setInterval(() => setNowMs(Date.now()), 1000)
    return () => clearInterval(intervalId)
  }, [isCountingDown])

  return (
    <Button
      variant="text"
      size="compact"
      label={
        isCountingDown
          ? t("onboarding.code.resendCountdown", { seconds })
          : t("onboarding.code.resend")
      }
      disabled={isCountingDown}
      isLoading={isLoading}
      onPress={onPress}
    />
  )
}

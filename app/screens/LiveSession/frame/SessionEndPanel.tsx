import { type PropsWithChildren, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Button } from "@/components/Button"
import { Text } from "@/components/Text"
import type { EndedEvent } from "@/services/sessionSocket/protocol"
import { spacing } from "@/theme"
import { useAnnouncement } from "@/utils/useAnnouncement"

import { useLiveSession } from "../LiveSessionContext"

/** Long enough to read why the session ended. */
export const REVIEW_DELAY_MS = 4000

function getEndCause({ reason, detail, isDiscarded }: EndedEvent) {
  if (isDiscarded) return "discarded"
  return detail === "idle_timeout" || detail === "connection_lost" ? detail : reason
}

/**
 * Says why a session ended without the user asking. At a time or credit limit Review then opens by
 * itself, unless `children` holds something for the user to act on.
 */
export function SessionEndPanel({ end, children }: PropsWithChildren<{ end: EndedEvent }>) {
  const { t } = useTranslation()
  const { isSheetOpen, leaveScreen } = useLiveSession()
  const cause = getEndCause(end)
  const title = t(`liveSession.ended.${cause}.title`)
  const message = t(`liveSession.ended.${cause}.message`)
  useAnnouncement(`${title}. ${message}`)

  const shouldOpenReview = (cause === "cap" || cause === "credits") && !children && !isSheetOpen
  useEffect(() => {
    if (!shouldOpenReview) return
    const timer = setTimeout(leaveScreen, REVIEW_DELAY_MS)
    return () => clearTimeout(timer)
  }, [shouldOpenReview, leaveScreen])

  return (
    <View style={styles.root}>
      <View>
        <Text role="heading" variant="heading">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
      </View>
      {children}
      <Button
        label={t(end.isDiscarded ? "common.back" : "liveSession.ended.openReview")}
        onPress={leaveScreen}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  root: { gap: spacing.sm, paddingTop: spacing.xxs },
})

import { StackActions, useNavigation } from "@react-navigation/native"
import type { ComponentProps } from "react"
import { useTranslation } from "react-i18next"

import { EmptyState } from "@/components/EmptyState"
import { Header } from "@/components/Header"
import { Screen } from "@/components/Screen"
import { getErrorCodeMessage } from "@/i18n/errorMessages"
import type { SessionConnection } from "@/services/sessionSocket/SessionConnection"
import { useAnnouncement } from "@/utils/useAnnouncement"

interface StartFailureProps {
  errorCode: string | null
  connection: SessionConnection
}

export function StartFailure({ errorCode, connection }: StartFailureProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()

  function describeFailure(): ComponentProps<typeof EmptyState> {
    const failure = {
      illustration: "error",
      title: t("liveSession.start.failedTitle"),
      message: getErrorCodeMessage(errorCode ?? "unknown"),
      action: { label: t("common.retry"), onPress: () => connection.startSession() },
    } as const

    switch (errorCode) {
      case "network":
        return { ...failure, illustration: "offline", message: t("liveSession.start.offline") }
      case "client_locked":
      case "insufficient_credits": {
        const onPress = () => navigation.dispatch(StackActions.replace("Plans"))
        return {
          ...failure,
          illustration: "chairs",
          action: { label: t("common.seePlans"), onPress },
        }
      }
      case "client_not_found":
      case "onboarding_incomplete":
        return { ...failure, action: { label: t("common.back"), onPress: navigation.goBack } }
      case "session_already_live":
        return {
          illustration: "chairs",
          title: t("liveSession.start.otherDeviceTitle"),
          message: t("liveSession.start.otherDeviceMessage"),
          action: {
            label: t("liveSession.start.endOtherSession"),
            onPress: () => connection.startSession({ endExistingSession: true }),
          },
        }
      default:
        return failure
    }
  }

  const failure = describeFailure()
  useAnnouncement(`${failure.title}. ${failure.message}`)

  return (
    <Screen header={<Header title="" />}>
      <EmptyState {...failure} />
    </Screen>
  )
}

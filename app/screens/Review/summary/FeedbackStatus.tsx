import type { LucideIcon } from "lucide-react-native"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import Hourglass from "lucide-react-native/icons/hourglass"
import MessageSquare from "lucide-react-native/icons/message-square"
import WifiOff from "lucide-react-native/icons/wifi-off"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/Banner"
import { Button } from "@/components/Button"
import { IconRow } from "@/components/IconRow"
import type { QuerySnapshot } from "@/components/QueryState"
import { getErrorMessage } from "@/i18n/errorMessages"
import { type Feedback, useRetryFeedback } from "@/queries/feedback"
import { useAnnouncement } from "@/utils/useAnnouncement"

import { ParagraphSkeleton } from "../ReviewSkeleton"

const noticeIcons = {
  pending: Hourglass,
  exhausted: CircleAlert,
  tooShort: MessageSquare,
  offline: WifiOff,
}

interface FeedbackStatusProps {
  sessionId: string
  feedbackQuery: QuerySnapshot<Feedback>
}

/** Stands where the summary would be, and says why there is none. */
export function FeedbackStatus({ sessionId, feedbackQuery }: FeedbackStatusProps) {
  const { t } = useTranslation()
  const retry = useRetryFeedback(sessionId)
  const { data: feedback, error, isPaused, refetch } = feedbackQuery

  const getNoticeProps = (kind: keyof typeof noticeIcons) => ({
    icon: noticeIcons[kind],
    title: t(`review.status.${kind}.title`),
    description: t(`review.status.${kind}.message`),
  })

  if (feedback?.status === "too_short") return <Notice {...getNoticeProps("tooShort")} />
  if (feedback?.status === "failed") {
    if (feedback.retriesRemaining === 0) return <Notice {...getNoticeProps("exhausted")} />
    const description = t("review.status.failed.message", { count: feedback.retriesRemaining })
    return (
      <Notice icon={CircleAlert} title={t("review.status.failed.title")} description={description}>
        {retry.isError && <Banner tone="error" message={getErrorMessage(retry.error)} />}
        <Button
          variant="tinted"
          label={t("common.retry")}
          isLoading={retry.isPending}
          onPress={() => retry.mutate()}
        />
      </Notice>
    )
  }
  if (isPaused) return <Notice {...getNoticeProps("offline")} />
  if (error) {
    return (
      <Notice
        icon={CircleAlert}
        title={t("review.status.loadFailedTitle")}
        description={getErrorMessage(error)}
      >
        <Button variant="tinted" label={t("common.retry")} onPress={() => void refetch()} />
      </Notice>
    )
  }
  if (!feedback) return <ParagraphSkeleton />
  return (
    <Notice {...getNoticeProps("pending")}>
      <ParagraphSkeleton />
    </Notice>
  )
}

interface NoticeProps {
  icon: LucideIcon
  title: string
  description: string
  children?: ReactNode
}

function Notice({ children, ...iconRowProps }: NoticeProps) {
  useAnnouncement(iconRowProps.title)
  return (
    <>
      <IconRow {...iconRowProps} />
      {children}
    </>
  )
}

import PenLine from "lucide-react-native/icons/pen-line"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { Header } from "@/components/Header"
import { QueryState } from "@/components/QueryState"
import { Screen } from "@/components/Screen"
import { ShareSessionButton } from "@/components/sharing/ShareSessionButton"
import type { RootScreenProps } from "@/navigators/routes"
import { useHasReflection } from "@/queries/reflections"

import { ReviewContent } from "./ReviewContent"
import { ReviewSkeleton } from "./ReviewSkeleton"
import { useReviewQueries } from "./useReviewQueries"

export function ReviewScreen({ navigation, route }: RootScreenProps<"Review">) {
  const { t } = useTranslation()
  const { sessionId } = route.params
  const { sessionQuery, feedbackQuery } = useReviewQueries(sessionId)
  const hasReflection = useHasReflection(sessionId)

  const header = (
    <Header title={t("review.title")} right={<ShareSessionButton sessionId={sessionId} />} />
  )
  const footer = sessionQuery.data && (
    <Button
      label={t(hasReflection ? "review.editReflection" : "review.writeReflection")}
      icon={PenLine}
      onPress={() => navigation.navigate("Reflection", { sessionId })}
    />
  )

  return (
    <Screen layout={sessionQuery.data ? "fixed" : "scroll"} header={header} footer={footer}>
      <QueryState query={sessionQuery} skeleton={<ReviewSkeleton />}>
        {(session) => <ReviewContent session={session} feedbackQuery={feedbackQuery} />}
      </QueryState>
    </Screen>
  )
}

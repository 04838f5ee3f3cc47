import { useNavigation } from "@react-navigation/native"
import ArrowDown from "lucide-react-native/icons/arrow-down"
import Info from "lucide-react-native/icons/info"
import Repeat from "lucide-react-native/icons/repeat"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"

import { Button } from "@/components/Button"
import { Card } from "@/components/Card"
import { Divider } from "@/components/Divider"
import { Hint } from "@/components/Hint"
import type { QuerySnapshot } from "@/components/QueryState"
import type { Feedback } from "@/queries/feedback"
import type { PracticeSession } from "@/services/api/types"
import { spacing } from "@/theme"

import { CountTiles } from "./CountTiles"
import { FeedbackStatus } from "./FeedbackStatus"
import { FocusVerdictCard } from "./FocusVerdictCard"
import { OpennessCard } from "./OpennessCard"
import { SessionFacts, SessionIdentity } from "./SessionIdentity"
import { StrengthsCard } from "./StrengthsCard"
import { SummaryText } from "./SummaryText"

interface OverviewProps {
  session: PracticeSession
  feedbackQuery: QuerySnapshot<Feedback>
  onSelectTurn: (turnId: string) => void
}

/** Everything above the transcript. */
export function Overview({ session, feedbackQuery, onSelectTurn }: OverviewProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const summary = feedbackQuery.data?.summary
  const firstTurnId = summary?.opennessPoints[0]?.turnId
  const { name } = session.client

  function openSetup() {
    const { clientId, approach, mode, focusSkill } = session
    navigation.navigate("SessionSetup", {
      clientId,
      approach,
      mode,
      focusSkill: focusSkill ?? undefined,
    })
  }

  return (
    <>
      <Card style={styles.card}>
        <SessionIdentity session={session} meanRating={summary?.meanRating} />
        <Divider />
        {summary ? (
          <SummaryText summary={summary} onSelectTurn={onSelectTurn} />
        ) : (
          <FeedbackStatus sessionId={session.id} feedbackQuery={feedbackQuery} />
        )}
        <SessionFacts session={session} />
        {!!firstTurnId && (
          <Button
            variant="text"
            style={styles.transcriptButton}
            size="compact"
            icon={ArrowDown}
            label={t("review.goToTranscript")}
            onPress={() => onSelectTurn(firstTurnId)}
          />
        )}
      </Card>
      {summary && (
        <>
          {summary.focusVerdict && <FocusVerdictCard verdict={summary.focusVerdict} />}
          <OpennessCard clientName={name} summary={summary} onSelectTurn={onSelectTurn} />
          <CountTiles counts={summary.counts} />
          {summary.strengths.length > 0 && <StrengthsCard strengths={summary.strengths} />}
          <Hint icon={Info} message={t("review.disclaimer", { name })} />
        </>
      )}
      <Button
        variant="secondary"
        icon={Repeat}
        label={t("review.practiseAgain")}
        onPress={openSetup}
      />
    </>
  )
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  transcriptButton: { marginVertical: -spacing.xs },
})

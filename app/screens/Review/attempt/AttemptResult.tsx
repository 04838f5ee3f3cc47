import { useTranslation } from "react-i18next"

import { Card } from "@/components/Card"
import { Divider } from "@/components/Divider"
import { TurnBubble } from "@/components/TurnBubble"
import type { Schemas } from "@/services/api/types"
import { createThemedStyles, spacing } from "@/theme"

import { SheetClientBubble } from "./SheetClientBubble"
import { CardContent } from "../transcript/CardContent"
import { joinCaption } from "../transcript/turnText"

interface AttemptResultProps {
  attempt: Schemas["TurnAttemptResponse"]
  clientName: string
}

export function AttemptResult({ attempt, clientName }: AttemptResultProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const replyCaption = t("review.attempt.replyCaption", { name: clientName })
  return (
    <>
      <TurnBubble
        speaker="user"
        text={attempt.text}
        caption={t("review.attempt.caption", {
          number: attempt.attemptNumber,
          rating: attempt.card.rating,
        })}
      />
      <SheetClientBubble
        text={attempt.replyText}
        caption={joinCaption(replyCaption, attempt.replyNonverbalCue)}
      />
      <Card style={styles.card}>
        <CardContent card={attempt.card} />
      </Card>
      <Divider />
    </>
  )
}

const useStyles = createThemedStyles((colors) => ({
  card: { padding: spacing.sm, borderWidth: 1, borderColor: colors.border },
}))

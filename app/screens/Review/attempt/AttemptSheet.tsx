import { useState } from "react"
import { useTranslation } from "react-i18next"

import { Sheet } from "@/components/Sheet"
import { TurnBubble } from "@/components/TurnBubble"

import { AttemptForm } from "./AttemptForm"
import { AttemptResult } from "./AttemptResult"
import { SheetClientBubble } from "./SheetClientBubble"
import type { Exchange } from "../transcript/exchanges"
import { getUserText, joinCaption } from "../transcript/turnText"

interface AttemptSheetProps {
  /** Undefined hides the sheet. */
  exchange: Exchange | undefined
  clientName: string
  onClose: () => void
}

export function AttemptSheet({ exchange, clientName, onClose }: AttemptSheetProps) {
  const { t } = useTranslation()
  // Kept here, by turn id, so that closing the sheet does not lose typed text.
  const [drafts, setDrafts] = useState<Record<string, string>>({})
  if (!exchange?.item || !exchange.userTurn) return null
  const { item, clientTurn, userTurn } = exchange

  const form = (
    <AttemptForm
      item={item}
      clientName={clientName}
      draft={drafts[item.turnId] ?? ""}
      onChangeDraft={(draft) => setDrafts((previous) => ({ ...previous, [item.turnId]: draft }))}
    />
  )

  return (
    <Sheet
      isVisible
      title={t("review.attempt.title", { number: item.turnNumber })}
      contentKey={item.attempts.length}
      footer={form}
      onClose={onClose}
    >
      {clientTurn && (
        <SheetClientBubble
          text={clientTurn.text}
          caption={joinCaption(clientName, clientTurn.nonverbalCue)}
        />
      )}
      {[...item.attempts].reverse().map((attempt) => (
        <AttemptResult key={attempt.id} attempt={attempt} clientName={clientName} />
      ))}
      <TurnBubble
        speaker="user"
        text={getUserText(userTurn)}
        caption={t("review.attempt.original", { rating: item.rating })}
      />
    </Sheet>
  )
}

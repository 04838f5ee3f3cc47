import Clock from "lucide-react-native/icons/clock"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/Banner"
import { Screen } from "@/components/Screen"

import { SessionEndPanel } from "../frame/SessionEndPanel"
import { SessionHeader } from "../frame/SessionHeader"
import { SessionNotices } from "../frame/SessionNotices"
import { useHasElapsed } from "../frame/useHasElapsed"
import { useLiveSession } from "../LiveSessionContext"
import { Composer } from "./Composer"
import { Thread } from "./Thread"
import { UnsentText } from "./UnsentText"
import { useClientPause } from "./useClientPause"

export const IDLE_NOTICE_MS = 120_000

interface TextSessionProps {
  onHasDraftChange: (hasDraft: boolean) => void
}

export function TextSession({ onHasDraftChange }: TextSessionProps) {
  const { t } = useTranslation()
  const { state, unrequestedEnd } = useLiveSession()
  const [draft, setDraft] = useState("")
  const isClientPausing = useClientPause()
  const isClockRunning = state.clock.runningSince !== null
  const activityKey = isClockRunning ? `${state.turns.length}:${draft}` : null
  const isIdle = useHasElapsed(activityKey, IDLE_NOTICE_MS)
  const unsentText = [state.pendingTurn?.turn.text, draft.trim()].filter(Boolean).join("\n\n")

  function changeDraft(text: string) {
    setDraft(text)
    onHasDraftChange(text.trim() !== "")
  }

  const footer = unrequestedEnd ? (
    <SessionEndPanel end={unrequestedEnd}>
      {!!unsentText && <UnsentText text={unsentText} />}
    </SessionEndPanel>
  ) : (
    <>
      <SessionNotices onEditTurn={() => changeDraft(unsentText)} />
      {isIdle && <Banner icon={Clock} message={t("liveSession.text.idle")} />}
      <Composer draft={draft} isClientPausing={isClientPausing} onChangeDraft={changeDraft} />
    </>
  )

  return (
    <Screen layout="fixed" header={<SessionHeader />} footer={footer}>
      <Thread isClientPausing={isClientPausing} />
    </Screen>
  )
}

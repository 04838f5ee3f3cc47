import { useEffect, useState } from "react"
import { useTranslation } from "react-i18next"

import { ReportReplySheet } from "@/components/ReportReplySheet"
import { SupportSheet } from "@/components/SupportSheet"
import type { RootStackParams } from "@/navigators/routes"
import type { ClientSummary } from "@/services/api/types"
import { useServices } from "@/services/ServicesProvider"

import { EndSessionSheet } from "./frame/EndSessionSheet"
import { StartFailure } from "./frame/StartFailure"
import { useSessionConnection } from "./frame/useSessionConnection"
import { useSessionExit } from "./frame/useSessionExit"
import { useSessionSheet } from "./frame/useSessionSheet"
import { LiveSessionContext, type LiveSessionContextValue } from "./LiveSessionContext"
import { TextSession } from "./text/TextSession"
import { VideoSession } from "./video/VideoSession"
import { VoiceSession } from "./voice/VoiceSession"

interface SessionFrameProps {
  client: ClientSummary
  params: RootStackParams["LiveSession"]
}

/** What the three modes share: the connection, the sheets and the way out. */
export function SessionFrame({ client, params }: SessionFrameProps) {
  const { t } = useTranslation()
  const { acquireWakeLock } = useServices().liveSession
  const { sessionId, session, state } = useSessionConnection(params)
  const { sheet, hasSupportNotice, openSheet, closeSheet } = useSessionSheet(state)
  const [hasDraft, setHasDraft] = useState(false)
  const { unrequestedEnd, requestEnd, endSession, leaveScreen } = useSessionExit({
    connection: session.connection,
    state,
    hasDraft,
    hasSupportNotice,
    requestConfirmation: () => openSheet({ name: "end" }),
  })

  const isActive = state.status !== "ended" && state.status !== "start_failed"
  useEffect(() => (isActive ? acquireWakeLock() : undefined), [isActive, acquireWakeLock])

  if (state.status === "start_failed") {
    return <StartFailure errorCode={state.errorCode} connection={session.connection} />
  }

  const context: LiveSessionContextValue = {
    ...session,
    sessionId,
    mode: params.mode,
    client,
    state,
    unrequestedEnd,
    isSheetOpen: sheet !== null,
    requestEnd,
    reportReply: (turn) => openSheet({ name: "report", turn }),
    leaveScreen,
  }

  return (
    <LiveSessionContext value={context}>
      {params.mode === "text" && <TextSession onHasDraftChange={setHasDraft} />}
      {params.mode === "voice" && <VoiceSession />}
      {params.mode === "video" && <VideoSession />}
      <EndSessionSheet
        isVisible={sheet?.name === "end"}
        hasDraft={hasDraft}
        onConfirm={endSession}
        onClose={closeSheet}
      />
      <ReportReplySheet
        sessionId={sessionId}
        turn={sheet?.name === "report" ? sheet.turn : null}
        onClose={closeSheet}
      />
      <SupportSheet
        isVisible={sheet?.name === "support"}
        message={t("liveSession.supportMessage")}
        onClose={closeSheet}
      />
    </LiveSessionContext>
  )
}

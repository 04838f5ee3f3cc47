import { memo, useRef } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, StyleSheet } from "react-native"

import { spacing } from "@/theme"
import { useAnnouncement } from "@/utils/useAnnouncement"

import { describeClientTurn } from "../frame/clientTurnText"
import { useLiveSession } from "../LiveSessionContext"
import { FirstTurnPrompt } from "./FirstTurnPrompt"
import { ReplyIndicator } from "./ReplyIndicator"
import { ThreadNote } from "./ThreadNote"
import { ThreadTurn } from "./ThreadTurn"

/** Memoised, so that a keystroke in the composer renders no turn. */
export const Thread = memo(function Thread({ isClientPausing }: { isClientPausing: boolean }) {
  const { t } = useTranslation()
  const { client, state, reportReply } = useLiveSession()
  const scrollViewRef = useRef<ScrollView>(null)
  const { name } = client
  const { pendingTurn, status } = state

  const answeredTurns = isClientPausing ? state.turns.slice(0, -1) : state.turns
  const turns =
    pendingTurn && status !== "ended" ? [...answeredTurns, pendingTurn.turn] : answeredTurns
  const latestClientTurn = turns.findLast((turn) => turn.speaker === "client")
  const pausingMessage = isClientPausing && t("liveSession.text.clientPausing", { name })
  useAnnouncement(
    pausingMessage || (latestClientTurn && describeClientTurn(name, latestClientTurn)),
  )

  return (
    <ScrollView
      ref={scrollViewRef}
      contentContainerStyle={styles.content}
      keyboardDismissMode="interactive"
      keyboardShouldPersistTaps="handled"
      onContentSizeChange={() => scrollViewRef.current?.scrollToEnd()}
      onLayout={() => scrollViewRef.current?.scrollToEnd({ animated: false })}
    >
      <ThreadNote text={t("liveSession.rolePlay", { name })} />
      {turns.length === 0 && !isClientPausing && status !== "ended" && <FirstTurnPrompt />}
      {turns.map((turn) => (
        <ThreadTurn
          key={turn.id}
          turn={turn}
          clientName={name}
          onReport={turn === latestClientTurn ? reportReply : undefined}
        />
      ))}
      {pausingMessage && <ThreadNote text={pausingMessage} />}
      {status === "live" && pendingTurn?.status === "sent" && <ReplyIndicator clientName={name} />}
    </ScrollView>
  )
})

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, padding: spacing.md },
})

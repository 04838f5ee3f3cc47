import ArrowUp from "lucide-react-native/icons/arrow-up"
import Ellipsis from "lucide-react-native/icons/ellipsis"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Button } from "@/components/Button"
import { FieldError } from "@/components/FieldError"
import { IconButton } from "@/components/IconButton"
import { Text } from "@/components/Text"
import { TextField } from "@/components/TextField"
import { MAX_TURN_LENGTH, SILENCE_TURN_MS } from "@/services/sessionSocket/protocol"
import { canSendTurn, hasSessionBegun } from "@/services/sessionSocket/sessionState"
import { spacing } from "@/theme"
import { countCodePoints } from "@/utils/countCodePoints"

import { useLiveSession } from "../LiveSessionContext"

const CHARACTER_COUNT_THRESHOLD = MAX_TURN_LENGTH * 0.9

interface ComposerProps {
  draft: string
  isClientPausing: boolean
  onChangeDraft: (text: string) => void
}

export function Composer({ draft, isClientPausing, onChangeDraft }: ComposerProps) {
  const { t } = useTranslation()
  const { state, turnSender } = useLiveSession()
  const text = draft.trim()
  // `maxLength` would cut pasted text short, and counts UTF-16 units rather than code points.
  const length = countCodePoints(text)
  const isTooLong = length > MAX_TURN_LENGTH

  function handleChangeText(nextDraft: string) {
    onChangeDraft(nextDraft)
    turnSender.reportTyping()
  }

  function sendDraft() {
    turnSender.sendText(text)
    onChangeDraft("")
  }

  function getNote(): string {
    if (length >= CHARACTER_COUNT_THRESHOLD) {
      return t("liveSession.text.characterCount", { length, limit: MAX_TURN_LENGTH })
    }
    return hasSessionBegun(state) ? "" : t("liveSession.text.clockNotStarted")
  }

  return (
    <View style={styles.root}>
      <View style={styles.inputRow}>
        <TextField
          label={t("liveSession.text.inputLabel")}
          isLabelHidden
          placeholder={t("liveSession.text.placeholder")}
          multiline
          value={draft}
          onChangeText={handleChangeText}
          containerStyle={styles.flexible}
          inputStyle={styles.input}
        />
        <IconButton
          icon={ArrowUp}
          label={t("liveSession.text.send")}
          variant="primary"
          size={48}
          style={styles.sendButton}
          disabled={!text || isTooLong || !canSendTurn(state)}
          onPress={sendDraft}
        />
      </View>
      {isTooLong && <FieldError message={t("errors.turn_too_long")} />}
      <View style={styles.actionRow}>
        <Button
          label={t("liveSession.text.staySilent")}
          icon={Ellipsis}
          variant="text"
          size="compact"
          disabled={isClientPausing || !canSendTurn(state)}
          onPress={() => turnSender.sendSilence(SILENCE_TURN_MS)}
        />
        <Text
          variant="caption"
          color={isTooLong ? "error" : "textSecondary"}
          align="right"
          style={styles.flexible}
        >
          {getNote()}
        </Text>
      </View>
    </View>
  )
}

const styles = StyleSheet.create({
  root: { gap: 2, marginBottom: -spacing.xs },
  inputRow: { flexDirection: "row", alignItems: "flex-end", gap: spacing.xs },
  input: { maxHeight: 136 },
  sendButton: { marginBottom: 2 },
  actionRow: { flexDirection: "row", alignItems: "center", marginLeft: -spacing.sm },
  flexible: { flex: 1 },
})

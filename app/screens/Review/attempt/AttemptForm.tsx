import { randomUUID } from "expo-crypto"
import ArrowUp from "lucide-react-native/icons/arrow-up"
import { useTranslation } from "react-i18next"
import { ActivityIndicator, Keyboard, StyleSheet, View } from "react-native"

import { Banner } from "@/components/Banner"
import { Divider } from "@/components/Divider"
import { FieldError } from "@/components/FieldError"
import { IconButton } from "@/components/IconButton"
import { SupportSheet } from "@/components/SupportSheet"
import { Text } from "@/components/Text"
import { TextField } from "@/components/TextField"
import { getErrorMessage } from "@/i18n/errorMessages"
import { type FeedbackItem, useCreateAttempt } from "@/queries/feedback"
import { MAX_TURN_LENGTH } from "@/services/sessionSocket/protocol"
import { sizes, spacing, useColors } from "@/theme"
import { countCodePoints } from "@/utils/countCodePoints"
import { useAnnouncement } from "@/utils/useAnnouncement"

interface AttemptFormProps {
  item: FeedbackItem
  clientName: string
  draft: string
  onChangeDraft: (draft: string) => void
}

export function AttemptForm({ item, clientName, draft, onChangeDraft }: AttemptFormProps) {
  const { t } = useTranslation()
  const colors = useColors()
  const createAttempt = useCreateAttempt(item)
  const { data: attempt, error, isPending, variables: lastRequest } = createAttempt
  const text = draft.trim()
  const isTooLong = countCodePoints(text) > MAX_TURN_LENGTH
  const remainingCount = item.attemptLimit - item.attempts.length

  useAnnouncement(
    attempt &&
      t("review.attempt.announcement", {
        rating: attempt.card.rating,
        name: clientName,
        reply: attempt.replyText,
      }),
  )

  function sendAttempt() {
    // Resending after a failure keeps the id, so that a stored attempt is not counted twice.
    const request =
      error && lastRequest?.text === text ? lastRequest : { attemptId: randomUUID(), text }
    Keyboard.dismiss()
    createAttempt.mutate(request, { onSuccess: () => onChangeDraft("") })
  }

  return (
    <View style={styles.root}>
      <Divider />
      {remainingCount > 0 ? (
        <>
          <View style={styles.inputRow}>
            <TextField
              multiline
              isLabelHidden
              label={t("review.attempt.inputLabel")}
              placeholder={t("liveSession.text.placeholder")}
              value={draft}
              readOnly={isPending}
              containerStyle={styles.field}
              inputStyle={styles.input}
              onChangeText={onChangeDraft}
            />
            {isPending ? (
              <ActivityIndicator
                aria-label={t("common.loading")}
                color={colors.accent}
                style={styles.spinner}
              />
            ) : (
              <IconButton
                variant="primary"
                icon={ArrowUp}
                label={t("review.attempt.send")}
                size={sizes.control}
                disabled={!text || isTooLong}
                onPress={sendAttempt}
              />
            )}
          </View>
          {isTooLong && <FieldError message={t("errors.turn_too_long")} />}
          {error && <FieldError message={getErrorMessage(error)} />}
          <Text variant="small" color="textSecondary">
            {t("review.attempt.remaining", { count: remainingCount })}
          </Text>
        </>
      ) : (
        <Banner message={t("errors.attempt_limit_reached")} />
      )}
      <SupportSheet
        isVisible={!!attempt?.isUserAtRisk}
        message={t("liveSession.supportMessage")}
        onClose={createAttempt.reset}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  root: { gap: spacing.xs },
  inputRow: { flexDirection: "row", alignItems: "flex-end", gap: spacing.xs },
  field: { flex: 1 },
  input: { maxHeight: 120 },
  spinner: { width: sizes.control, height: sizes.control },
})

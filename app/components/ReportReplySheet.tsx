import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { getErrorMessage } from "@/i18n/errorMessages"
import { useReportReply } from "@/queries/replyReports"
import { reportReasonValues } from "@/services/api/schema"
import type { Schemas, Turn } from "@/services/api/types"
import { createThemedStyles, radius, spacing } from "@/theme"

import { Banner } from "./Banner"
import { Button } from "./Button"
import { Chip } from "./Chip"
import { Sheet } from "./Sheet"
import { Text } from "./Text"

type ReportedTurn = Pick<Turn, "id" | "text">

interface ReportReplySheetProps {
  sessionId: string
  /** The client turn to report. Null hides the sheet. */
  turn: ReportedTurn | null
  onClose: () => void
}

export function ReportReplySheet({ turn, ...props }: ReportReplySheetProps) {
  return turn && <ReportForm key={turn.id} turn={turn} {...props} />
}

function ReportForm({ sessionId, turn, onClose }: ReportReplySheetProps & { turn: ReportedTurn }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const [selectedReason, setSelectedReason] = useState<Schemas["ReportReason"]>()
  const report = useReportReply(sessionId, turn.id)

  const footer = report.isSuccess ? (
    <Button label={t("common.done")} onPress={onClose} />
  ) : (
    <Button
      label={t("liveSession.report.send")}
      disabled={!selectedReason}
      isLoading={report.isPending}
      onPress={() => selectedReason && report.mutate(selectedReason)}
    />
  )

  return (
    <Sheet isVisible title={t("liveSession.reportReply")} footer={footer} onClose={onClose}>
      {!!turn.text && <Text style={styles.quotation}>{turn.text}</Text>}
      {report.isSuccess ? (
        <Banner tone="success" message={t("liveSession.report.sent")} />
      ) : (
        <>
          <Text weight="semibold">{t("liveSession.report.question")}</Text>
          <View role="radiogroup" style={styles.reasons}>
            {reportReasonValues.map((reason) => (
              <Chip
                key={reason}
                role="radio"
                label={t(`liveSession.report.reasons.${reason}`)}
                isSelected={reason === selectedReason}
                onPress={() => setSelectedReason(reason)}
              />
            ))}
          </View>
        </>
      )}
      {report.isError && <Banner tone="error" message={getErrorMessage(report.error)} />}
    </Sheet>
  )
}

const useStyles = createThemedStyles((colors) => ({
  quotation: {
    padding: spacing.sm,
    borderRadius: radius.md,
    overflow: "hidden",
    backgroundColor: colors.background,
  },
  reasons: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
}))

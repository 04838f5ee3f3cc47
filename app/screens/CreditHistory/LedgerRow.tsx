import { format } from "date-fns/format"
import type { TFunction } from "i18next"
import type { LucideIcon } from "lucide-react-native"
import Clock from "lucide-react-native/icons/clock"
import Coins from "lucide-react-native/icons/coins"
import Undo2 from "lucide-react-native/icons/undo-2"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { IconRow } from "@/components/IconRow"
import { modeIcons } from "@/components/modeIcons"
import { Text } from "@/components/Text"
import type { HistoryItem } from "@/queries/history"
import type { CreditLedgerEntry } from "@/queries/ledger"
import { createThemedStyles, radius, spacing } from "@/theme"

interface LedgerRowProps {
  entry: CreditLedgerEntry
  /** Undefined when the entry has no session, or History has not loaded it. */
  session: HistoryItem | undefined
  isFirst: boolean
  isLast: boolean
}

export function LedgerRow({ entry, session, isFirst, isLast }: LedgerRowProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { icon, title } = describeEntry(t, entry, session)
  const isCharge = entry.delta < 0
  const creditCount = Math.abs(entry.delta)
  const time = format(entry.at, "HH:mm")
  const amountLabel = t(`plans.creditHistory.${isCharge ? "used" : "added"}`, {
    credits: t("common.credits", { count: creditCount }),
  })

  return (
    <View
      accessible
      aria-label={[title, time, amountLabel].join(", ")}
      style={[styles.root, isFirst ? styles.first : styles.divided, isLast && styles.last]}
    >
      <View style={styles.labels}>
        <IconRow
          icon={icon}
          title={title}
          description={t(`plans.creditHistory.detail.${entry.reason}`, { time })}
        />
      </View>
      <Text variant="subheading" color={isCharge ? "text" : "success"}>
        {`${isCharge ? "−" : "+"}${creditCount}`}
      </Text>
    </View>
  )
}

function describeEntry(
  t: TFunction,
  { reason, sessionId }: CreditLedgerEntry,
  session: HistoryItem | undefined,
): { icon: LucideIcon; title: string } {
  if (reason === "grant") return { icon: Coins, title: t("plans.creditHistory.grant") }
  if (reason === "refund") return { icon: Undo2, title: t("plans.creditHistory.refund") }
  if (!sessionId) return { icon: Clock, title: t("plans.creditHistory.deletedSessionMinute") }
  if (!session) return { icon: Clock, title: t("plans.creditHistory.unknownSessionMinute") }
  const values = { mode: t(`mode.${session.mode}`), name: session.client.name }
  return { icon: modeIcons[session.mode], title: t("plans.creditHistory.sessionMinute", values) }
}

const useStyles = createThemedStyles((colors) => ({
  root: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    paddingLeft: spacing.sm,
    paddingRight: spacing.md,
    paddingVertical: 10,
    backgroundColor: colors.surface,
  },
  first: { borderTopLeftRadius: radius.md, borderTopRightRadius: radius.md },
  last: { borderBottomLeftRadius: radius.md, borderBottomRightRadius: radius.md },
  divided: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.border },
  labels: { flex: 1 },
}))

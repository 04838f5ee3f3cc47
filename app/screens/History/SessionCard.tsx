import { format } from "date-fns/format"
import CloudUpload from "lucide-react-native/icons/cloud-upload"
import NotebookPen from "lucide-react-native/icons/notebook-pen"
import PencilLine from "lucide-react-native/icons/pencil-line"
import { useTranslation } from "react-i18next"
import { type AccessibilityActionEvent, StyleSheet, useWindowDimensions, View } from "react-native"

import { Badge } from "@/components/Badge"
import { Card } from "@/components/Card"
import { IconButton } from "@/components/IconButton"
import { InlineIcon } from "@/components/InlineIcon"
import { modeIcons } from "@/components/modeIcons"
import { Portrait } from "@/components/Portrait"
import { Text } from "@/components/Text"
import type { HistoryItem } from "@/queries/history"
import { spacing, useFontScale, useIsTextLarge } from "@/theme"
import { getRatingTone } from "@/utils/getRatingTone"

import { useReflectionStatus } from "./useReflectionStatus"

const NARROW_WINDOW_WIDTH = 360
/** With less room than this, the indicators move below the labels. */
const MIN_INDICATORS_WIDTH = 68

const reflectionIcons = {
  saved: NotebookPen,
  waiting: CloudUpload,
  deleting: CloudUpload,
  draft: PencilLine,
}

interface SessionCardProps {
  item: HistoryItem
  onOpenReview: () => void
  onOpenReflection: () => void
  onDelete: () => void
}

export function SessionCard({ item, onOpenReview, onOpenReflection, onDelete }: SessionCardProps) {
  const { t } = useTranslation()
  const fontScale = useFontScale()
  const isTextLarge = useIsTextLarge()
  const isNarrow = useWindowDimensions().width <= NARROW_WINDOW_WIDTH
  const reflectionStatus = useReflectionStatus(item)
  const reflectionLabel = reflectionStatus && t(`history.reflectionStatus.${reflectionStatus}`)
  const stateLabel = t(`history.state.${item.state}`)
  const rating = item.meanRating?.toFixed(1)
  const usageLabels = [
    t("common.minutes", { count: item.minutesBilled }),
    t("common.credits", { count: item.creditsCharged }),
  ]
  const accessibleLabels = [
    item.client.name,
    format(item.startedAt, "d MMMM, HH:mm"),
    t(`mode.${item.mode}`),
    ...usageLabels,
    rating ? t("history.rating", { rating }) : stateLabel,
    reflectionLabel,
  ]

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent) {
    if (nativeEvent.actionName === "openReflection") onOpenReflection()
    if (nativeEvent.actionName === "delete") onDelete()
  }

  return (
    <Card
      aria-label={accessibleLabels.filter(Boolean).join(", ")}
      accessibilityActions={[
        { name: "openReflection", label: t("history.openReflection") },
        { name: "delete", label: t("history.deleteSession") },
      ]}
      style={[styles.root, isNarrow && styles.narrowRoot]}
      onAccessibilityAction={handleAccessibilityAction}
      onPress={onOpenReview}
    >
      {!isTextLarge && <Portrait url={item.client.portraitUrl} size={isNarrow ? 44 : 64} />}
      <View style={styles.content}>
        <View style={styles.summary}>
          <View style={styles.labels}>
            <Text variant="subheading">{item.client.name}</Text>
            <View style={styles.usage}>
              <InlineIcon icon={modeIcons[item.mode]} color="textSecondary" size={16} />
              <Text variant="small" color="textSecondary" style={styles.labels}>
                {usageLabels.join(" · ")}
              </Text>
            </View>
          </View>
          <View style={[styles.indicators, { flexBasis: MIN_INDICATORS_WIDTH * fontScale }]}>
            {reflectionStatus && (
              <IconButton
                role="link"
                icon={reflectionIcons[reflectionStatus]}
                label={t("history.openReflection")}
                iconColor="accent"
                iconSize={20}
                onPress={onOpenReflection}
              />
            )}
            {rating ? (
              <Badge label={rating} tone={getRatingTone(Number(rating))} />
            ) : (
              <Badge
                label={stateLabel}
                style={styles.labels}
                tone={item.state === "feedback_failed" ? "error" : "neutral"}
              />
            )}
          </View>
        </View>
        {reflectionStatus && reflectionStatus !== "saved" && (
          <Text variant="caption" weight="semibold" color="accent">
            {reflectionLabel}
          </Text>
        )}
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  root: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  narrowRoot: { padding: spacing.sm },
  content: { flex: 1, gap: 2 },
  summary: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    rowGap: spacing.xxs,
  },
  labels: { flexShrink: 1 },
  usage: { flexDirection: "row", gap: spacing.xxs },
  indicators: {
    flexGrow: 1,
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "flex-end",
  },
})

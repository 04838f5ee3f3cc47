import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Skeleton } from "@/components/Skeleton"
import { TurnBubble } from "@/components/TurnBubble"
import { radius, spacing, useColors } from "@/theme"

const DOT_SIZE = 7

export function ReplyIndicator({ clientName: name }: { clientName: string }) {
  const { t } = useTranslation()
  const { textSecondary } = useColors()
  return (
    <TurnBubble
      speaker="client"
      text=""
      aria-label={t("liveSession.text.clientReplying", { name })}
    >
      <View style={styles.dots}>
        {[0, 1, 2].map((index) => (
          <Skeleton
            key={index}
            width={DOT_SIZE}
            height={DOT_SIZE}
            borderRadius={radius.full}
            style={{ backgroundColor: textSecondary }}
          />
        ))}
      </View>
    </TurnBubble>
  )
}

const styles = StyleSheet.create({
  dots: { flexDirection: "row", gap: 5, paddingVertical: spacing.xs },
})

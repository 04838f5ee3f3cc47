import { useTranslation } from "react-i18next"
import { StyleSheet, useWindowDimensions, View } from "react-native"

import { Card } from "@/components/Card"
import { DifficultyBadge } from "@/components/DifficultyBadge"
import { Portrait } from "@/components/Portrait"
import { Skeleton } from "@/components/Skeleton"
import { Text } from "@/components/Text"
import type { Client } from "@/services/api/types"
import { radius, spacing, useIsTextLarge } from "@/theme"

function usePortraitSize(): number {
  return useWindowDimensions().width < 360 ? 60 : 84
}

export function ClientCard({ client, onPress }: { client: Client; onPress: () => void }) {
  const { t } = useTranslation()
  const isTextLarge = useIsTextLarge()
  const title = t("common.nameAndAge", { name: client.name, age: client.age })
  const labelParts = [title, client.topic, t(`difficulty.${client.difficulty}`)]
  if (client.locked) labelParts.push(t("clientLibrary.locked"))

  const tagline = (
    <Text variant="small" color="textSecondary">
      {client.tagline}
    </Text>
  )

  return (
    <Card
      aria-label={[...labelParts, client.tagline].join(". ")}
      accessibilityHint={client.locked ? t("common.openPlansHint") : undefined}
      style={styles.root}
      onPress={onPress}
    >
      <View style={styles.row}>
        <Portrait url={client.portraitUrl} size={usePortraitSize()} />
        <View style={styles.details}>
          <View style={styles.titleRow}>
            <Text variant="subheading">{title}</Text>
            <DifficultyBadge client={client} />
          </View>
          <Text variant="small" weight="medium" color="accent">
            {client.topic}
          </Text>
          {!isTextLarge && tagline}
        </View>
      </View>
      {isTextLarge && tagline}
    </Card>
  )
}

export function ClientCardSkeleton() {
  const portraitSize = usePortraitSize()
  return (
    <Card style={[styles.root, styles.row]}>
      <Skeleton width={portraitSize} height={portraitSize} borderRadius={radius.md} />
      <View style={[styles.details, styles.skeletonLines]}>
        <Skeleton width="50%" height={18} />
        <Skeleton width="35%" height={12} />
        <Skeleton height={12} />
        <Skeleton width="70%" height={12} />
      </View>
    </Card>
  )
}

const styles = StyleSheet.create({
  root: { gap: spacing.xs, padding: spacing.sm },
  row: { flexDirection: "row", gap: spacing.sm },
  details: { flex: 1 },
  titleRow: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
  },
  skeletonLines: { justifyContent: "center", gap: spacing.xs },
})

import { StyleSheet, View } from "react-native"

import { Card } from "@/components/Card"
import { Skeleton } from "@/components/Skeleton"
import { radius, spacing } from "@/theme"

export function HistorySkeleton() {
  return (
    <>
      <Skeleton width={96} height={20} />
      {[0, 1, 2, 3].map((index) => (
        <SessionCardSkeleton key={index} />
      ))}
    </>
  )
}

export function SessionCardSkeleton() {
  return (
    <Card style={styles.card}>
      <Skeleton width={64} height={64} borderRadius={radius.md} />
      <View style={styles.labels}>
        <Skeleton width="45%" height={18} />
        <Skeleton width="75%" height={14} />
      </View>
      <Skeleton width={36} height={24} />
    </Card>
  )
}

const styles = StyleSheet.create({
  card: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  labels: { flex: 1, gap: spacing.xs },
})

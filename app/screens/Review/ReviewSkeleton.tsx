import { StyleSheet, View } from "react-native"

import { Card } from "@/components/Card"
import { Skeleton } from "@/components/Skeleton"
import { radius, spacing } from "@/theme"

export function ReviewSkeleton() {
  return (
    <>
      <Card style={styles.lines}>
        <View style={styles.identity}>
          <Skeleton width={52} height={52} borderRadius={radius.md} />
          <Skeleton width="50%" height={20} />
        </View>
        <ParagraphSkeleton />
      </Card>
      <Skeleton height={150} borderRadius={radius.md} />
      <Skeleton width="70%" height={64} borderRadius={radius.md} style={styles.userTurn} />
      <Skeleton width="80%" height={84} borderRadius={radius.md} />
    </>
  )
}

export function ParagraphSkeleton() {
  return (
    <View style={styles.lines}>
      <Skeleton height={14} />
      <Skeleton height={14} />
      <Skeleton width="60%" height={14} />
    </View>
  )
}

const styles = StyleSheet.create({
  lines: { gap: spacing.sm },
  identity: { flexDirection: "row", alignItems: "center", gap: spacing.sm },
  userTurn: { alignSelf: "flex-end" },
})

import { StyleSheet, View } from "react-native"

import { Card } from "@/components/Card"
import { Skeleton } from "@/components/Skeleton"
import { spacing } from "@/theme"

export function ProgressSkeleton() {
  return (
    <View style={styles.column}>
      <Card style={styles.column}>
        <Skeleton width="50%" height={18} />
        <Skeleton width={56} height={32} />
        <Skeleton height={150} />
      </Card>
      <View style={styles.row}>
        {[0, 1, 2].map((index) => (
          <Card key={index} style={styles.tile}>
            <Skeleton height={14} />
            <Skeleton width="60%" height={20} />
          </Card>
        ))}
      </View>
      <Card style={styles.column}>
        <Skeleton width="45%" height={18} />
        {[0, 1, 2, 3].map((index) => (
          <Skeleton key={index} height={14} />
        ))}
      </Card>
    </View>
  )
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  row: { flexDirection: "row", gap: spacing.xs },
  tile: { flex: 1, gap: spacing.xs },
})

import { StyleSheet } from "react-native"

import { Card } from "@/components/Card"
import { Skeleton } from "@/components/Skeleton"
import { TileRow } from "@/components/Tile"
import { spacing } from "@/theme"

export function ProgressSkeleton() {
  return (
    <>
      <Card style={styles.column}>
        <Skeleton width="50%" height={18} />
        <Skeleton width={56} height={32} />
        <Skeleton height={150} />
      </Card>
      <TileRow>
        {[0, 1, 2].map((index) => (
          <Card key={index} style={styles.tile}>
            <Skeleton height={14} />
            <Skeleton width="60%" height={20} />
          </Card>
        ))}
      </TileRow>
      <Card style={styles.column}>
        <Skeleton width="45%" height={18} />
        {[0, 1, 2, 3].map((index) => (
          <Skeleton key={index} height={14} />
        ))}
      </Card>
    </>
  )
}

const styles = StyleSheet.create({
  column: { gap: spacing.sm },
  tile: { flex: 1, gap: spacing.xs },
})

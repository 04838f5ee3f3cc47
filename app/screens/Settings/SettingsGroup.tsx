import { Children, type PropsWithChildren } from "react"
import { StyleSheet, View } from "react-native"

import { Card } from "@/components/Card"
import { Divider } from "@/components/Divider"
import { Text } from "@/components/Text"
import { spacing } from "@/theme"

import { ROW_LABEL_INSET } from "./SettingsRow"

/** A card of rows with dividers between them. */
export function SettingsGroup({ title, children }: PropsWithChildren<{ title?: string }>) {
  return (
    <View style={styles.root}>
      {!!title && (
        <Text role="heading" weight="semibold" color="textSecondary">
          {title}
        </Text>
      )}
      <Card style={styles.card}>
        {Children.map(children, (row, index) => (
          <>
            {index > 0 && (
              <View style={styles.divider}>
                <Divider />
              </View>
            )}
            {row}
          </>
        ))}
      </Card>
    </View>
  )
}

const styles = StyleSheet.create({
  root: { gap: spacing.xs, marginTop: spacing.xs },
  card: { padding: 0, overflow: "hidden" },
  divider: { marginLeft: ROW_LABEL_INSET },
})

import { StyleSheet } from "react-native"

import { Text } from "@/components/Text"
import { spacing } from "@/theme"

/** A line between the bubbles that nobody said. */
export function ThreadNote({ text }: { text: string }) {
  return (
    <Text variant="small" color="textSecondary" align="center" style={styles.root}>
      {text}
    </Text>
  )
}

const styles = StyleSheet.create({
  root: { paddingVertical: spacing.xxs },
})

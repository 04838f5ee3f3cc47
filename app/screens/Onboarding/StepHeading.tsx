import { StyleSheet, View } from "react-native"

import { Text } from "@/components/Text"
import { spacing } from "@/theme"

export function StepHeading({ title, introduction }: { title: string; introduction: string }) {
  return (
    <View style={styles.root}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <Text color="textSecondary">{introduction}</Text>
    </View>
  )
}

const styles = StyleSheet.create({ root: { gap: spacing.xs } })

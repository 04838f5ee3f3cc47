import { StyleSheet, View } from "react-native"

import type { ColorName, FontWeight } from "@/theme"

import { Text } from "./Text"

interface RowLabelsProps {
  title: string
  description?: string
  titleColor?: ColorName
  titleWeight?: FontWeight
}

/** A title above a description. It fills the remaining width of a row. */
export function RowLabels({
  title,
  description,
  titleColor,
  titleWeight = "semibold",
}: RowLabelsProps) {
  return (
    <View style={styles.root}>
      <Text weight={titleWeight} color={titleColor}>
        {title}
      </Text>
      {!!description && (
        <Text variant="small" color="textSecondary">
          {description}
        </Text>
      )}
    </View>
  )
}

const styles = StyleSheet.create({ root: { flex: 1 } })

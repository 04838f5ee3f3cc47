import { View } from "react-native"

import { createThemedStyles } from "@/theme"

import { Text } from "./Text"

export function Quotation({ text }: { text: string }) {
  const styles = useStyles()
  return (
    <View style={styles.root}>
      <Text selectable weight="medium">
        {text}
      </Text>
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  root: { marginVertical: 2, paddingLeft: 10, borderLeftWidth: 3, borderLeftColor: colors.accent },
}))

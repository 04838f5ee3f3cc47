import CircleCheck from "lucide-react-native/icons/circle-check"
import CircleDashed from "lucide-react-native/icons/circle-dashed"
import { StyleSheet, View, type ViewProps } from "react-native"

import { InlineIcon } from "@/components/InlineIcon"
import { Text } from "@/components/Text"
import { spacing } from "@/theme"

interface ChecklistRowProps extends Pick<ViewProps, "aria-label"> {
  text: string
  isChecked: boolean
}

export function ChecklistRow({ text, isChecked, ...viewProps }: ChecklistRowProps) {
  return (
    <View accessible style={styles.root} {...viewProps}>
      <InlineIcon
        textVariant="body"
        icon={isChecked ? CircleCheck : CircleDashed}
        color={isChecked ? "success" : "textSecondary"}
        size={22}
      />
      <Text color={isChecked ? "text" : "textSecondary"} style={styles.text}>
        {text}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  root: { flexDirection: "row", gap: spacing.xs },
  text: { flex: 1 },
})

import { StyleSheet, View } from "react-native"

import { useColors } from "@/theme"

export function Divider() {
  const colors = useColors()
  return <View style={{ height: StyleSheet.hairlineWidth, backgroundColor: colors.border }} />
}

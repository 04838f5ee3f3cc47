import type { LucideIcon } from "lucide-react-native"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import CircleCheck from "lucide-react-native/icons/circle-check"
import Info from "lucide-react-native/icons/info"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native"

import { radius, spacing, toneColors, type Tone, useColors, useIsTextLarge } from "@/theme"
import { useAnnouncement } from "@/utils/useAnnouncement"

import { Button, type ButtonAction } from "./Button"
import { Hint } from "./Hint"

const toneIcons: Record<Tone, LucideIcon> = {
  neutral: Info,
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  error: CircleAlert,
}

interface BannerProps {
  message: string
  tone?: Tone
  icon?: LucideIcon
  action?: ButtonAction
  style?: StyleProp<ViewStyle>
}

/** An inline status message, which screen readers announce when it appears. */
export function Banner({ message, tone = "neutral", icon, action, style }: BannerProps) {
  const colors = useColors()
  const isTextLarge = useIsTextLarge()
  const { foreground, background } = toneColors[tone]
  useAnnouncement(message)

  return (
    <View
      style={[
        styles.root,
        isTextLarge && styles.stacked,
        { backgroundColor: colors[background] },
        style,
      ]}
    >
      <View accessible role="alert" style={styles.message}>
        <Hint icon={icon ?? toneIcons[tone]} color={foreground} message={message} />
      </View>
      {action && <Button variant="text" size="compact" {...action} />}
    </View>
  )
}

const styles = StyleSheet.create({
  root: { flexDirection: "row", alignItems: "center", borderRadius: radius.md },
  stacked: { flexDirection: "column", alignItems: "stretch" },
  message: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm, paddingVertical: 10 },
})

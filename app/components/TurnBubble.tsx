import { View, type ViewProps } from "react-native"

import type { Speaker } from "@/services/api/types"
import { createThemedStyles, spacing } from "@/theme"

import { Text } from "./Text"

interface TurnBubbleProps extends ViewProps {
  speaker: Speaker
  text: string
  /** A line above the text: a nonverbal cue, or the speaker and time. */
  caption?: string | null
}

export function TurnBubble({
  speaker,
  text,
  caption,
  style,
  children,
  ...viewProps
}: TurnBubbleProps) {
  const styles = useStyles()
  const isUser = speaker === "user"
  return (
    <View accessible style={[styles.root, styles[speaker], style]} {...viewProps}>
      {!!caption && (
        <Text variant="small" color={isUser ? "onAccent" : "textSecondary"}>
          {caption}
        </Text>
      )}
      {!!text && (
        <Text selectable color={isUser ? "onAccent" : "text"}>
          {text}
        </Text>
      )}
      {children}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  root: { maxWidth: "84%", gap: 2, paddingHorizontal: 14, paddingVertical: 10, borderRadius: 16 },
  user: {
    alignSelf: "flex-end",
    borderBottomRightRadius: spacing.xxs,
    backgroundColor: colors.accent,
  },
  client: {
    alignSelf: "flex-start",
    borderBottomLeftRadius: spacing.xxs,
    backgroundColor: colors.surface,
  },
}))

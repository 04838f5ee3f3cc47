import { StyleSheet, View } from "react-native"

import { spacing, useIsTextLarge } from "@/theme"

import { Button, type ButtonAction } from "./Button"
import { Illustration, type IllustrationName } from "./Illustration"
import { Text } from "./Text"

interface EmptyStateProps {
  illustration: IllustrationName
  title?: string
  message: string
  action?: ButtonAction
}

export function EmptyState({ illustration, title, message, action }: EmptyStateProps) {
  const isTextLarge = useIsTextLarge()
  return (
    <View style={styles.root}>
      {!isTextLarge && <Illustration name={illustration} />}
      <View style={styles.labels}>
        {!!title && (
          <Text role="heading" variant="heading" align="center">
            {title}
          </Text>
        )}
        <Text color="textSecondary" align="center">
          {message}
        </Text>
      </View>
      {action && <Button style={styles.action} {...action} />}
    </View>
  )
}

const styles = StyleSheet.create({
  root: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.md,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.lg,
  },
  labels: { maxWidth: 300, gap: spacing.xxs },
  action: { minWidth: 160, marginTop: spacing.xxs, paddingHorizontal: spacing.lg },
})

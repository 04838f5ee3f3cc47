import { setStringAsync } from "expo-clipboard"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/Button"
import { Text } from "@/components/Text"
import { createThemedStyles, radius, spacing } from "@/theme"

/** Offers back what the user was typing when the session ended. */
export function UnsentText({ text }: { text: string }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const [isCopied, setIsCopied] = useState(false)

  return (
    <View style={styles.root}>
      <View style={styles.text}>
        <Text variant="caption" color="textSecondary">
          {t("liveSession.ended.unsentText")}
        </Text>
        <Text variant="small" numberOfLines={3}>
          {text}
        </Text>
      </View>
      <Button
        label={t(isCopied ? "liveSession.ended.copied" : "liveSession.ended.copy")}
        variant="text"
        size="compact"
        onPress={() => void setStringAsync(text).then(setIsCopied)}
      />
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  root: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radius.md,
    backgroundColor: colors.background,
  },
  text: { flex: 1, paddingLeft: spacing.sm, paddingVertical: spacing.xs },
}))

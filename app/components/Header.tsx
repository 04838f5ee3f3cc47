import { useNavigation } from "@react-navigation/native"
import ChevronLeft from "lucide-react-native/icons/chevron-left"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { spacing } from "@/theme"

import { IconButton } from "./IconButton"
import { Text } from "./Text"

interface HeaderProps {
  title?: string
  right?: ReactNode
  onBack?: () => void
}

export function Header({ title, right, onBack }: HeaderProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <View style={styles.root}>
      <IconButton
        icon={ChevronLeft}
        label={t("common.back")}
        onPress={onBack ?? (() => navigation.goBack())}
      />
      <View style={styles.title}>
        {!!title && (
          <Text role="heading" variant="heading" numberOfLines={2}>
            {title}
          </Text>
        )}
      </View>
      {right}
    </View>
  )
}

const styles = StyleSheet.create({
  root: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xxs,
    paddingLeft: spacing.xxs,
    paddingRight: spacing.sm,
    paddingVertical: spacing.xs,
  },
  title: { flex: 1 },
})

import { useNavigation } from "@react-navigation/native"
import Coins from "lucide-react-native/icons/coins"
import Settings from "lucide-react-native/icons/settings"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { useEntitlement } from "@/queries/entitlement"
import { createThemedStyles, radius, sizes, spacing, useIsTextLarge } from "@/theme"

import { IconButton } from "./IconButton"
import { InlineIcon } from "./InlineIcon"
import { Text } from "./Text"
import { Touchable } from "./Touchable"

/** The title of a tab, with the credit balance, which opens Plans, and the Settings button. */
export function TabHeader({ title }: { title: string }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const navigation = useNavigation()
  const { data: entitlement } = useEntitlement()

  return (
    <View style={styles.root}>
      <Text role="heading" variant="title">
        {title}
      </Text>
      <View style={styles.actions}>
        {entitlement && <BalanceButton balance={entitlement.balance} />}
        <IconButton
          icon={Settings}
          label={t("settings.title")}
          onPress={() => navigation.navigate("Settings")}
        />
      </View>
    </View>
  )
}

function BalanceButton({ balance }: { balance: number }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const navigation = useNavigation()
  const isTextLarge = useIsTextLarge()
  const label = t("common.credits", { count: balance })

  return (
    <Touchable
      aria-label={label}
      accessibilityHint={t("common.openPlansHint")}
      style={styles.balanceButton}
      onPress={() => navigation.navigate("Plans")}
    >
      <View style={styles.balance}>
        <InlineIcon icon={Coins} color="accent" size={16} />
        <Text variant="small" weight="semibold" color="accent">
          {isTextLarge ? balance : label}
        </Text>
      </View>
    </Touchable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  root: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xs,
  },
  actions: { flexDirection: "row", alignItems: "center", gap: spacing.xxs },
  balanceButton: {
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    borderRadius: radius.md,
  },
  balance: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.xxs,
    paddingHorizontal: 10,
    paddingVertical: 6,
    borderRadius: radius.sm,
    backgroundColor: colors.accentSurface,
  },
}))

import { StackActions, useNavigation } from "@react-navigation/native"
import Check from "lucide-react-native/icons/check"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/Button"
import { Icon } from "@/components/Icon"
import { Illustration } from "@/components/Illustration"
import { Portrait } from "@/components/Portrait"
import { Screen } from "@/components/Screen"
import { Text } from "@/components/Text"
import type { Client, Entitlement } from "@/services/api/types"
import { createThemedStyles, radius, spacing } from "@/theme"
import { useAnnouncement } from "@/utils/useAnnouncement"

import { BalanceCard } from "./BalanceCard"
import type { CheckoutRequest } from "./useCheckout"

interface CheckoutSuccessProps {
  type: CheckoutRequest["type"]
  entitlement: Entitlement
  /** The client to return to. */
  client: Client | undefined
}

export function CheckoutSuccess({ type, entitlement, client }: CheckoutSuccessProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const navigation = useNavigation()
  const title = t(`plans.success.${type}`, { plan: t(`plan.${entitlement.plan}`) })
  useAnnouncement(title)

  const footer = client ? (
    <Button
      label={t("plans.success.continueToClient", { name: client.name })}
      // popTo replaces this screen when the stack has no ClientDetail.
      onPress={() =>
        navigation.dispatch(StackActions.popTo("ClientDetail", { clientId: client.id }))
      }
    />
  ) : (
    <Button label={t("common.done")} onPress={() => navigation.goBack()} />
  )

  return (
    <Screen footer={footer} contentStyle={styles.content}>
      <View style={styles.picture}>
        {client ? (
          <Portrait url={client.portraitUrl} size={144} shape="circle" />
        ) : (
          <Illustration name="chairs" />
        )}
        <View style={styles.checkBadge}>
          <Icon icon={Check} color="surface" size={24} />
        </View>
      </View>
      <View>
        <Text role="heading" variant="title" align="center">
          {title}
        </Text>
        <Text color="textSecondary" align="center">
          {t(
            type === "downgrade"
              ? "plans.success.downgradeDescription"
              : "plans.success.description",
          )}
        </Text>
      </View>
      <BalanceCard entitlement={entitlement} />
    </Screen>
  )
}

const useStyles = createThemedStyles((colors) => ({
  content: { justifyContent: "center", gap: spacing.lg },
  picture: { alignSelf: "center" },
  checkBadge: {
    position: "absolute",
    right: 0,
    bottom: 0,
    padding: spacing.xs,
    borderWidth: spacing.xxs,
    borderRadius: radius.full,
    borderColor: colors.background,
    backgroundColor: colors.success,
  },
}))

import { openBrowserAsync } from "expo-web-browser"
import Coins from "lucide-react-native/icons/coins"
import MessagesSquare from "lucide-react-native/icons/messages-square"
import RefreshCw from "lucide-react-native/icons/refresh-cw"
import ShieldCheck from "lucide-react-native/icons/shield-check"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Card } from "@/components/Card"
import { Hint } from "@/components/Hint"
import { Text } from "@/components/Text"
import { TextLink } from "@/components/TextLink"
import type { Entitlement } from "@/services/api/types"
import type { Store } from "@/services/billing/BillingService"
import { useOpenNotice } from "@/services/notices"
import { useServices } from "@/services/ServicesProvider"
import { spacing } from "@/theme"

const termsOfUseUrls: Record<Store, string> = {
  app_store: "https://www.apple.com/legal/internet-services/itunes/dev/stdeula/",
  play_store: "https://play.google.com/about/play-terms/",
}

/** The credit rules, and the renewal terms and links that both stores require beside a price. */
export function SubscriptionTerms({ entitlement }: { entitlement: Entitlement }) {
  const { t } = useTranslation()
  const openNotice = useOpenNotice()
  const { billing } = useServices()
  const store = entitlement.store ?? billing.store
  const costs = {
    standardCost: t("common.credits", { count: entitlement.creditsPerMinute.voice }),
    videoCost: t("common.credits", { count: entitlement.creditsPerMinute.video }),
  }

  return (
    <>
      <Text role="heading" weight="semibold" color="textSecondary" style={styles.heading}>
        {t("plans.terms.title")}
      </Text>
      <Card style={styles.rules}>
        <Hint icon={Coins} color="text" message={t("plans.terms.cost", costs)} />
        <Hint icon={RefreshCw} color="text" message={t("plans.terms.reset")} />
        <Hint icon={ShieldCheck} color="text" message={t("plans.terms.noOverage")} />
        <Hint icon={MessagesSquare} color="text" message={t("plans.terms.everyPlan")} />
      </Card>
      <View>
        <Text variant="small" color="textSecondary">
          {t("plans.terms.renewal", { storeName: t(`plans.store.${store}`) })}
        </Text>
        <View style={styles.links}>
          <TextLink
            label={t("plans.terms.termsOfUse")}
            onPress={() => void openBrowserAsync(termsOfUseUrls[store])}
          />
          <TextLink label={t("onboarding.links.privacy")} onPress={() => openNotice("privacy")} />
        </View>
      </View>
    </>
  )
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.xs },
  rules: { gap: spacing.sm },
  links: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center" },
})

import { useNavigation } from "@react-navigation/native"
import Coins from "lucide-react-native/icons/coins"
import ReceiptText from "lucide-react-native/icons/receipt-text"
import { useTranslation } from "react-i18next"

import { useEntitlement } from "@/queries/entitlement"

import { SettingsGroup } from "./SettingsGroup"
import { SettingsRow } from "./SettingsRow"

export function PlanSettings() {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const { data: entitlement } = useEntitlement()
  const summary =
    entitlement &&
    t("settings.plan.summary", {
      plan: t(`plan.${entitlement.plan}`),
      credits: t("common.credits", { count: entitlement.balance }),
    })

  return (
    <SettingsGroup title={t("settings.group.plan")}>
      <SettingsRow
        icon={Coins}
        label={t("settings.plan.label")}
        description={summary}
        onPress={() => navigation.navigate("Plans")}
      />
      <SettingsRow
        icon={ReceiptText}
        label={t("plans.creditHistory.title")}
        onPress={() => navigation.navigate("CreditHistory")}
      />
    </SettingsGroup>
  )
}

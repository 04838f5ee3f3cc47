import CreditCard from "lucide-react-native/icons/credit-card"
import FileDown from "lucide-react-native/icons/file-down"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"

import { Banner } from "@/components/Banner"
import { Button } from "@/components/Button"
import { Card } from "@/components/Card"
import { IconRow } from "@/components/IconRow"
import { CpdExportSheet } from "@/components/sharing/CpdExportSheet"
import { useEntitlement } from "@/queries/entitlement"
import { useSubscriptionManagement } from "@/queries/useSubscriptionManagement"
import { spacing } from "@/theme"

export function ExportReminder() {
  const { t } = useTranslation()
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  return (
    <Card style={styles.card}>
      <IconRow
        icon={FileDown}
        title={t("settings.deletion.export.title")}
        description={t("settings.deletion.export.description")}
      />
      <Button
        label={t("sharing.cpd.export")}
        variant="tinted"
        size="compact"
        onPress={() => setIsSheetVisible(true)}
      />
      <CpdExportSheet isVisible={isSheetVisible} onClose={() => setIsSheetVisible(false)} />
    </Card>
  )
}

/** Hidden only for a user who is known to have no subscription that the store could charge. */
export function SubscriptionReminder() {
  const { t } = useTranslation()
  const { data: entitlement } = useEntitlement()
  const { storeName, errorMessage, openManagement } = useSubscriptionManagement()
  if (entitlement?.plan === "free" && entitlement.storeStatus !== "billing_issue") return null

  return (
    <Card style={styles.card}>
      <IconRow
        icon={CreditCard}
        title={t("settings.deletion.subscription.title")}
        description={t("settings.deletion.subscription.description", { storeName })}
      />
      {!!errorMessage && <Banner tone="error" message={errorMessage} />}
      <Button label={t("plans.manage")} variant="tinted" size="compact" onPress={openManagement} />
    </Card>
  )
}

const styles = StyleSheet.create({ card: { gap: spacing.sm } })

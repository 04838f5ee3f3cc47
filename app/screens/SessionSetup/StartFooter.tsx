import { useNavigation } from "@react-navigation/native"
import WifiOff from "lucide-react-native/icons/wifi-off"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/Banner"
import { Button } from "@/components/Button"
import type { Client, Entitlement, SessionMode } from "@/services/api/types"
import { refreshConnectivity, useIsOnline } from "@/services/network"
import { formatPeriodEnd } from "@/utils/formatPeriodEnd"

import { getAffordableMinutes } from "./sessionCost"

interface StartFooterProps {
  client: Client
  entitlement: Entitlement
  mode: SessionMode
  onStart: () => void
}

/** The Start button, and the reason when a session cannot start. */
export function StartFooter({ client, entitlement, mode, onStart }: StartFooterProps) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isOnline = useIsOnline()
  const [wasPressedOffline, setWasPressedOffline] = useState(false)
  const needsPlan = client.locked || getAffordableMinutes(entitlement, mode) === 0

  function getPlanMessage(): string {
    if (client.locked) return t("errors.client_locked")
    if (getAffordableMinutes(entitlement, "text") > 0) return t("sessionSetup.insufficientForVideo")
    return t("sessionSetup.insufficient", { date: formatPeriodEnd(entitlement) })
  }

  function openPlans() {
    navigation.navigate("Plans", client.locked ? { clientId: client.id } : undefined)
  }

  function handleStart() {
    setWasPressedOffline(!isOnline)
    if (isOnline) onStart()
    else refreshConnectivity()
  }

  return (
    <>
      {needsPlan && (
        <Banner
          tone="warning"
          message={getPlanMessage()}
          action={{ label: t("common.seePlans"), onPress: openPlans }}
        />
      )}
      {wasPressedOffline && !isOnline && (
        <Banner tone="warning" icon={WifiOff} message={t("liveSession.start.offline")} />
      )}
      <Button label={t("sessionSetup.start")} disabled={needsPlan} onPress={handleStart} />
    </>
  )
}

import { useTranslation } from "react-i18next"

import { Header } from "@/components/Header"
import { Screen } from "@/components/Screen"

export function SettingsScreen() {
  const { t } = useTranslation()
  return <Screen header={<Header title={t("settings.title")} />}>{null}</Screen>
}

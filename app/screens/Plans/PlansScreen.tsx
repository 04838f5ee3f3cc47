import { useTranslation } from "react-i18next"

import { Header } from "@/components/Header"
import { Screen } from "@/components/Screen"

export function PlansScreen() {
  const { t } = useTranslation()
  return <Screen header={<Header title={t("plans.title")} />}>{null}</Screen>
}

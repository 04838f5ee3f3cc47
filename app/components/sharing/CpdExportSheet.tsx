import { useTranslation } from "react-i18next"

import { Sheet, type SheetVisibilityProps } from "../Sheet"
import { CpdExportForm } from "./CpdExportForm"

export function CpdExportSheet(sheetProps: SheetVisibilityProps) {
  const { t } = useTranslation()
  return (
    <Sheet title={t("sharing.cpd.export")} {...sheetProps}>
      <CpdExportForm />
    </Sheet>
  )
}

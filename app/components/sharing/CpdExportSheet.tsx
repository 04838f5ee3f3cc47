import { useTranslation } from "react-i18next"

import { Sheet } from "../Sheet"
import { CpdExportForm } from "./CpdExportForm"

interface CpdExportSheetProps {
  isVisible: boolean
  onClose: () => void
}

export function CpdExportSheet(sheetProps: CpdExportSheetProps) {
  const { t } = useTranslation()
  return (
    <Sheet title={t("sharing.cpd.export")} {...sheetProps}>
      <CpdExportForm />
    </Sheet>
  )
}

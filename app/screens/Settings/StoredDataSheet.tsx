import Coins from "lucide-react-native/icons/coins"
import MessagesSquare from "lucide-react-native/icons/messages-square"
import MicOff from "lucide-react-native/icons/mic-off"
import Smartphone from "lucide-react-native/icons/smartphone"
import UserRound from "lucide-react-native/icons/user-round"
import { useTranslation } from "react-i18next"

import { IconRow } from "@/components/IconRow"
import { Sheet, type SheetVisibilityProps } from "@/components/Sheet"

const categories = [
  { id: "account", icon: UserRound },
  { id: "practice", icon: MessagesSquare },
  { id: "billing", icon: Coins },
  { id: "device", icon: Smartphone },
  { id: "media", icon: MicOff },
] as const

export function StoredDataSheet(sheetProps: SheetVisibilityProps) {
  const { t } = useTranslation()
  return (
    <Sheet title={t("settings.storedData.title")} {...sheetProps}>
      {categories.map(({ id, icon }) => (
        <IconRow
          key={id}
          icon={icon}
          title={t(`settings.storedData.${id}.title`)}
          description={t(`settings.storedData.${id}.description`)}
        />
      ))}
    </Sheet>
  )
}

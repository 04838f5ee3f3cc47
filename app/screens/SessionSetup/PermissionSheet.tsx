import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { modeIcons } from "@/components/modeIcons"
import { Sheet } from "@/components/Sheet"
import { Text } from "@/components/Text"
import type { SessionMode } from "@/services/api/types"
import { useServices } from "@/services/ServicesProvider"

import type { DeniedPermission } from "./useModePermissions"

interface PermissionSheetProps {
  denied: DeniedPermission
  clientName: string
  onSelectMode: (mode: SessionMode) => void
  onClose: () => void
}

export function PermissionSheet({
  denied,
  clientName,
  onSelectMode,
  onClose,
}: PermissionSheetProps) {
  const { t } = useTranslation()
  const { openDeviceSettings } = useServices()
  return (
    <Sheet isVisible title={t(`sessionSetup.permission.${denied}.title`)} onClose={onClose}>
      <Text color="textSecondary">
        {t(`sessionSetup.permission.${denied}.message`, { name: clientName })}
      </Text>
      <Button
        label={t("sessionSetup.permission.openSettings")}
        onPress={() => void openDeviceSettings()}
      />
      {denied === "camera" && (
        <Button
          variant="tinted"
          icon={modeIcons.voice}
          label={t("sessionSetup.permission.useVoice")}
          onPress={() => onSelectMode("voice")}
        />
      )}
      <Button
        variant="tinted"
        icon={modeIcons.text}
        label={t("sessionSetup.permission.useText")}
        onPress={() => onSelectMode("text")}
      />
    </Sheet>
  )
}

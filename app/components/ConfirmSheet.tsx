import { useTranslation } from "react-i18next"

import { Banner } from "./Banner"
import { Button } from "./Button"
import { Sheet } from "./Sheet"
import { Text } from "./Text"

interface ConfirmSheetProps {
  isVisible: boolean
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
  isLoading?: boolean
  errorMessage?: string
  onConfirm: () => void
  onClose: () => void
}

export function ConfirmSheet({
  isVisible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading,
  errorMessage,
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  const { t } = useTranslation()
  return (
    <Sheet
      isVisible={isVisible}
      title={title}
      onClose={onClose}
      footer={
        <>
          <Button
            label={confirmLabel}
            variant={isDestructive ? "destructive" : "primary"}
            isLoading={isLoading}
            onPress={onConfirm}
          />
          <Button label={cancelLabel ?? t("common.cancel")} variant="text" onPress={onClose} />
        </>
      }
    >
      <Text color="textSecondary">{message}</Text>
      {!!errorMessage && <Banner tone="error" message={errorMessage} />}
    </Sheet>
  )
}

import { type ComponentProps, useCallback, useState } from "react"
import { useTranslation } from "react-i18next"

import type { ConfirmSheet } from "@/components/ConfirmSheet"
import { getErrorMessage } from "@/i18n/errorMessages"
import { type HistoryItem, useDeleteSession } from "@/queries/history"

/** `requestDeletion` opens the confirmation. Its identity is stable, so rows can be memoised. */
export function useSessionDeletion() {
  const { t } = useTranslation()
  const { mutate: deleteSession, reset, isPending, error } = useDeleteSession()
  // The item outlives the sheet's visibility, so the text does not change as the sheet fades out.
  const [item, setItem] = useState<HistoryItem>()
  const [isVisible, setIsVisible] = useState(false)
  const closeSheet = () => setIsVisible(false)

  const requestDeletion = useCallback(
    (nextItem: HistoryItem) => {
      reset()
      setItem(nextItem)
      setIsVisible(true)
    },
    [reset],
  )

  const confirmSheetProps: ComponentProps<typeof ConfirmSheet> = {
    isVisible,
    isDestructive: true,
    isLoading: isPending,
    title: t("history.deleteTitle"),
    message: t("history.deleteMessage", { name: item?.client.name ?? "" }),
    confirmLabel: t("history.deleteSession"),
    errorMessage: error ? getErrorMessage(error) : undefined,
    onConfirm: () => item && deleteSession(item.id, { onSuccess: closeSheet }),
    onClose: closeSheet,
  }
  return { requestDeletion, confirmSheetProps }
}

import { useTranslation } from "react-i18next"

import { ConfirmSheet } from "@/components/ConfirmSheet"
import { type SheetVisibilityProps } from "@/components/Sheet"
import { useSignOut } from "@/queries/account"
import { useUnsyncedReflectionCount } from "@/queries/reflections"

export function SignOutSheet(sheetProps: SheetVisibilityProps) {
  const { t } = useTranslation()
  const signOut = useSignOut()
  const unsyncedCount = useUnsyncedReflectionCount()
  const hasUnsyncedEdits = unsyncedCount > 0

  return (
    <ConfirmSheet
      title={t("settings.signOut.title")}
      message={
        hasUnsyncedEdits
          ? t("settings.signOut.unsyncedMessage", { count: unsyncedCount })
          : t("settings.signOut.message")
      }
      confirmLabel={t(hasUnsyncedEdits ? "settings.signOut.discard" : "settings.signOut.label")}
      cancelLabel={t("settings.signOut.stay")}
      isDestructive={hasUnsyncedEdits}
      isLoading={signOut.isPending}
      errorMessage={signOut.isError ? t("settings.signOut.failed") : undefined}
      onConfirm={() => signOut.mutate()}
      {...sheetProps}
    />
  )
}

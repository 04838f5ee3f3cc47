import Share from "lucide-react-native/icons/share"
import Trash from "lucide-react-native/icons/trash"
import Undo from "lucide-react-native/icons/undo-2"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { ConfirmSheet } from "@/components/ConfirmSheet"
import { IconButton } from "@/components/IconButton"

import type { ReflectionEditor } from "./useReflectionEditor"

interface HeaderActionsProps {
  editor: ReflectionEditor
  onShare: (() => void) | undefined
}

export function HeaderActions({ editor, onShare }: HeaderActionsProps) {
  const { t } = useTranslation()
  const [openSheet, setOpenSheet] = useState<"discard" | "delete">()
  const closeSheet = () => setOpenSheet(undefined)
  const hasDraft = editor.status === "draft"

  return (
    <>
      {hasDraft && (
        <IconButton
          icon={Undo}
          label={t("reflection.discardDraft")}
          onPress={() => setOpenSheet("discard")}
        />
      )}
      {!hasDraft && editor.hasSavedBody && onShare && (
        <IconButton icon={Share} label={t("sharing.shareReflection")} onPress={onShare} />
      )}
      {editor.hasSavedBody && (
        <IconButton
          icon={Trash}
          label={t("reflection.deleteReflection")}
          onPress={() => setOpenSheet("delete")}
        />
      )}
      <ConfirmSheet
        isVisible={openSheet === "discard"}
        isDestructive
        title={t("reflection.discardTitle")}
        message={t("reflection.discardMessage")}
        confirmLabel={t("reflection.discard")}
        cancelLabel={t("reflection.keepWriting")}
        onConfirm={() => {
          closeSheet()
          editor.discardDraft()
        }}
        onClose={closeSheet}
      />
      <ConfirmSheet
        isVisible={openSheet === "delete"}
        isDestructive
        title={t("reflection.deleteTitle")}
        message={t("reflection.deleteMessage")}
        confirmLabel={t("common.delete")}
        onConfirm={() => {
          closeSheet()
          editor.deleteReflection()
        }}
        onClose={closeSheet}
      />
    </>
  )
}

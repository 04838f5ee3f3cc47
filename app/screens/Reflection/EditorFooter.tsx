import Check from "lucide-react-native/icons/check"
import CloudUpload from "lucide-react-native/icons/cloud-upload"
import KeyboardOff from "lucide-react-native/icons/keyboard-off"
import PencilLine from "lucide-react-native/icons/pencil-line"
import { useTranslation } from "react-i18next"
import { Keyboard, StyleSheet, View } from "react-native"

import { Button } from "@/components/Button"
import { IconButton } from "@/components/IconButton"
import { InlineIcon } from "@/components/InlineIcon"
import { Text } from "@/components/Text"
import { MAX_REFLECTION_LENGTH } from "@/services/reflections/reflectionText"
import { spacing } from "@/theme"
import { formatNumber } from "@/utils/formatNumber"

import type { ReflectionEditor } from "./useReflectionEditor"

const statusAppearances = {
  draft: { icon: PencilLine, color: "text" },
  waiting: { icon: CloudUpload, color: "accent" },
  saved: { icon: Check, color: "success" },
} as const

interface EditorFooterProps {
  editor: ReflectionEditor
  isKeyboardVisible: boolean
}

export function EditorFooter({ editor, isKeyboardVisible }: EditorFooterProps) {
  const { t } = useTranslation()
  const { status } = editor
  const counts = { length: formatNumber(editor.length), limit: formatNumber(MAX_REFLECTION_LENGTH) }

  return (
    <View style={styles.root}>
      <View style={styles.labels}>
        {status && (
          <View style={styles.status}>
            <InlineIcon size={16} {...statusAppearances[status]} />
            <Text
              variant="small"
              weight="semibold"
              color={statusAppearances[status].color}
              style={styles.labels}
            >
              {t(`reflection.status.${status}`)}
            </Text>
          </View>
        )}
        <Text
          variant="small"
          color={editor.excessLength > 0 ? "error" : "textSecondary"}
          aria-label={t("reflection.characterCountLabel", counts)}
        >
          {t("reflection.characterCount", counts)}
        </Text>
      </View>
      {isKeyboardVisible && (
        <IconButton
          icon={KeyboardOff}
          label={t("reflection.hideKeyboard")}
          onPress={() => Keyboard.dismiss()}
        />
      )}
      <Button
        label={t("common.save")}
        disabled={!editor.canSave}
        isLoading={editor.isSaving}
        style={styles.saveButton}
        onPress={editor.saveReflection}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  root: { flexDirection: "row", alignItems: "center", gap: spacing.xs },
  labels: { flex: 1 },
  status: { flexDirection: "row", alignItems: "center", gap: spacing.xxs },
  saveButton: { minWidth: "40%" },
})

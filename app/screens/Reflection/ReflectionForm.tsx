import { useNavigation } from "@react-navigation/native"
import { useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, type TextInput, useWindowDimensions } from "react-native"
import { useKeyboardState } from "react-native-keyboard-controller"

import { Banner } from "@/components/Banner"
import { Header } from "@/components/Header"
import { Screen } from "@/components/Screen"
import { useShareReflectionText } from "@/components/sharing/useShare"
import { TextField } from "@/components/TextField"
import { useHistory } from "@/queries/history"
import { useSession } from "@/queries/session"
import { MAX_REFLECTION_LENGTH } from "@/services/reflections/reflectionText"
import { formatNumber } from "@/utils/formatNumber"

import { BookmarkedTurns } from "./BookmarkedTurns"
import { EditorFooter } from "./EditorFooter"
import { HeaderActions } from "./HeaderActions"
import { PromptChips } from "./PromptChips"
import { SessionHeading } from "./SessionHeading"
import { SyncBanners } from "./SyncBanners"
import { useReflectionEditor } from "./useReflectionEditor"

const EDITOR_HEIGHT_RATIO = 0.36
const MIN_EDITOR_HEIGHT = 72

export function ReflectionForm({ sessionId }: { sessionId: string }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const editor = useReflectionEditor(sessionId, () => navigation.goBack())
  const inputRef = useRef<TextInput>(null)
  // Set only until the caret next moves, because a permanently controlled selection jumps.
  const [selection, setSelection] = useState<{ start: number; end: number }>()
  const shareText = useShareReflectionText()
  // Offline, History has the session even if its Review was never opened.
  const historyItem = useHistory().data?.find((item) => item.id === sessionId)
  const session = useSession(sessionId).data ?? historyItem

  // With the keyboard open the editor fills the space above it, so the caret is never covered.
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible)
  const windowHeight = useWindowDimensions().height
  const editorHeight = isKeyboardVisible ? MIN_EDITOR_HEIGHT : windowHeight * EDITOR_HEIGHT_RATIO
  const lengthError = t("reflection.tooLong", {
    count: editor.excessLength,
    limit: formatNumber(MAX_REFLECTION_LENGTH),
  })

  function appendParagraph(text: string) {
    const body = editor.body.trim() ? `${editor.body.trimEnd()}\n\n${text}\n` : `${text}\n`
    editor.changeBody(body)
    setSelection({ start: body.length, end: body.length })
    inputRef.current?.focus()
  }

  const headerActions = (
    <HeaderActions
      editor={editor}
      onShare={session && (() => shareText.mutate({ session, body: editor.body }))}
    />
  )

  return (
    <Screen
      header={<Header title={t("reflection.title")} right={headerActions} />}
      footer={<EditorFooter editor={editor} isKeyboardVisible={isKeyboardVisible} />}
    >
      {!isKeyboardVisible && session && <SessionHeading session={session} />}
      {!isKeyboardVisible && <SyncBanners sessionId={sessionId} />}
      {editor.hasStorageError && <Banner tone="error" message={t("reflection.storageFailed")} />}
      {shareText.isError && <Banner tone="error" message={t("sharing.failed")} />}
      <PromptChips body={editor.body} onSelect={appendParagraph} />
      <TextField
        ref={inputRef}
        multiline
        isLabelHidden
        label={t("reflection.editorLabel")}
        placeholder={t("reflection.placeholder")}
        hint={t("reflection.privacyHint")}
        error={editor.excessLength > 0 ? lengthError : undefined}
        value={editor.body}
        containerStyle={styles.field}
        inputStyle={[styles.input, { height: editorHeight }]}
        selection={selection}
        onSelectionChange={() => setSelection(undefined)}
        onChangeText={editor.changeBody}
      />
      {!isKeyboardVisible && <BookmarkedTurns sessionId={sessionId} onQuote={appendParagraph} />}
    </Screen>
  )
}

const styles = StyleSheet.create({
  field: { flexGrow: 1 },
  input: { flexGrow: 1 },
})

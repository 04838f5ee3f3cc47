import { useMutation } from "@tanstack/react-query"
import { setStringAsync } from "expo-clipboard"
import Check from "lucide-react-native/icons/check"
import Copy from "lucide-react-native/icons/copy"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { type StyleProp, View, type ViewStyle } from "react-native"

import { useReflectionAction, useReflectionState } from "@/queries/reflections"
import type { RecoveredText } from "@/services/reflections/reflectionState"
import { createThemedStyles, radius, spacing } from "@/theme"

import { Banner } from "./Banner"
import { Button } from "./Button"
import { Sheet } from "./Sheet"
import { Text } from "./Text"

interface RecoveredTextBannerProps {
  /** Limits the banner to one session's texts. */
  sessionId?: string
  style?: StyleProp<ViewStyle>
}

/** Offers back, one at a time, the reflection texts that the server could not store. */
export function RecoveredTextBanner({ sessionId, style }: RecoveredTextBannerProps) {
  const { t } = useTranslation()
  const allTexts = useReflectionState((state) => state.recoveredTexts)
  const [openTextId, setOpenTextId] = useState<string>()
  const texts = allTexts.filter((text) => !sessionId || text.sessionId === sessionId)
  const [text] = texts

  if (!text) return null
  return (
    <>
      <Banner
        tone="warning"
        message={t("reflection.recovered.banner", { count: texts.length })}
        action={{ label: t("reflection.view"), onPress: () => setOpenTextId(text.id) }}
        style={style}
      />
      {openTextId === text.id && (
        <RecoveredTextSheet text={text} onClose={() => setOpenTextId(undefined)} />
      )}
    </>
  )
}

function RecoveredTextSheet({ text, onClose }: { text: RecoveredText; onClose: () => void }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { mutate: dispatchAction } = useReflectionAction()
  const { mutate: copyText, data: isCopied } = useMutation({
    mutationFn: () => setStringAsync(text.body),
  })
  const [isConfirming, setIsConfirming] = useState(false)

  const actions = (
    <>
      <Button
        label={isCopied ? t("reflection.recovered.copied") : t("reflection.recovered.copy")}
        icon={isCopied ? Check : Copy}
        onPress={() => copyText()}
      />
      <Button
        label={t("reflection.discard")}
        variant="text"
        onPress={() => setIsConfirming(true)}
      />
    </>
  )
  const confirmation = (
    <>
      <Banner tone="warning" message={t("reflection.recovered.discardWarning")} />
      <Button
        label={t("reflection.recovered.confirmDiscard")}
        variant="destructive"
        onPress={() => dispatchAction({ type: "recovered_text_discarded", id: text.id })}
      />
      <Button label={t("common.cancel")} variant="text" onPress={() => setIsConfirming(false)} />
    </>
  )

  return (
    <Sheet
      isVisible
      title={t("reflection.recovered.title")}
      footer={isConfirming ? confirmation : actions}
      onClose={onClose}
    >
      <Text color="textSecondary">{t(`reflection.recovered.reason.${text.reason}`)}</Text>
      <View style={styles.body}>
        <Text selectable>{text.body}</Text>
      </View>
    </Sheet>
  )
}

const useStyles = createThemedStyles((colors) => ({
  body: { padding: spacing.md, borderRadius: radius.md, backgroundColor: colors.background },
}))

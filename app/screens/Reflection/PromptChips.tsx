import Plus from "lucide-react-native/icons/plus"
import { useTranslation } from "react-i18next"
import { ScrollView, StyleSheet } from "react-native"

import { Chip } from "@/components/Chip"
import { spacing } from "@/theme"

const PROMPT_NAMES = ["noticed", "differently", "feelings", "supervision"] as const

interface PromptChipsProps {
  body: string
  onSelect: (prompt: string) => void
}

/** The prompts that `body` does not contain yet. */
export function PromptChips({ body, onSelect }: PromptChipsProps) {
  const { t } = useTranslation()
  const prompts = PROMPT_NAMES.map((name) => t(`reflection.prompts.${name}`))
  const unusedPrompts = prompts.filter((prompt) => !body.includes(prompt))

  if (unusedPrompts.length === 0) return null
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.root}
      contentContainerStyle={styles.content}
    >
      {unusedPrompts.map((prompt) => (
        <Chip
          key={prompt}
          label={prompt}
          trailingIcon={Plus}
          accessibilityHint={t("reflection.promptHint")}
          onPress={() => onSelect(prompt)}
        />
      ))}
    </ScrollView>
  )
}

const styles = StyleSheet.create({
  root: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.md },
  content: { gap: spacing.xs, paddingHorizontal: spacing.md },
})

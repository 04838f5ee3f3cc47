import { createRef, useImperativeHandle, useState } from "react"
import { Modal, View } from "react-native"

import { Button, type ButtonAction } from "@/components/Button"
import { Card } from "@/components/Card"
import { Text } from "@/components/Text"
import { createThemedStyles, spacing } from "@/theme"

interface Prompt {
  title: string
  actions: ButtonAction[]
  onDismiss: () => void
}

const dialogRef = createRef<{ showPrompt: (prompt: Prompt) => void }>()

export function requestDialogChoice<Choice extends string>(
  title: string,
  labels: Record<Choice, string>,
): Promise<Choice | null> {
  return new Promise((resolve) => {
    const actions = (Object.keys(labels) as Choice[]).map((choice) => ({
      label: labels[choice],
      onPress: () => resolve(choice),
    }))
    dialogRef.current?.showPrompt({ title, actions, onDismiss: () => resolve(null) })
  })
}

/** Replaces the store's own sheets, and lets a developer choose what the store answers. */
export function FakeStoreDialog() {
  const styles = useStyles()
  const [prompt, setPrompt] = useState<Prompt | null>(null)
  useImperativeHandle(dialogRef, () => ({ showPrompt: setPrompt }), [])

  function closeDialog(onClosed: () => void) {
    setPrompt(null)
    onClosed()
  }

  if (!prompt) return null
  return (
    <Modal transparent statusBarTranslucent onRequestClose={() => closeDialog(prompt.onDismiss)}>
      <View style={styles.scrim}>
        <Card style={styles.dialog}>
          <Text role="heading" variant="heading" align="center">
            Fake store
          </Text>
          <Text variant="small" color="textSecondary" align="center">
            {prompt.title}
          </Text>
          {prompt.actions.map(({ label, onPress }) => (
            <Button
              key={label}
              label={label}
              variant="tinted"
              size="compact"
              onPress={() => closeDialog(onPress)}
            />
          ))}
          <Button
            label="Dismiss"
            variant="text"
            size="compact"
            onPress={() => closeDialog(prompt.onDismiss)}
          />
        </Card>
      </View>
    </Modal>
  )
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, justifyContent: "center", padding: spacing.xl, backgroundColor: colors.scrim },
  dialog: { gap: spacing.xs },
}))

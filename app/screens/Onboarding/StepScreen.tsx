import type { ReactNode } from "react"
import { StyleSheet } from "react-native"

import { Header } from "@/components/Header"
import { Screen } from "@/components/Screen"
import { spacing } from "@/theme"

import { StepHeading } from "./StepHeading"

interface StepScreenProps {
  title: string
  introduction: string
  children: ReactNode
  footer: ReactNode
  onBack: () => void
}

/** The layout of the three onboarding forms. */
export function StepScreen({ title, introduction, children, footer, onBack }: StepScreenProps) {
  return (
    <Screen
      background="surface"
      keyboardBehavior="scroll"
      header={<Header onBack={onBack} />}
      footer={footer}
      contentStyle={styles.content}
    >
      <StepHeading title={title} introduction={introduction} />
      {children}
    </Screen>
  )
}

const styles = StyleSheet.create({ content: { gap: spacing.md } })

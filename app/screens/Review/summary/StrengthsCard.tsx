import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"

import { Card } from "@/components/Card"
import { Text } from "@/components/Text"
import { spacing } from "@/theme"

import { ChecklistRow } from "./ChecklistRow"

export function StrengthsCard({ strengths }: { strengths: string[] }) {
  const { t } = useTranslation()
  return (
    <Card style={styles.root}>
      <Text role="heading" weight="semibold">
        {t("review.summary.strengths")}
      </Text>
      {strengths.map((strength) => (
        <ChecklistRow key={strength} isChecked text={strength} />
      ))}
    </Card>
  )
}

const styles = StyleSheet.create({ root: { gap: spacing.xs } })

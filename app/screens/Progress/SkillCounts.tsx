import { useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Button } from "@/components/Button"
import { Card } from "@/components/Card"
import { ProgressBar } from "@/components/ProgressBar"
import { Text } from "@/components/Text"
import type { Progress } from "@/queries/progress"
import { spacing, useIsTextLarge } from "@/theme"
import { formatNumber } from "@/utils/formatNumber"

const COLLAPSED_ROW_COUNT = 5

export function SkillCounts({ counts }: { counts: Progress["sessionsBySkillTag"] }) {
  const { t } = useTranslation()
  const isTextLarge = useIsTextLarge()
  const [isExpanded, setIsExpanded] = useState(false)
  const visibleCounts = isExpanded ? counts : counts.slice(0, COLLAPSED_ROW_COUNT)
  const maxSessionCount = Math.max(...counts.map(({ sessionCount }) => sessionCount))

  return (
    <Card style={styles.root}>
      <Text role="heading" weight="semibold">
        {t("progress.skillsTitle")}
      </Text>
      {visibleCounts.map(({ skillTag, sessionCount }) => {
        const skill = t(`skillTag.${skillTag}`)
        return (
          <View
            key={skillTag}
            accessible
            aria-label={t("progress.skillSessions", { skill, count: sessionCount })}
            style={[styles.row, isTextLarge && styles.wrappedRow]}
          >
            <Text variant="small" style={{ width: isTextLarge ? "100%" : "42%" }}>
              {skill}
            </Text>
            <View aria-hidden style={styles.bar}>
              <ProgressBar value={sessionCount / maxSessionCount} label={skill} />
            </View>
            <Text variant="small" weight="bold" align="right" style={styles.count}>
              {formatNumber(sessionCount)}
            </Text>
          </View>
        )
      })}
      {counts.length > COLLAPSED_ROW_COUNT && (
        <Button
          label={
            isExpanded
              ? t("progress.showFewerSkills")
              : t("progress.showAllSkills", { count: counts.length })
          }
          variant="text"
          size="compact"
          aria-expanded={isExpanded}
          style={styles.toggle}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
    </Card>
  )
}

const styles = StyleSheet.create({
  root: { gap: spacing.xs },
  row: { flexDirection: "row", alignItems: "center", columnGap: spacing.xs },
  wrappedRow: { flexWrap: "wrap" },
  bar: { flex: 1 },
  count: { minWidth: 34 },
  toggle: { marginVertical: -spacing.xs },
})

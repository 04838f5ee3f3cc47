import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Chip } from "@/components/Chip"
import { Text } from "@/components/Text"
import { spacing } from "@/theme"

import { type TranscriptFilter, transcriptFilters } from "./exchanges"

interface TranscriptHeadingProps {
  hasFilters: boolean
  filter: TranscriptFilter
  onSelectFilter: (filter: TranscriptFilter) => void
}

export function TranscriptHeading({ hasFilters, filter, onSelectFilter }: TranscriptHeadingProps) {
  const { t } = useTranslation()
  return (
    <View style={styles.root}>
      <Text role="heading" variant="subheading">
        {t("review.transcript.title")}
      </Text>
      {hasFilters && (
        <View role="radiogroup" style={styles.filters}>
          {transcriptFilters.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={t(`review.transcript.filter.${option}`)}
              isSelected={option === filter}
              onPress={() => onSelectFilter(option)}
            />
          ))}
        </View>
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  root: { gap: spacing.xs, paddingTop: spacing.xxs },
  filters: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
})

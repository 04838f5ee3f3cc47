import ChevronDown from "lucide-react-native/icons/chevron-down"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, StyleSheet, View } from "react-native"

import { Chip } from "@/components/Chip"
import { OptionSheet } from "@/components/OptionSheet"
import { difficultyValues } from "@/services/api/schema"
import type { Client } from "@/services/api/types"
import { spacing } from "@/theme"

import { type ClientFilter, filterClients, listTopics } from "./clientFilter"

interface FilterBarProps {
  clients: Client[]
  filter: ClientFilter
  onChange: (filter: ClientFilter) => void
}

export function FilterBar({ clients, filter, onChange }: FilterBarProps) {
  const { t } = useTranslation()
  const [isTopicSheetVisible, setIsTopicSheetVisible] = useState(false)
  const topicOptions = [undefined, ...listTopics(clients)].map((topic) => ({
    value: topic,
    label: topic ?? t("clientLibrary.allTopics"),
    description: t("clientLibrary.clientCount", {
      count: filterClients(clients, { ...filter, topic }).length,
    }),
  }))

  return (
    <View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
      >
        {[undefined, ...difficultyValues].map((difficulty) => (
          <Chip
            key={difficulty ?? "all"}
            role="radio"
            label={difficulty ? t(`difficulty.${difficulty}`) : t("clientLibrary.allDifficulties")}
            isSelected={filter.difficulty === difficulty}
            onPress={() => onChange({ ...filter, difficulty })}
          />
        ))}
        <Chip
          label={filter.topic ?? t("clientLibrary.topic")}
          isSelected={filter.topic !== undefined}
          trailingIcon={ChevronDown}
          onPress={() => setIsTopicSheetVisible(true)}
        />
      </ScrollView>
      <OptionSheet
        isVisible={isTopicSheetVisible}
        title={t("clientLibrary.topic")}
        options={topicOptions}
        selectedValue={filter.topic}
        onSelect={(topic) => onChange({ ...filter, topic })}
        onClose={() => setIsTopicSheetVisible(false)}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  chips: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
})

import ChevronDown from "lucide-react-native/icons/chevron-down"
import { useRef, useState } from "react"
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
  const scrollRef = useRef<ScrollView>(null)
  const [isTopicSheetVisible, setIsTopicSheetVisible] = useState(false)

  function describeTopic(topic: string | undefined): string {
    const names = filterClients(clients, { ...filter, topic }).map(({ name }) => name)
    if (!topic) return t("clientLibrary.clientCount", { count: names.length })
    return names.join(", ") || t("clientLibrary.noneAtDifficulty")
  }

  const topicOptions = [undefined, ...listTopics(clients)].map((topic) => ({
    value: topic,
    label: topic ?? t("clientLibrary.allTopics"),
    description: describeTopic(topic),
  }))

  return (
    <View>
      <ScrollView
        ref={scrollRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}
        // The topic chip is last, and a selected topic can widen it beyond the window.
        onContentSizeChange={() => filter.topic && scrollRef.current?.scrollToEnd()}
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

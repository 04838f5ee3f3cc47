import { useNavigation, useScrollToTop } from "@react-navigation/native"
import FileDown from "lucide-react-native/icons/file-down"
import { useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, StyleSheet } from "react-native"

import { Button } from "@/components/Button"
import { EmptyState } from "@/components/EmptyState"
import { QueryState } from "@/components/QueryState"
import { Screen } from "@/components/Screen"
import { CpdExportSheet } from "@/components/sharing/CpdExportSheet"
import { StaleDataBanner } from "@/components/StaleDataBanner"
import { TabHeader } from "@/components/TabHeader"
import { useRefreshControl } from "@/components/useRefreshControl"
import { type Progress, useProgress } from "@/queries/progress"
import { useRefetchOnFocus } from "@/queries/useRefetchOnFocus"
import { spacing } from "@/theme"

import { ModeMinutes } from "./ModeMinutes"
import { ProgressSkeleton } from "./ProgressSkeleton"
import { RatingCard } from "./RatingCard"
import { SkillCounts } from "./SkillCounts"
import { SuggestionCard } from "./SuggestionCard"

export function ProgressScreen() {
  const { t } = useTranslation()
  const query = useProgress()
  const refreshControl = useRefreshControl(query.refetch)
  const scrollRef = useRef<ScrollView>(null)
  useScrollToTop(scrollRef)
  useRefetchOnFocus(query.refetch)

  return (
    <Screen isTab layout="fixed" header={<TabHeader title={t("tabs.Progress")} />}>
      <ScrollView
        ref={scrollRef}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      >
        {query.data && <StaleDataBanner query={query} />}
        <QueryState query={query} skeleton={<ProgressSkeleton />}>
          {(progress) => <ProgressContent progress={progress} />}
        </QueryState>
      </ScrollView>
    </Screen>
  )
}

function ProgressContent({ progress }: { progress: Progress }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [isExportVisible, setIsExportVisible] = useState(false)
  const { sessionCount, weeks, minutesByMode, sessionsBySkillTag, suggestion } = progress

  if (sessionCount === 0) {
    return (
      <EmptyState
        illustration="chart"
        title={t("progress.emptyTitle")}
        message={t("progress.emptyMessage")}
        action={{
          label: t("common.chooseClient"),
          onPress: () => navigation.navigate("Tabs", { screen: "Clients" }),
        }}
      />
    )
  }
  return (
    <>
      <RatingCard weeks={weeks} />
      <ModeMinutes minutesByMode={minutesByMode} />
      {suggestion && <SuggestionCard suggestion={suggestion} />}
      {sessionsBySkillTag.length > 0 && <SkillCounts counts={sessionsBySkillTag} />}
      <Button
        label={t("sharing.cpd.export")}
        variant="secondary"
        icon={FileDown}
        onPress={() => setIsExportVisible(true)}
      />
      <CpdExportSheet isVisible={isExportVisible} onClose={() => setIsExportVisible(false)} />
    </>
  )
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.sm, padding: spacing.md, paddingTop: spacing.xxs },
})

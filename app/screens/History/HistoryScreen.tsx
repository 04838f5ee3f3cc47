import { useIsFocused } from "@react-navigation/native"
import { useTranslation } from "react-i18next"

import { QueryState } from "@/components/QueryState"
import { Screen } from "@/components/Screen"
import { TabHeader } from "@/components/TabHeader"
import { useHistory } from "@/queries/history"
import { useRefetchOnFocus } from "@/queries/useRefetchOnFocus"

import { HistorySkeleton } from "./HistorySkeleton"
import { SessionList } from "./SessionList"

export function HistoryScreen() {
  const { t } = useTranslation()
  const query = useHistory({ shouldPoll: useIsFocused() })
  useRefetchOnFocus(query.refetch)

  return (
    <Screen
      isTab
      layout={query.data ? "fixed" : "scroll"}
      header={<TabHeader title={t("tabs.History")} />}
    >
      <QueryState query={query} skeleton={<HistorySkeleton />}>
        {(items) => <SessionList items={items} query={query} />}
      </QueryState>
    </Screen>
  )
}

import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays"
import { format } from "date-fns/format"
import { isSameDay } from "date-fns/isSameDay"
import { isSameYear } from "date-fns/isSameYear"
import { t } from "i18next"

import type { HistoryItem } from "@/queries/history"

export interface DaySection {
  key: string
  date: Date
  data: HistoryItem[]
}

/** Groups `items`, which are sorted by time, by the local day on which each started. */
export function groupByDay(items: HistoryItem[]): DaySection[] {
  const sections: DaySection[] = []
  for (const item of items) {
    const date = new Date(item.startedAt)
    const lastSection = sections.at(-1)
    if (lastSection && isSameDay(lastSection.date, date)) lastSection.data.push(item)
    else sections.push({ key: date.toDateString(), date, data: [item] })
  }
  return sections
}

export function formatDayTitle(date: Date, now = new Date()): string {
  const dayCount = differenceInCalendarDays(now, date)
  if (dayCount === 0) return t("history.today")
  if (dayCount === 1) return t("history.yesterday")
  return format(date, isSameYear(date, now) ? "EEEE d MMMM" : "EEEE d MMMM yyyy")
}

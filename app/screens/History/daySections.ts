import { isSameDay } from "date-fns/isSameDay"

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

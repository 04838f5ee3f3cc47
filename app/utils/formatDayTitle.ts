import { differenceInCalendarDays, format, isSameYear } from "date-fns"
import { t } from "i18next"

export function formatDayTitle(date: Date, now = new Date()): string {
  const dayCount = differenceInCalendarDays(now, date)
  if (dayCount === 0) return t("common.today")
  if (dayCount === 1) return t("common.yesterday")
  return format(date, isSameYear(date, now) ? "EEEE d MMMM" : "EEEE d MMMM yyyy")
}

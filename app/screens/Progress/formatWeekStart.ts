import { differenceInMonths } from "date-fns/differenceInMonths"
import { format } from "date-fns/format"
import { parseISO } from "date-fns/parseISO"

const RECENT_MONTH_COUNT = 6

/** `parseISO` reads a date without a time as local, whereas `new Date` would read it as UTC. */
export function formatWeekStart(weekStart: string, now = new Date()): string {
  const date = parseISO(weekStart)
  return format(date, differenceInMonths(now, date) < RECENT_MONTH_COUNT ? "d MMM" : "d MMM yyyy")
}

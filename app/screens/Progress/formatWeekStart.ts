import { differenceInMonths } from "date-fns/differenceInMonths"
import { format } from "date-fns/format"
import { parseISO } from "date-fns/parseISO"

const RECENT_MONTH_COUNT = 6

/** Includes the year unless `earliestWeekStart`, the oldest date shown beside it, is recent. */
export function formatWeekStart(weekStart: string, earliestWeekStart = weekStart): string {
  // `parseISO` reads a date without a time as local, whereas `new Date` would read it as UTC.
  const isRecent = differenceInMonths(new Date(), parseISO(earliestWeekStart)) < RECENT_MONTH_COUNT
  return format(parseISO(weekStart), isRecent ? "d MMM" : "d MMM yyyy")
}

import { endOfDay } from "date-fns/endOfDay"
import { format } from "date-fns/format"
import { isValid } from "date-fns/isValid"
import { parse } from "date-fns/parse"
import { t } from "i18next"
import { type InferType, object, string } from "yup"

import type { DateRange } from "@/services/sharing/cpdLog"

/** Day first, as in Britain, or ISO order. date-fns alone would accept a year of any length. */
const DATE_FORMATS = [
  { pattern: /^\d{4} /, dateFormat: "yyyy M d" },
  { pattern: /\d \d{4}$/, dateFormat: "d M yyyy" },
  { pattern: /\d \d{2}$/, dateFormat: "d M yy" },
  { pattern: / \d{4}$/, dateFormat: "d MMMM yyyy" },
  { pattern: / \d{2}$/, dateFormat: "d MMMM yy" },
]

export function parseDateInput(text: string): Date | undefined {
  const normalizedText = text.replace(/[\s/.,-]+/g, " ").trim()
  const match = DATE_FORMATS.find(({ pattern }) => pattern.test(normalizedText))
  const date = match && parse(normalizedText, match.dateFormat, new Date())
  return isValid(date) ? date : undefined
}

const dateSchema = string()
  .defined()
  .test(
    "date",
    () => t("sharing.cpd.invalidDate"),
    (text) => parseDateInput(text) !== undefined,
  )

export const dateRangeSchema = object({
  from: dateSchema,
  to: dateSchema.test(
    "order",
    () => t("sharing.cpd.reversedRange"),
    (to, { parent }) => {
      const [start, end] = [parent.from, to].map(parseDateInput)
      return !start || !end || start <= end
    },
  ),
})

export type DateRangeValues = InferType<typeof dateRangeSchema>

/** Returns the range that includes both local days, or undefined while a field is invalid. */
export function parseDateRange({ from, to }: DateRangeValues): DateRange | undefined {
  const [start, end] = [from, to].map(parseDateInput)
  return start && end && start <= end ? { start, end: endOfDay(end) } : undefined
}

export function formatDateRange({ start, end }: DateRange): DateRangeValues {
  return { from: format(start, "dd/MM/yyyy"), to: format(end, "dd/MM/yyyy") }
}

import { format } from "date-fns/format"
import { t } from "i18next"
import { unparse } from "papaparse"

import type { Schemas } from "../api/types"

export interface CpdEntry {
  session: Schemas["HistoryItem"]
  reflectionBody: string | null
}

export interface DateRange {
  start: Date
  end: Date
}

/** Without it, Excel reads UTF-8 as the system's legacy encoding. */
const BYTE_ORDER_MARK = "\uFEFF"

/** Papa Parse prefixes a matching cell with an apostrophe, so that no spreadsheet evaluates it. */
const FORMULA_PATTERN = /^[\t\r]|^\s*[=+\-@＝＋－＠]/

const COLUMN_NAMES = [
  "date",
  "time",
  "activity",
  "client",
  "topic",
  "approach",
  "focusSkill",
  "mode",
  "minutes",
  "hours",
  "meanRating",
  "reflection",
] as const

type Row = Record<(typeof COLUMN_NAMES)[number], string | number | null>

export function getCpdLogFileName({ start, end }: DateRange): string {
  return t("sharing.cpd.fileName", {
    from: format(start, "yyyy-MM-dd"),
    to: format(end, "yyyy-MM-dd"),
  })
}

export function buildCpdLog(entries: CpdEntry[], { includesReflections = true } = {}): string {
  const columnNames = COLUMN_NAMES.filter((name) => includesReflections || name !== "reflection")
  const fields = columnNames.map((name) => t(`sharing.cpd.columns.${name}`))
  const data = entries.map(buildRow).map((row) => columnNames.map((name) => row[name]))
  return (
    BYTE_ORDER_MARK + unparse({ fields, data }, { quotes: true, escapeFormulae: FORMULA_PATTERN })
  )
}

function buildRow({ session, reflectionBody }: CpdEntry): Row {
  return {
    date: format(session.startedAt, "yyyy-MM-dd"),
    time: format(session.startedAt, "HH:mm"),
    activity: t("sharing.cpd.activity"),
    client: session.client.name,
    topic: session.client.topic,
    approach: t(`approach.${session.approach}`),
    focusSkill: session.focusSkill && t(`focusSkill.${session.focusSkill}`),
    mode: t(`mode.${session.mode}`),
    minutes: session.minutesBilled,
    hours: (session.minutesBilled / 60).toFixed(2),
    meanRating: session.meanRating,
    reflection: reflectionBody,
  }
}

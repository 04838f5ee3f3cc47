import escapeHtml from "escape-html"

/** Markup that the `html` tag produced. Any other string is escaped when it is interpolated. */
export interface Html {
  readonly markup: string
}

type HtmlValue = Html | string | number | false | null | undefined | HtmlValue[]

/** A template tag that escapes text, joins arrays, and omits false, null and undefined. */
export function html(template: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: template.map((markup, index) => markup + renderValue(values[index])).join("") }
}

function renderValue(value: HtmlValue): string {
  if (value === false || value === null || value === undefined) return ""
  if (Array.isArray(value)) return value.map(renderValue).join("")
  return typeof value === "object" ? value.markup : escapeHtml(String(value))
}

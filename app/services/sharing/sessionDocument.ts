import { format } from "date-fns/format"
import { t } from "i18next"

import { formatElapsedTime } from "@/utils/formatElapsedTime"

import { listBookmarkedTurns } from "./bookmarkedTurns"
import { type Html, html } from "./html"
import { sessionDocumentStyles } from "./sessionDocumentStyles"
import { formatSessionTime, formatSilence } from "./sessionText"
import type { PracticeSession, Schemas, Turn } from "../api/types"

type FeedbackItem = Schemas["FeedbackItemResponse"]

export interface SessionDocumentContent {
  session: PracticeSession
  feedback: Schemas["FeedbackResponse"] | undefined
  reflectionBody: string | null
  userName: string | null | undefined
  includesTranscript: boolean
}

export function getSessionFileName({ client, startedAt }: PracticeSession): string {
  return t("sharing.pdfFileName", { name: client.name, date: format(startedAt, "yyyy-MM-dd HHmm") })
}

/** Returns the self-contained HTML that is printed as a session's PDF. */
export function buildSessionDocument(content: SessionDocumentContent): string {
  const { session, feedback, reflectionBody, includesTranscript } = content
  const feedbackItems = feedback?.items ?? []
  const title = t("sharing.sessionTitle", { name: session.client.name })
  return html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; style-src 'unsafe-inline'"
        />
        <title>${title}</title>
        ${sessionDocumentStyles}
      </head>
      <body>
        <p class="brand">${t("common.appName")}</p>
        <h1>${title}</h1>
        <p class="secondary">${formatSessionTime(session)}</p>
        ${renderDetails(content)}
        <p class="notice">${t("sharing.simulationNotice")}</p>
        ${renderReflection(reflectionBody)} ${feedback?.summary && renderSummary(feedback.summary)}
        ${renderBookmarks(session, feedbackItems)}
        ${includesTranscript && renderTranscript(session, feedbackItems)}
      </body>
    </html>`.markup
}

function renderDetails({ session, userName }: SessionDocumentContent): Html {
  const { client, approach, mode, minutesBilled, focusSkill } = session
  const details = [
    ["practitioner", userName],
    ["client", t("common.nameAndAge", { name: client.name, age: client.age })],
    ["topic", client.topic],
    ["approach", t(`approach.${approach}`)],
    ["mode", `${t(`mode.${mode}`)}, ${t("common.minutes", { count: minutesBilled })}`],
    ["focusSkill", focusSkill && t(`focusSkill.${focusSkill}`)],
  ] as const
  const entries = details.map(
    ([name, value]) =>
      value &&
      html`<div>
        <dt>${t(`sharing.document.${name}`)}</dt>
        <dd>${value}</dd>
      </div>`,
  )
  return html`<dl>${entries}</dl>`
}

function renderReflection(body: string | null): Html {
  const placeholder = html`<p class="secondary">${t("sharing.document.noReflection")}</p>`
  return html`<h2>${t("sharing.document.reflection")}</h2>
    ${body === null ? placeholder : renderLines(body)}`
}

function renderSummary(summary: Schemas["FeedbackSummary"]): Html {
  const { meanRating, overallText, strengths, nextStep, focusVerdict } = summary
  const strengthList = html`<h3>${t("review.summary.strengths")}</h3>
    <ul>
      ${strengths.map((strength) => html`<li>${strength}</li>`)}
    </ul>`
  return html`<h2>${t("sharing.document.summary")}</h2>
    <div class="row">
      <div class="row-label">
        <p class="mean-rating">${meanRating.toFixed(1)}</p>
        <p class="caption">${t("sharing.document.meanRating")}</p>
      </div>
      <div class="row-content">
        <p>${overallText}</p>
        ${strengths.length > 0 && strengthList}
        ${renderField(t("review.summary.nextStep"), nextStep)}
        ${renderField(t("sharing.document.focusSkill"), focusVerdict?.text)}
        <p class="caption footnote">${t("sharing.document.automaticFeedback")}</p>
      </div>
    </div>`
}

function renderBookmarks({ turns, client }: PracticeSession, items: FeedbackItem[]): Html | null {
  const exchanges = listBookmarkedTurns(turns, items).map(
    ({ clientTurn, turn, feedbackItem }) =>
      html`<div class="exchange">
        ${clientTurn && renderTurn(clientTurn, client.name)}
        ${renderTurn(turn, client.name, feedbackItem)}
      </div>`,
  )
  if (exchanges.length === 0) return null
  return html`<h2>${t("sharing.document.bookmarks")}</h2>
    ${exchanges}`
}

function renderTranscript({ turns, client }: PracticeSession, items: FeedbackItem[]): Html {
  const itemsByTurnId = new Map(items.map((item) => [item.turnId, item]))
  return html`<h2>${t("sharing.document.transcript")}</h2>
    ${turns.map((turn) => renderTurn(turn, client.name, itemsByTurnId.get(turn.id)))}`
}

function renderTurn(turn: Turn, clientName: string, item?: FeedbackItem): Html {
  const time = formatElapsedTime(turn.startedAtMs)
  const caption = item
    ? `${t("reflection.turnNumber", { number: item.turnNumber })} · ${time}`
    : time
  const cue = turn.silenceMs === null ? turn.nonverbalCue : formatSilence(turn.silenceMs)
  return html`<div class="row">
    <div class="row-label">
      <b>${turn.speaker === "user" ? t("sharing.document.user") : clientName}</b>
      <p class="caption">${caption}</p>
    </div>
    <div class="row-content">
      ${cue && html`<i class="secondary">${cue}</i>`} ${turn.text && renderLines(turn.text)}
      ${item && renderCard(item)}
    </div>
  </div>`
}

function renderCard(item: FeedbackItem): Html {
  const suggestion = item.hasAlternative
    ? html`<h3>${t("review.card.alternative")}</h3>
        <blockquote>“${item.suggestion}”</blockquote>`
    : html`<p class="footnote">${item.suggestion}</p>`
  return html`<div class="card">
    <p class="card-header">
      <span>${t(`skillTag.${item.skillTag}`)}</span>
      <span>${t("sharing.document.rating", { rating: item.rating })}</span>
    </p>
    ${renderField(t("review.card.strength"), item.strength)}
    ${renderField(t("review.card.rationale"), item.rationale)} ${suggestion}
  </div>`
}

function renderField(label: string, text: string | undefined): Html | null {
  if (!text) return null
  return html`<h3>${label}</h3>
    <p>${text}</p>`
}

/** Each line takes its own direction, so Arabic and English lines can alternate. */
function renderLines(text: string): Html[] {
  return text.split(/\r?\n/).map((line) => html`<p class="line" dir="auto">${line}</p>`)
}

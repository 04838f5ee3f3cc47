import type { Feedback, FeedbackItem, FeedbackSummary } from "@/queries/feedback"
import { ReviewScreen } from "@/screens/Review/ReviewScreen"
import type { PracticeSession, Schemas, Turn } from "@/services/api/types"

import { buildSession, buildTurn } from "./builders"
import { fakeApi } from "./fakeApi"
import { renderScreen } from "./render"

export const SESSION_URL = "/sessions/session-1"
export const FEEDBACK_URL = `${SESSION_URL}/feedback`
export const RATINGS = [4, 2, 5, 3, 1, 3]

export function buildTurns(userTurnCount: number): Turn[] {
  return Array.from({ length: userTurnCount }, (_, index) => [
    buildTurn({ id: `user-${index + 1}`, index: 2 * index, text: `Response ${index + 1}` }),
    buildTurn({ index: 2 * index + 1, speaker: "client", text: `Reply ${index + 1}` }),
  ]).flat()
}

export function buildFeedbackItem(
  turnNumber: number,
  overrides: Partial<FeedbackItem> = {},
): FeedbackItem {
  return {
    id: `item-${turnNumber}`,
    sessionId: "session-1",
    turnId: `user-${turnNumber}`,
    turnNumber,
    skillTag: "open_question",
    skillErrorCodes: [],
    rating: RATINGS[turnNumber - 1] ?? 3,
    strength: `Strength ${turnNumber}`,
    rationale: `Rationale ${turnNumber}`,
    suggestion: `Suggestion ${turnNumber}`,
    hasAlternative: true,
    quotations: [],
    isBookmarked: false,
    attempts: [],
    attemptLimit: 3,
    ...overrides,
  }
}

type Attempt = Schemas["TurnAttemptResponse"]

export function buildAttempt(attemptNumber: number, overrides: Partial<Attempt> = {}): Attempt {
  return {
    id: `attempt-${attemptNumber}`,
    attemptNumber,
    text: `Attempt ${attemptNumber}`,
    card: buildFeedbackItem(2, { rating: 4, rationale: `Attempt rationale ${attemptNumber}` }),
    replyText: `Attempt reply ${attemptNumber}`,
    replyNonverbalCue: null,
    isUserAtRisk: false,
    ...overrides,
  }
}

export function buildSummary(overrides: Partial<FeedbackSummary> = {}): FeedbackSummary {
  return {
    overallText: "Priya opened up as you went.",
    meanRating: 3,
    safetyFault: null,
    strengths: ["You let Priya choose where to begin (turn 1)."],
    nextStep: "Name her feeling first.",
    keyMoments: [{ turnId: "user-2", turnNumber: 2, kind: "fault", label: "Advice" }],
    focusVerdict: null,
    counts: {
      userWordShare: 0.31,
      reflectionCount: 4,
      questionCount: 2,
      reachedThemeCount: 2,
      themeCount: 5,
    },
    opennessPoints: RATINGS.map((rating, index) => ({
      turnId: `user-${index + 1}`,
      turnNumber: index + 1,
      openness: rating / 10,
    })),
    ...overrides,
  }
}

export function buildReadyFeedback(overrides: Partial<Feedback> = {}): Feedback {
  const items = RATINGS.map((_, index) => buildFeedbackItem(index + 1))
  return { status: "ready", retriesRemaining: 3, summary: buildSummary(), items, ...overrides }
}

export function buildEmptyFeedback(status: Feedback["status"], retriesRemaining = 3): Feedback {
  return { status, retriesRemaining, summary: null, items: [] }
}

export function serveSession(overrides: Partial<PracticeSession> = {}): void {
  fakeApi.onGet(SESSION_URL).reply(200, buildSession({ turns: buildTurns(6), ...overrides }))
}

export function serveFeedback(feedback: Feedback): void {
  fakeApi.onPost(FEEDBACK_URL).reply(200, feedback)
}

export function renderReviewScreen() {
  return renderScreen("Review", ReviewScreen, { params: { sessionId: "session-1" } })
}

/** Renders Review for a six-turn session, unless `session` says otherwise. */
export function renderReview(
  feedback = buildReadyFeedback(),
  session: Partial<PracticeSession> = {},
) {
  serveSession(session)
  serveFeedback(feedback)
  return renderReviewScreen()
}

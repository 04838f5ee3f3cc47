/** What the device holds of a user's reflections that the server does not, and its transitions. */

export interface ReflectionDraft {
  body: string
  /** The text that the editor showed when typing began, or null if there was no reflection. */
  baseBody: string | null
}

export interface ReflectionEdit {
  id: string
  sessionId: string
  /** Null deletes the reflection. */
  body: string | null
  baseBody: string | null
}

export type ConflictOutcome = "merged" | "deletion_skipped"

export type RecoveryReason = "session_deleted" | "merge_too_long" | "rejected"

/** Text that the server cannot store. It stays until the user discards it. */
export interface RecoveredText {
  id: string
  sessionId: string
  body: string
  reason: RecoveryReason
}

type BySessionId<Value> = Partial<Record<string, Value>>

export interface ReflectionState {
  drafts: BySessionId<ReflectionDraft>
  /** Oldest first. An edit leaves only after the server has answered it. */
  queuedEdits: ReflectionEdit[]
  conflictOutcomes: BySessionId<ConflictOutcome>
  recoveredTexts: RecoveredText[]
}

export const initialReflectionState: ReflectionState = {
  drafts: {},
  queuedEdits: [],
  conflictOutcomes: {},
  recoveredTexts: [],
}

export type ReflectionAction =
  | { type: "draft_changed"; sessionId: string; draft: ReflectionDraft | undefined }
  | { type: "draft_orphaned"; sessionId: string; recoveredTextId: string }
  | { type: "edit_queued"; edit: ReflectionEdit }
  | { type: "edit_synced"; edit: ReflectionEdit; conflictOutcome?: ConflictOutcome }
  | { type: "edit_refused"; edit: ReflectionEdit; reason: RecoveryReason }
  | { type: "conflict_acknowledged"; sessionId: string }
  | { type: "recovered_text_discarded"; id: string }
  | { type: "session_deleted"; sessionId: string }

export function reduceReflectionState(
  state: ReflectionState,
  action: ReflectionAction,
): ReflectionState {
  switch (action.type) {
    case "draft_changed":
      return setDraft(state, action.sessionId, action.draft)
    case "draft_orphaned":
      return recoverDraft(state, action.sessionId, action.recoveredTextId)
    case "edit_queued":
      return {
        ...clearDraftAndConflict(state, action.edit.sessionId),
        queuedEdits: [...state.queuedEdits, action.edit],
      }
    case "edit_synced": {
      const nextState = dequeueEdit(state, action.edit)
      if (!action.conflictOutcome) return nextState
      return setConflictOutcome(nextState, action.edit.sessionId, action.conflictOutcome)
    }
    case "edit_refused":
      // An edit that is no longer queued was discarded with its session, on this device.
      if (!state.queuedEdits.some(({ id }) => id === action.edit.id)) return state
      return recoverText(dequeueEdit(state, action.edit), action.edit, action.reason)
    case "conflict_acknowledged":
      return setConflictOutcome(state, action.sessionId, undefined)
    case "recovered_text_discarded":
      return { ...state, recoveredTexts: state.recoveredTexts.filter(({ id }) => id !== action.id) }
    case "session_deleted":
      return {
        ...clearDraftAndConflict(state, action.sessionId),
        queuedEdits: state.queuedEdits.filter(({ sessionId }) => sessionId !== action.sessionId),
      }
  }
}

export function findLatestEdit(
  state: ReflectionState,
  sessionId: string,
): ReflectionEdit | undefined {
  return state.queuedEdits.findLast((edit) => edit.sessionId === sessionId)
}

function setEntry<Value>(
  entries: BySessionId<Value>,
  sessionId: string,
  value: Value | undefined,
): BySessionId<Value> {
  const nextEntries = { ...entries, [sessionId]: value }
  if (value === undefined) delete nextEntries[sessionId]
  return nextEntries
}

function setDraft(state: ReflectionState, sessionId: string, draft?: ReflectionDraft) {
  return { ...state, drafts: setEntry(state.drafts, sessionId, draft) }
}

function setConflictOutcome(state: ReflectionState, sessionId: string, outcome?: ConflictOutcome) {
  return { ...state, conflictOutcomes: setEntry(state.conflictOutcomes, sessionId, outcome) }
}

function clearDraftAndConflict(state: ReflectionState, sessionId: string) {
  return setConflictOutcome(setDraft(state, sessionId, undefined), sessionId, undefined)
}

function dequeueEdit(state: ReflectionState, edit: ReflectionEdit) {
  return { ...state, queuedEdits: state.queuedEdits.filter(({ id }) => id !== edit.id) }
}

function recoverDraft(state: ReflectionState, sessionId: string, id: string) {
  const draft = state.drafts[sessionId]
  if (!draft) return state
  const stateWithoutDraft = setDraft(state, sessionId, undefined)
  return recoverText(stateWithoutDraft, { id, sessionId, ...draft }, "session_deleted")
}

/** Keeps the edit's text, in place of an earlier recovered text that the edit revised. */
function recoverText(state: ReflectionState, edit: ReflectionEdit, reason: RecoveryReason) {
  const { id, sessionId, body, baseBody } = edit
  const otherTexts = state.recoveredTexts.filter(
    (text) => text.sessionId !== sessionId || text.body !== baseBody,
  )
  const newTexts = body === null ? [] : [{ id, sessionId, body, reason }]
  return { ...state, recoveredTexts: [...otherTexts, ...newTexts] }
}

import { countCodePoints } from "@/utils/countCodePoints"

import type { ConflictOutcome, RecoveryReason, ReflectionEdit } from "./reflectionState"
import { MAX_REFLECTION_LENGTH, mergeBodies } from "./reflectionText"
import type { ApiClient } from "../api/ApiClient"
import { ApiError } from "../api/ApiError"
import type { Schemas } from "../api/types"

export type Reflection = Schemas["ReflectionResponse"]

export interface ReplayResult {
  /** What the server holds now: null for nothing, undefined if it is unknown. */
  reflection?: Reflection | null
  conflictOutcome?: ConflictOutcome
  /** Set when the server can never store the edit. */
  recoveryReason?: RecoveryReason
}

const REFLECTION_PATH = "/sessions/{session_id}/reflection"

const resultsByErrorCode: Partial<Record<string, ReplayResult>> = {
  session_not_found: { reflection: null, recoveryReason: "session_deleted" },
  invalid_request: { recoveryReason: "rejected" },
}

/**
 * Applies one edit on top of the server's current version. Rejects when a later attempt can
 * succeed, which includes a 409 for a write that came between the read and this write.
 */
export async function replayEdit(api: ApiClient, edit: ReflectionEdit): Promise<ReplayResult> {
  try {
    const remote = await fetchReflection(api, edit.sessionId)
    if (edit.body === null) return await replayDeletion(api, edit, remote)
    return await replaySave(api, { ...edit, body: edit.body }, remote)
  } catch (error) {
    const result = error instanceof ApiError && resultsByErrorCode[error.code]
    if (result) return result
    throw error
  }
}

export async function checkSessionExists(api: ApiClient, sessionId: string): Promise<boolean> {
  try {
    await fetchReflection(api, sessionId)
    return true
  } catch (error) {
    if (error instanceof ApiError && error.code === "session_not_found") return false
    throw error
  }
}

function fetchReflection(api: ApiClient, sessionId: string): Promise<Reflection | null> {
  return api.request("get", REFLECTION_PATH, { path: { session_id: sessionId } })
}

async function replaySave(
  api: ApiClient,
  edit: ReflectionEdit & { body: string },
  remote: Reflection | null,
): Promise<ReplayResult> {
  const body = mergeBodies(edit.body, edit.baseBody, remote?.body ?? null)
  if (countCodePoints(body) > MAX_REFLECTION_LENGTH) {
    return { reflection: remote, recoveryReason: "merge_too_long" }
  }
  const reflection = await api.request("put", REFLECTION_PATH, {
    path: { session_id: edit.sessionId },
    body: { body, baseVersion: remote?.version ?? 0 },
  })
  return { reflection, conflictOutcome: body === edit.body ? undefined : "merged" }
}

async function replayDeletion(
  api: ApiClient,
  edit: ReflectionEdit,
  remote: Reflection | null,
): Promise<ReplayResult> {
  if (!remote) return { reflection: null }
  if (remote.body !== edit.baseBody) {
    return { reflection: remote, conflictOutcome: "deletion_skipped" }
  }
  await api.request("delete", REFLECTION_PATH, {
    path: { session_id: edit.sessionId },
    query: { baseVersion: remote.version },
  })
  return { reflection: null }
}

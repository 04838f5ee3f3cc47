import { randomUUID } from "expo-crypto"
import { useState } from "react"

import { useReflectionStore } from "@/queries/ReflectionProvider"
import { useReflectionAction, useReflectionBody, useReflectionState } from "@/queries/reflections"
import { findLatestEdit, type ReflectionDraft } from "@/services/reflections/reflectionState"
import { MAX_REFLECTION_LENGTH } from "@/services/reflections/reflectionText"
import { countCodePoints } from "@/utils/countCodePoints"

export type ReflectionEditor = ReturnType<typeof useReflectionEditor>

/** The text being edited. Without a draft it follows the saved reflection. The store must be loaded. */
export function useReflectionEditor(sessionId: string, onEditQueued: () => void) {
  const store = useReflectionStore()
  const savedBody = useReflectionBody(sessionId)
  const isWaiting = useReflectionState((state) => !!findLatestEdit(state, sessionId))
  // A controlled input needs its value in the same render, and the store updates asynchronously.
  const [draft, setDraft] = useState(() => store.getState().drafts[sessionId])
  const draftAction = useReflectionAction()
  const editAction = useReflectionAction()

  const body = draft?.body ?? savedBody ?? ""
  const baseBody = draft ? draft.baseBody : savedBody
  const length = countCodePoints(body)
  const excessLength = Math.max(0, length - MAX_REFLECTION_LENGTH)

  function updateDraft(nextDraft: ReflectionDraft | undefined) {
    setDraft(nextDraft)
    draftAction.mutate({ type: "draft_changed", sessionId, draft: nextDraft })
  }

  function changeBody(nextBody: string) {
    updateDraft(nextBody === (savedBody ?? "") ? undefined : { body: nextBody, baseBody })
  }

  function queueEdit(nextBody: string | null) {
    const edit = { id: randomUUID(), sessionId, body: nextBody, baseBody }
    editAction.mutate({ type: "edit_queued", edit }, { onSuccess: handleEditQueued })
  }

  function handleEditQueued() {
    setDraft(undefined)
    onEditQueued()
  }

  function getStatus() {
    if (draft) return draftAction.isError ? undefined : ("draft" as const)
    if (isWaiting) return "waiting" as const
    return savedBody === null ? undefined : ("saved" as const)
  }

  return {
    body,
    length,
    excessLength,
    status: getStatus(),
    hasSavedBody: savedBody !== null,
    canSave: !!draft && body.trim() !== "" && excessLength === 0,
    isSaving: editAction.isPending,
    hasStorageError: draftAction.isError || editAction.isError,
    changeBody,
    saveReflection: () => queueEdit(body),
    deleteReflection: () => queueEdit(null),
    discardDraft: () => updateDraft(undefined),
  }
}

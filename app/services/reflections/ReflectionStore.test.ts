import { ReflectionStore } from "./ReflectionStore"
import { UserStorage } from "../storage/UserStorage"

const STORAGE_KEY = "reflection-state"
const storage = new UserStorage("user-1")

it("reads format version 1", async () => {
  const state = {
    drafts: { "session-1": { body: "Draft", baseBody: null } },
    queuedEdits: [{ id: "edit-1", sessionId: "session-2", body: "Queued", baseBody: "Old" }],
    conflictOutcomes: {},
    recoveredTexts: [],
  }
  await storage.setItem(STORAGE_KEY, JSON.stringify({ formatVersion: 1, state }))
  const store = new ReflectionStore(storage)

  await store.loadState()

  expect(store.getState()).toEqual(state)
})

it("does not overwrite a format that it cannot read", async () => {
  const json = JSON.stringify({ formatVersion: 99 })
  await storage.setItem(STORAGE_KEY, json)

  const result = new ReflectionStore(storage).dispatch({
    type: "session_deleted",
    sessionId: "session-1",
  })

  await expect(result).rejects.toThrow("formatVersion=99")
  expect(await storage.getItem(STORAGE_KEY)).toBe(json)
})

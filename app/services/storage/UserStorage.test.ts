import AsyncStorage from "@react-native-async-storage/async-storage"

import { MAX_CHUNK_LENGTH, UserStorage } from "./UserStorage"

const LONG_VALUE = `a${"😢".repeat(MAX_CHUNK_LENGTH)}`

let storage: UserStorage

beforeEach(() => {
  storage = new UserStorage("user-1")
})

async function readRows(): Promise<string[]> {
  const rows = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())
  return rows.map(([, value]) => value ?? "")
}

it("reads back a value that spans several rows", async () => {
  await storage.setItem("key", LONG_VALUE)

  expect(await storage.entries()).toEqual([["key", LONG_VALUE]])
})

it("limits the length of each row", async () => {
  await storage.setItem("key", LONG_VALUE)

  expect(Math.max(...(await readRows()).map((row) => row.length))).toBe(MAX_CHUNK_LENGTH)
})

it("does not split a surrogate pair between rows", async () => {
  await storage.setItem("key", LONG_VALUE)

  expect((await readRows()).some((row) => /\p{Surrogate}/u.test(row))).toBe(false)
})

it("removes the rows that a shorter value no longer needs", async () => {
  await storage.setItem("key", LONG_VALUE)

  await storage.setItem("key", "short")

  expect((await readRows()).sort()).toEqual(["1", "short"])
})

it("applies concurrent writes in call order", async () => {
  await Promise.all([storage.setItem("key", LONG_VALUE), storage.setItem("key", "last")])

  expect(await storage.getItem("key")).toBe("last")
})

it("accepts a write after a failed one", async () => {
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error("disk full"))
  await expect(storage.setItem("key", "first")).rejects.toThrow("disk full")

  await storage.setItem("key", "second")

  expect(await storage.getItem("key")).toBe("second")
})

it("ignores a write after it is cleared", async () => {
  await storage.clear()

  await storage.setItem("key", "late")

  expect(await readRows()).toEqual([])
})

it("keeps another user's values when it is cleared", async () => {
  const otherStorage = new UserStorage("user-10")
  await otherStorage.setItem("key", "other")

  await storage.clear()

  expect(await otherStorage.getItem("key")).toBe("other")
})

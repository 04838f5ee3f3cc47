import AsyncStorage from "@react-native-async-storage/async-storage"

import { SerialQueue } from "@/utils/SerialQueue"

/** Android cannot read a row over 2 MB. A UTF-16 code unit takes at most three bytes there. */
export const MAX_CHUNK_LENGTH = 400_000

const HIGH_SURROGATE_PATTERN = /[\ud800-\udbff]/

/**
 * One user's part of AsyncStorage. Operations run in the order of their calls, and a value of any
 * length is stored as a count row and that number of chunk rows.
 */
export class UserStorage {
  private readonly keyPrefix: string
  private readonly queue = new SerialQueue()
  private isCleared = false

  constructor(userId: string) {
    this.keyPrefix = `users/${userId}/`
  }

  getItem(key: string): Promise<string | null> {
    return this.queue.enqueueTask(() => this.readValue(key))
  }

  entries(): Promise<[key: string, value: string][]> {
    return this.queue.enqueueTask(async () => {
      const countKeyPrefix = this.getCountKey("")
      const countKeys = await listKeys(countKeyPrefix)
      const keys = countKeys.map((countKey) => countKey.slice(countKeyPrefix.length))
      const values = await Promise.all(keys.map((key) => this.readValue(key)))
      return keys.map((key, index) => [key, values[index] ?? ""])
    })
  }

  setItem(key: string, value: string): Promise<void> {
    return this.queue.enqueueTask(async () => {
      if (this.isCleared) return
      const chunks = splitIntoChunks(value)
      const obsoleteKeys = (await this.listChunkKeys(key)).slice(chunks.length)
      await AsyncStorage.multiSet([
        ...chunks.map((chunk, index) => [this.getChunkKey(key, index), chunk] as const),
        [this.getCountKey(key), String(chunks.length)],
      ])
      await removeKeys(obsoleteKeys)
    })
  }

  removeItem(key: string): Promise<void> {
    return this.queue.enqueueTask(async () =>
      removeKeys([this.getCountKey(key), ...(await this.listChunkKeys(key))]),
    )
  }

  /** Removes every value. Later writes, such as a late response's, are ignored. */
  clear(): Promise<void> {
    return this.queue.enqueueTask(async () => {
      await removeKeys(await listKeys(this.keyPrefix))
      this.isCleared = true
    })
  }

  private async readValue(key: string): Promise<string | null> {
    const chunkKeys = await this.listChunkKeys(key)
    if (chunkKeys.length === 0) return null
    const rows = await AsyncStorage.multiGet(chunkKeys)
    return rows.map(([, chunk]) => chunk).join("")
  }

  private async listChunkKeys(key: string): Promise<string[]> {
    const chunkCount = Number((await AsyncStorage.getItem(this.getCountKey(key))) ?? 0)
    return Array.from({ length: chunkCount }, (_, index) => this.getChunkKey(key, index))
  }

  private getCountKey(key: string): string {
    return `${this.keyPrefix}count/${key}`
  }

  private getChunkKey(key: string, index: number): string {
    return `${this.keyPrefix}chunk/${index}/${key}`
  }
}

async function listKeys(prefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(prefix))
}

async function removeKeys(keys: string[]): Promise<void> {
  if (keys.length > 0) await AsyncStorage.multiRemove(keys)
}

function splitIntoChunks(value: string): string[] {
  if (value.length <= MAX_CHUNK_LENGTH) return [value]
  const isInsideSurrogatePair = HIGH_SURROGATE_PATTERN.test(value.charAt(MAX_CHUNK_LENGTH - 1))
  const chunkLength = isInsideSurrogatePair ? MAX_CHUNK_LENGTH - 1 : MAX_CHUNK_LENGTH
  return [value.slice(0, chunkLength), ...splitIntoChunks(value.slice(chunkLength))]
}

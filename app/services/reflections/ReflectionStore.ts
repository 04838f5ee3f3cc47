import {
  initialReflectionState,
  reduceReflectionState,
  type ReflectionAction,
  type ReflectionState,
} from "./reflectionState"
import type { UserStorage } from "../storage/UserStorage"

const STORAGE_KEY = "reflection-state"

/** When `ReflectionState` changes shape, increment this and migrate in `parseStoredState`. */
const FORMAT_VERSION = 1

interface StoredState {
  formatVersion: number
  state: ReflectionState
}

/** Holds the `ReflectionState` in memory, and writes every change to storage at once. */
export class ReflectionStore {
  private state = initialReflectionState
  private hasLoadSettled = false
  private loadPromise: Promise<void> | undefined
  private readonly listeners = new Set<() => void>()

  constructor(private readonly storage: UserStorage) {}

  getState = (): ReflectionState => this.state

  getHasLoadSettled = (): boolean => this.hasLoadSettled

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener)
    return () => this.listeners.delete(listener)
  }

  /** Reads the stored state once. After a failure, the next call reads again. */
  loadState(): Promise<void> {
    this.loadPromise ??= this.readState()
    return this.loadPromise
  }

  /** Resolves once the change is stored. A stored state that cannot be read is never replaced. */
  async dispatch(action: ReflectionAction): Promise<void> {
    await this.loadState()
    this.state = reduceReflectionState(this.state, action)
    const storedState: StoredState = { formatVersion: FORMAT_VERSION, state: this.state }
    this.notifyListeners()
    await this.storage.setItem(STORAGE_KEY, JSON.stringify(storedState))
  }

  private async readState(): Promise<void> {
    try {
      const json = await this.storage.getItem(STORAGE_KEY)
      if (json !== null) this.state = parseStoredState(json)
    } catch (error) {
      this.loadPromise = undefined
      throw error
    } finally {
      this.hasLoadSettled = true
      this.notifyListeners()
    }
  }

  private notifyListeners(): void {
    this.listeners.forEach((listener) => listener())
  }
}

function parseStoredState(json: string): ReflectionState {
  const { formatVersion, state } = JSON.parse(json) as StoredState
  if (formatVersion !== FORMAT_VERSION) {
    throw new Error(`Cannot read formatVersion=${formatVersion}; expected ${FORMAT_VERSION}`)
  }
  return state
}

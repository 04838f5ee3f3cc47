import { ObservableState } from "@/utils/ObservableState"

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
export class ReflectionStore extends ObservableState<ReflectionState> {
  private hasLoadSettled = false
  private loadPromise: Promise<void> | undefined

  constructor(private readonly storage: UserStorage) {
    super(initialReflectionState)
  }

  getHasLoadSettled = (): boolean => this.hasLoadSettled

  /** Reads the stored state once. After a failure, the next call reads again. */
  loadState(): Promise<void> {
    this.loadPromise ??= this.readState()
    return this.loadPromise
  }

  /** Resolves once the change is stored. A stored state that cannot be read is never replaced. */
  async dispatch(action: ReflectionAction): Promise<void> {
    await this.loadState()
    const state = reduceReflectionState(this.getState(), action)
    const storedState: StoredState = { formatVersion: FORMAT_VERSION, state }
    this.setState(state)
    await this.storage.setItem(STORAGE_KEY, JSON.stringify(storedState))
  }

  private async readState(): Promise<void> {
    let state = this.getState()
    try {
      const json = await this.storage.getItem(STORAGE_KEY)
      if (json !== null) state = parseStoredState(json)
    } catch (error) {
      this.loadPromise = undefined
      throw error
    } finally {
      this.hasLoadSettled = true
      this.setState(state)
    }
  }
}

function parseStoredState(json: string): ReflectionState {
  const { formatVersion, state } = JSON.parse(json) as StoredState
  if (formatVersion !== FORMAT_VERSION) {
    throw new Error(`Cannot read formatVersion=${formatVersion}; expected ${FORMAT_VERSION}`)
  }
  return state
}

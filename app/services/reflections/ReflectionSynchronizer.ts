import { focusManager, onlineManager } from "@tanstack/react-query"
import { randomUUID } from "expo-crypto"

import type { ReflectionEdit } from "./reflectionState"
import type { ReflectionStore } from "./ReflectionStore"
import { checkSessionExists, type Reflection, replayEdit } from "./replayEdit"
import type { ApiClient } from "../api/ApiClient"

export const INITIAL_RETRY_DELAY_MS = 2_000
const MAX_RETRY_DELAY_MS = 60_000

type ReflectionListener = (sessionId: string, reflection: Reflection | null) => void

/** Replays the queued edits in order: at start-up, after a save, on reconnection and on focus. */
export class ReflectionSynchronizer {
  private isStarted = false
  private isSyncing = false
  private shouldCheckDrafts = true
  private failureCount = 0
  private retryTimer: ReturnType<typeof setTimeout> | undefined

  constructor(
    private readonly store: ReflectionStore,
    private readonly api: ApiClient,
    private readonly onReflectionReceived: ReflectionListener,
  ) {}

  /** Synchronises until the returned function is called. */
  start(): () => void {
    let queuedEdits = this.store.getState().queuedEdits
    const handleStateChange = () => {
      if (this.store.getState().queuedEdits === queuedEdits) return
      queuedEdits = this.store.getState().queuedEdits
      void this.synchronize()
    }
    const handleAvailabilityChange = (isAvailable: boolean) => {
      this.shouldCheckDrafts = true
      if (isAvailable) void this.synchronize()
    }
    const unsubscribeFunctions = [
      this.store.subscribe(handleStateChange),
      onlineManager.subscribe(handleAvailabilityChange),
      focusManager.subscribe(handleAvailabilityChange),
    ]
    this.isStarted = true
    void this.synchronize()

    return () => {
      this.isStarted = false
      clearTimeout(this.retryTimer)
      unsubscribeFunctions.forEach((unsubscribe) => unsubscribe())
    }
  }

  private async synchronize(): Promise<void> {
    if (this.isSyncing) return
    this.isSyncing = true
    clearTimeout(this.retryTimer)
    try {
      await this.store.loadState()
      while (this.isStarted && onlineManager.isOnline()) {
        const [edit] = this.store.getState().queuedEdits
        if (edit) await this.synchronizeEdit(edit)
        else if (this.shouldCheckDrafts) await this.recoverOrphanedDrafts()
        else break
      }
      this.failureCount = 0
    } catch {
      // The edit stays queued, and the screens show that it is waiting.
      this.scheduleRetry()
    } finally {
      this.isSyncing = false
    }
  }

  private async synchronizeEdit(edit: ReflectionEdit): Promise<void> {
    const { reflection, conflictOutcome, recoveryReason } = await replayEdit(this.api, edit)
    // After a sign-out, the next sign-in's store owns the stored state and repeats this edit.
    if (!this.isStarted) return
    if (reflection !== undefined) this.onReflectionReceived(edit.sessionId, reflection)
    await this.store.dispatch(
      recoveryReason
        ? { type: "edit_refused", edit, reason: recoveryReason }
        : { type: "edit_synced", edit, conflictOutcome },
    )
  }

  /** No screen leads to the draft of a session that another device deleted. */
  private async recoverOrphanedDrafts(): Promise<void> {
    for (const sessionId of Object.keys(this.store.getState().drafts)) {
      const isOrphaned = !(await checkSessionExists(this.api, sessionId))
      if (isOrphaned && this.isStarted) {
        const recoveredTextId = randomUUID()
        await this.store.dispatch({ type: "draft_orphaned", sessionId, recoveredTextId })
      }
    }
    this.shouldCheckDrafts = false
  }

  private scheduleRetry(): void {
    if (!this.isStarted) return
    const delayMs = Math.min(INITIAL_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS)
    this.failureCount += 1
    this.retryTimer = setTimeout(() => void this.synchronize(), delayMs)
  }
}

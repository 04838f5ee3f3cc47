import { reduceSession } from "./sessionReducer"
import { initialSessionState, type SessionEvent, type SessionState } from "./sessionState"

type StateListener = (state: SessionState, previousState: SessionState) => void

/** Holds a session's state, in the shape that `useSyncExternalStore` reads. */
export class SessionStore {
  private state = initialSessionState
  private readonly listeners = new Set<StateListener>()

  getState = (): SessionState => this.state

  subscribe = (listener: StateListener): (() => void) => {
    this.listeners.add(listener)
    return () => this.listeners.delete(listener)
  }

  dispatch(event: SessionEvent): void {
    const previousState = this.state
    const state = reduceSession(previousState, event, Date.now())
    if (state === previousState) return
    this.state = state
    this.listeners.forEach((listener) => listener(state, previousState))
  }
}

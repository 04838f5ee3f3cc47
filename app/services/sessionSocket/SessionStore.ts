import { ObservableState } from "@/utils/ObservableState"

import { reduceSession } from "./sessionReducer"
import { initialSessionState, type SessionEvent, type SessionState } from "./sessionState"

export class SessionStore extends ObservableState<SessionState> {
  constructor() {
    super(initialSessionState)
  }

  dispatch(event: SessionEvent): void {
    const state = reduceSession(this.getState(), event, Date.now())
    if (state !== this.getState()) this.setState(state)
  }
}

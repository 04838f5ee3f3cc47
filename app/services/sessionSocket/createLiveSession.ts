import { type ConnectionOptions, SessionConnection } from "./SessionConnection"
import { SessionStore } from "./SessionStore"
import { TurnSender } from "./TurnSender"

export interface LiveSession {
  store: SessionStore
  connection: SessionConnection
  turnSender: TurnSender
}

/** Nothing is opened until `connection.startSession()` is called. */
export function createLiveSession(options: ConnectionOptions): LiveSession {
  const store = new SessionStore()
  const connection = new SessionConnection(store, options)
  return { store, connection, turnSender: new TurnSender(store, connection) }
}

export interface SocketHandlers {
  onOpen: () => void
  onMessage: (frame: string) => void
  onClose: () => void
}

export interface SocketTransport {
  send(frame: string | ArrayBuffer): void
  /** No handler is called after `close`. */
  close(): void
}

/** Opens a socket that is authenticated with `token` by the time `onOpen` is called. */
export type OpenSocket = (url: string, token: string, handlers: SocketHandlers) => SocketTransport

export function createSocketTransport(
  socket: WebSocket,
  handlers: SocketHandlers,
): SocketTransport {
  socket.onopen = handlers.onOpen
  socket.onmessage = (event: MessageEvent<string>) => handlers.onMessage(event.data)
  socket.onclose = handlers.onClose
  return {
    send(frame) {
      if (socket.readyState === socket.OPEN) socket.send(frame)
    },
    close() {
      socket.onopen = socket.onmessage = socket.onclose = null
      socket.close()
    },
  }
}

/** React Native's constructor takes a third argument, which TypeScript's DOM library lacks. */
type DeviceWebSocketConstructor = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket

export const openDeviceSocket: OpenSocket = (url, token, handlers) => {
  const DeviceWebSocket: DeviceWebSocketConstructor = WebSocket
  const headers = { Authorization: `Bearer ${token}` }
  return createSocketTransport(new DeviceWebSocket(url, undefined, { headers }), handlers)
}

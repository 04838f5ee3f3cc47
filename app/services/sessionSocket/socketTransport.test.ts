import { openDeviceSocket } from "./socketTransport"

const SOCKET_URL = "wss://api.sitwith.test/sessions/live"

function openSocket(readyState = 1) {
  const socket = { OPEN: 1, readyState, send: jest.fn(), close: () => socket.onclose?.() }
  globalThis.WebSocket = jest.fn(() => socket)
  const handlers = { onOpen: jest.fn(), onMessage: jest.fn(), onClose: jest.fn() }
  return { socket, handlers, transport: openDeviceSocket(SOCKET_URL, "secret", handlers) }
}

it("sends the token as a bearer header, not in the URL", () => {
  openSocket()
  expect(WebSocket).toHaveBeenCalledWith(SOCKET_URL, undefined, {
    headers: { Authorization: "Bearer secret" },
  })
})

it("drops a frame while the socket is still connecting", () => {
  const { socket, transport } = openSocket(0)
  transport.send("{}")
  expect(socket.send).not.toHaveBeenCalled()
})

it("does not report its own close as a drop", () => {
  const { handlers, transport } = openSocket()
  transport.close()
  expect(handlers.onClose).not.toHaveBeenCalled()
})

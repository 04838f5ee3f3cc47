export const API_PORT = Number(process.env.E2E_PORT ?? 8100)
export const API_URL = `http://127.0.0.1:${API_PORT}`

export const APP_PORT = API_PORT + 1
/** `E2E_APP_URL` names a running Metro server, which saves exporting the app. */
export const APP_URL = process.env.E2E_APP_URL ?? `http://127.0.0.1:${APP_PORT}`

import { type ApisauceInstance, create } from "apisauce"

export const REQUEST_TIMEOUT_MS = 10_000

export function createHttpClient(apiUrl: string): ApisauceInstance {
  return create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS })
}

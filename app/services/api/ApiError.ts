/** A failed request. `code` is the server's error code, or "timeout", "network" or "unknown". */
export class ApiError extends Error {
  override readonly name = "ApiError"

  constructor(
    readonly code: string,
    readonly status?: number,
    readonly body?: unknown,
  ) {
    super(`Request failed with code=${code} status=${status}`)
  }
}

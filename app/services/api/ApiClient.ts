import type { ApiErrorResponse, ApisauceInstance, HEADERS, PROBLEM_CODE } from "apisauce"

import { ApiError } from "./ApiError"
import type { HttpMethod, Operation, PathFor, RequestOptions, ResponseBody } from "./operations"

const transportErrorCodes: Partial<Record<PROBLEM_CODE, string>> = {
  TIMEOUT_ERROR: "timeout",
  NETWORK_ERROR: "network",
  CONNECTION_ERROR: "network",
}

/** A proxy's error page has no `code`. */
interface ErrorBody {
  code?: string
}

interface Authorization {
  token: string
  onUnauthorized: () => void
}

/** The HTTP API, typed from the generated OpenAPI schema. */
export class ApiClient {
  constructor(
    private readonly httpClient: ApisauceInstance,
    private readonly authorization?: Authorization,
  ) {}

  /** Resolves with the response body, or rejects with an ApiError. */
  async request<Method extends HttpMethod, Path extends PathFor<Method>>(
    method: Method,
    pathTemplate: Path,
    { path, query, body, timeoutMs }: RequestOptions<Operation<Method, Path>> = {},
  ): Promise<ResponseBody<Operation<Method, Path>>> {
    const response = await this.httpClient.any<unknown, ErrorBody>({
      method,
      url: expandPath(pathTemplate, path ?? {}),
      params: query,
      data: body,
      timeout: timeoutMs,
      headers: this.buildHeaders(body),
    })
    if (response.ok) return response.data as ResponseBody<Operation<Method, Path>>
    if (response.status === 401) this.authorization?.onUnauthorized()
    throw createApiError(response)
  }

  private buildHeaders(body: unknown): HEADERS {
    return {
      ...(this.authorization && { Authorization: `Bearer ${this.authorization.token}` }),
      ...(body instanceof FormData && { "Content-Type": "multipart/form-data" }),
    }
  }
}

function expandPath(pathTemplate: string, parameters: Record<string, unknown>): string {
  return pathTemplate.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(String(parameters[name])),
  )
}

function createApiError({ problem, status, data }: ApiErrorResponse<ErrorBody>): ApiError {
  const code = data?.code ?? transportErrorCodes[problem] ?? "unknown"
  return new ApiError(code, status ?? undefined, data)
}

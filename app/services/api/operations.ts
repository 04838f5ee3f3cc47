import type { paths } from "./schema"

export type HttpMethod = "get" | "post" | "put" | "patch" | "delete"

/** The path templates that accept `Method`. */
export type PathFor<Method extends HttpMethod> = {
  [Path in keyof paths]: paths[Path][Method] extends object ? Path : never
}[keyof paths]

export type Operation<Method extends HttpMethod, Path extends keyof paths> = paths[Path][Method]

interface JsonContent<Body> {
  content: { "application/json": Body }
}

type RequestBody<Content> =
  Content extends JsonContent<infer Body>
    ? Body
    : Content extends { content: { "multipart/form-data": unknown } }
      ? FormData
      : never

export interface RequestOptions<Endpoint> {
  path?: Endpoint extends { parameters: { path: infer Parameters } } ? Parameters : never
  query?: Endpoint extends { parameters: { query?: infer Parameters } } ? Parameters : never
  body?: Endpoint extends { requestBody?: infer Content } ? RequestBody<Content> : never
  /** Replaces `REQUEST_TIMEOUT_MS`. */
  timeoutMs?: number
}

/** The JSON body of the operation's successful response. */
export type ResponseBody<Endpoint> = Endpoint extends { responses: infer Responses }
  ? Responses[keyof Responses & (200 | 201 | 202 | 204)] extends JsonContent<infer Body>
    ? Body
    : void
  : never

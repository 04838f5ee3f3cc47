import { t } from "i18next"

import { ApiError } from "@/services/api/ApiError"

import { errors } from "./en/errors"

function isKnownErrorCode(code: string): code is keyof typeof errors {
  return Object.hasOwn(errors, code)
}

/** Returns the user's wording for an API or socket error code. */
export function getErrorCodeMessage(code: string): string {
  return t(`errors.${isKnownErrorCode(code) ? code : "unknown"}`)
}

export function getErrorMessage(error: unknown): string {
  return getErrorCodeMessage(error instanceof ApiError ? error.code : "unknown")
}

import { type Context, use } from "react"

/** Reads a context that has no default value, and throws outside its provider. */
export function useRequiredContext<Value>(
  context: Context<Value | null>,
  providerName: string,
): Value {
  const value = use(context)
  if (value === null) throw new Error(`${providerName} is missing from the component tree`)
  return value
}

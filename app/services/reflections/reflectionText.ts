import { t } from "i18next"

/** In code points, which is how the server counts. */
export const MAX_REFLECTION_LENGTH = 10_000

/**
 * Returns the text to store when `localBody` was edited from `baseBody` and the server now holds
 * `remoteBody`. If another device changed it meanwhile, the result contains both texts in full.
 * Merging an edit with its own result changes nothing, so a request can be repeated.
 */
export function mergeBodies(
  localBody: string,
  baseBody: string | null,
  remoteBody: string | null,
): string {
  if (remoteBody === null || remoteBody === baseBody) return localBody
  if (localBody.includes(remoteBody)) return localBody
  if (remoteBody.includes(localBody)) return remoteBody

  const separator = `\n\n${t("reflection.mergeSeparator")}\n\n`
  // The previous queued edit can already be merged in. This edit then replaces that part.
  const previousMerge = separator + (baseBody ?? "")
  const otherDeviceBody = remoteBody.endsWith(previousMerge)
    ? remoteBody.slice(0, -previousMerge.length)
    : remoteBody
  return otherDeviceBody + separator + localBody
}

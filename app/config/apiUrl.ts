import Constants from "expo-constants"

/** Returns the build's `API_URL` without a trailing slash, or `fallbackUrl` when it is unset. */
export function getApiUrl(fallbackUrl?: string): string {
  const apiUrl: unknown = Constants.expoConfig?.extra?.apiUrl ?? fallbackUrl
  if (typeof apiUrl !== "string") throw new Error("extra.apiUrl is missing from the Expo config")
  return apiUrl.replace(/\/+$/, "")
}

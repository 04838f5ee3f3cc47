import { openBrowserAsync } from "expo-web-browser"

import { useResolveUrl } from "./ServicesProvider"

export const noticeNames = ["training", "privacy"] as const

/** Returns a function that opens one of the server's notice pages in the in-app browser. */
export function useOpenNotice(): (name: (typeof noticeNames)[number]) => void {
  const resolveUrl = useResolveUrl()
  return (name) => void openBrowserAsync(resolveUrl(`/notices/${name}`))
}

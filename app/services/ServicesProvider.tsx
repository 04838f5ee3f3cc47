import { createContext, type PropsWithChildren, useCallback } from "react"

import { useRequiredContext } from "@/utils/useRequiredContext"

import type { Services } from "./Services"

const ServicesContext = createContext<Services | null>(null)

export function ServicesProvider({
  services,
  children,
}: PropsWithChildren<{ services: Services }>) {
  return <ServicesContext value={services}>{children}</ServicesContext>
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, "ServicesProvider")
}

/** Returns a function that makes a server path absolute. Absolute URLs pass through. */
export function useResolveUrl(): (url: string) => string {
  const { apiUrl } = useServices()
  return useCallback((url) => (url.startsWith("/") ? `${apiUrl}${url}` : url), [apiUrl])
}

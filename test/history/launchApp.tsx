import { renderHookAsync, waitFor } from "@testing-library/react-native"
import type { PropsWithChildren } from "react"

import { QueryProvider } from "@/queries/QueryProvider"
import { AuthProvider } from "@/services/auth/AuthProvider"
import { ServicesProvider } from "@/services/ServicesProvider"

import { createTestServices } from "../createTestServices"
import { FakeTokenStore } from "../FakeTokenStore"

/** Cold-starts the production providers around a hook. Only AsyncStorage survives `killApp`. */
export async function launchApp<Result>(useHook: () => Result, userId = "user-1") {
  const tokenStore = new FakeTokenStore({ token: `token-${userId}`, userId })
  const services = createTestServices({ tokenStore })

  function AppProviders({ children }: PropsWithChildren) {
    return (
      <ServicesProvider services={services}>
        <AuthProvider>
          <QueryProvider>{children}</QueryProvider>
        </AuthProvider>
      </ServicesProvider>
    )
  }

  const { result, unmountAsync } = await renderHookAsync(useHook, { wrapper: AppProviders })
  await waitFor(() => expect(result.current).not.toBeNull())
  return { result, services, killApp: unmountAsync }
}

import { createContext, type PropsWithChildren, useMemo, useState } from "react"

import { useRequiredContext } from "@/utils/useRequiredContext"

import { ApiClient } from "../api/ApiClient"
import { useServices } from "../ServicesProvider"
import type { Credentials } from "./tokenStore"

interface AuthState {
  credentials: Credentials | null
  /** True after the server rejected the token, until the next sign-in. */
  hasExpired: boolean
}

interface Auth extends AuthState {
  api: ApiClient
  signIn: (credentials: Credentials) => Promise<void>
  /** Forgets the token on this device. It does not revoke the token or clear cached data. */
  signOut: (reason?: "expired") => Promise<void>
}

const AuthContext = createContext<Auth | null>(null)

export function AuthProvider({ children }: PropsWithChildren) {
  const { httpClient, tokenStore } = useServices()
  const [state, setState] = useState<AuthState>(() => ({
    credentials: tokenStore.readCredentials(),
    hasExpired: false,
  }))

  const auth = useMemo<Auth>(() => {
    async function signIn(credentials: Credentials) {
      await tokenStore.saveCredentials(credentials)
      setState({ credentials, hasExpired: false })
    }

    async function signOut(reason?: "expired") {
      setState({ credentials: null, hasExpired: reason === "expired" })
      await tokenStore.clearCredentials()
    }

    function createAuthorizedClient(token: string) {
      function onUnauthorized() {
        // A late 401 for an earlier token must not end the current sign-in.
        if (tokenStore.readCredentials()?.token === token) void signOut("expired")
      }
      return new ApiClient(httpClient, { token, onUnauthorized })
    }

    const api = state.credentials
      ? createAuthorizedClient(state.credentials.token)
      : new ApiClient(httpClient)
    return { ...state, api, signIn, signOut }
  }, [httpClient, state, tokenStore])

  return <AuthContext value={auth}>{children}</AuthContext>
}

export function useAuth(): Auth {
  return useRequiredContext(AuthContext, "AuthProvider")
}

export function useApi(): ApiClient {
  return useAuth().api
}

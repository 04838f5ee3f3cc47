import { useMutation } from "@tanstack/react-query"

import type { Schemas } from "@/services/api/types"
import { useApi, useAuth } from "@/services/auth/AuthProvider"
import { clearCodeRequest, saveCodeRequest } from "@/services/auth/codeRequestStore"

export function useSendCode() {
  const api = useApi()
  return useMutation({
    mutationFn: async (email: string) => {
      await api.request("post", "/auth/codes", { body: { email } })
      return { email, sentAtMs: Date.now() }
    },
    onSuccess: (codeRequest) => saveCodeRequest(codeRequest),
  })
}

export function useSignInWithCode() {
  const { api, signIn } = useAuth()
  return useMutation({
    mutationFn: async (body: Schemas["TokenRequest"]) => {
      const credentials = await api.request("post", "/auth/tokens", { body })
      await clearCodeRequest()
      await signIn(credentials)
    },
  })
}

/** Leaves onboarding at once, and then revokes the token if the server can be reached. */
export function useCancelSignIn() {
  const { api, signOut } = useAuth()
  return useMutation({
    onMutate: () => signOut(),
    mutationFn: () => api.request("delete", "/auth/tokens/current"),
  })
}

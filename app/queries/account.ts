import { useMutation } from "@tanstack/react-query"

import { ApiError } from "@/services/api/ApiError"
import { useAuth } from "@/services/auth/AuthProvider"

import { useCancelSignIn } from "./signIn"
import { useClearUserData } from "./useClearUserData"

/** Clears the device, signs out, and revokes the token without waiting for the server. */
export function useSignOut() {
  const clearUserData = useClearUserData()
  const cancelSignIn = useCancelSignIn()
  return useMutation({ mutationFn: clearUserData, onSuccess: () => cancelSignIn.mutate() })
}

export function useDeleteAccount() {
  const { api, signOut } = useAuth()
  const clearUserData = useClearUserData()
  return useMutation({
    mutationFn: () => api.request("delete", "/me"),
    onSuccess: () => clearUserData().finally(signOut),
    onError: async (error) => {
      // A retry gets a 401 when the first request succeeded and its response was lost.
      if (error instanceof ApiError && error.status === 401) await clearUserData()
    },
  })
}

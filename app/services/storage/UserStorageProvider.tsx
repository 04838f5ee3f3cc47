import { createContext, type PropsWithChildren, useState } from "react"

import { useRequiredContext } from "@/utils/useRequiredContext"

import { UserStorage } from "./UserStorage"
import { useAuth } from "../auth/AuthProvider"

const SIGNED_OUT_USER_ID = "signed-out"

const UserStorageContext = createContext<UserStorage | null>(null)

/** Provides the storage of the user who is signed in when it mounts. Give it that user's id as key. */
export function UserStorageProvider({ children }: PropsWithChildren) {
  const { credentials } = useAuth()
  const [storage] = useState(() => new UserStorage(credentials?.userId ?? SIGNED_OUT_USER_ID))
  return <UserStorageContext value={storage}>{children}</UserStorageContext>
}

export function useUserStorage(): UserStorage {
  return useRequiredContext(UserStorageContext, "UserStorageProvider")
}

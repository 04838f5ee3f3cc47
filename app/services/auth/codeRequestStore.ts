import AsyncStorage from "@react-native-async-storage/async-storage"
import { useEffect, useState } from "react"

const STORAGE_KEY = "sitwith.codeRequest"
const CODE_LIFETIME_MS = 10 * 60_000

/** The last sign-in code sent. It is stored because the app can be killed while mail is open. */
export interface CodeRequest {
  email: string
  sentAtMs: number
}

interface StoredCodeRequest {
  codeRequest?: CodeRequest
  isLoading: boolean
}

export function saveCodeRequest(codeRequest: CodeRequest): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(codeRequest))
}

export function clearCodeRequest(): Promise<void> {
  return AsyncStorage.removeItem(STORAGE_KEY)
}

async function readUnexpiredCodeRequest(): Promise<CodeRequest | undefined> {
  const json = await AsyncStorage.getItem(STORAGE_KEY)
  if (json === null) return undefined
  const codeRequest = JSON.parse(json) as CodeRequest
  return Date.now() - codeRequest.sentAtMs < CODE_LIFETIME_MS ? codeRequest : undefined
}

export function useStoredCodeRequest(): StoredCodeRequest {
  const [state, setState] = useState<StoredCodeRequest>({ isLoading: true })
  useEffect(() => {
    readUnexpiredCodeRequest().then(
      (codeRequest) => setState({ codeRequest, isLoading: false }),
      () => setState({ isLoading: false }),
    )
  }, [])
  return state
}

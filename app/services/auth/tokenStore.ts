import {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
  deleteItemAsync,
  getItem,
  setItemAsync,
} from "expo-secure-store"

const STORAGE_KEY = "sitwith.credentials"

/** `userId` is stored with the token so that an offline launch can select that user's cache. */
export interface Credentials {
  token: string
  userId: string
}

export interface TokenStore {
  readCredentials(): Credentials | null
  saveCredentials(credentials: Credentials): Promise<void>
  clearCredentials(): Promise<void>
}

export class SecureTokenStore implements TokenStore {
  readCredentials(): Credentials | null {
    try {
      return JSON.parse(getItem(STORAGE_KEY) ?? "null") as Credentials | null
    } catch {
      // The keystore throws when it can no longer decrypt the entry. Signing in overwrites it.
      return null
    }
  }

  saveCredentials(credentials: Credentials): Promise<void> {
    // iOS can launch the app while the phone is locked, when a default entry is unreadable.
    return setItemAsync(STORAGE_KEY, JSON.stringify(credentials), {
      keychainAccessible: AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    })
  }

  clearCredentials(): Promise<void> {
    return deleteItemAsync(STORAGE_KEY)
  }
}

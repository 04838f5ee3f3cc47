import type { Credentials, TokenStore } from "@/services/auth/tokenStore"

const STORAGE_KEY = "sitwith.credentials"

/** Stands in for the keychain, which a browser lacks. */
export class BrowserTokenStore implements TokenStore {
  readCredentials(): Credentials | null {
    return JSON.parse(localStorage.getItem(STORAGE_KEY) ?? "null") as Credentials | null
  }

  async saveCredentials(credentials: Credentials): Promise<void> {
    localStorage.setItem(STORAGE_KEY, JSON.stringify(credentials))
  }

  async clearCredentials(): Promise<void> {
    localStorage.removeItem(STORAGE_KEY)
  }
}

import type { Credentials, TokenStore } from "@/services/auth/tokenStore"

export class FakeTokenStore implements TokenStore {
  constructor(private credentials: Credentials | null = null) {}

  readCredentials(): Credentials | null {
    return this.credentials
  }

  async saveCredentials(credentials: Credentials): Promise<void> {
    this.credentials = credentials
  }

  async clearCredentials(): Promise<void> {
    this.credentials = null
  }
}

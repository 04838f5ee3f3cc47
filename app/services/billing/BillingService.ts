import type { Schemas } from "../api/types"

export type Store = Schemas["Store"]

export interface StorePlan {
  productId: string
  /** The monthly price, formatted by the store in the user's currency. */
  displayPrice: string
}

export interface PurchaseOptions {
  productId: string
  /** The store records it with the purchase, so that no other account can claim the purchase. */
  userId: string
  /** A downgrade starts at renewal. Any other purchase starts at once. */
  isDowngrade: boolean
}

export type PurchaseResult =
  | { status: "success"; purchaseToken: string }
  | { status: "cancelled" | "pending" | "billing_issue" }

export type RestoreResult =
  { status: "success"; purchaseTokens: string[] } | { status: "cancelled" }

/** The device's store. Each asynchronous method rejects when the store is unavailable. */
export interface BillingService {
  readonly store: Store
  /** Omits the products that the store does not sell. */
  getPlans(productIds: string[]): Promise<StorePlan[]>
  purchase(options: PurchaseOptions): Promise<PurchaseResult>
  restore(): Promise<RestoreResult>
  openManagement(): Promise<void>
  /** Returns the tokens of the paid purchases that the server has not confirmed. */
  getUnfinishedPurchases(): Promise<string[]>
  finishPurchase(purchaseToken: string): Promise<void>
  /** The event reports a change outside `purchase`, such as an approval or a renewal. */
  addListener(eventName: "onPurchasesChanged", listener: () => void): { remove: () => void }
}

import AsyncStorage from "@react-native-async-storage/async-storage"

import { planValues } from "@/services/api/schema"
import type { Plan } from "@/services/api/types"
import type {
  BillingService,
  PurchaseOptions,
  PurchaseResult,
  RestoreResult,
  StorePlan,
} from "@/services/billing/BillingService"

const STORAGE_KEY = "sitwith.dev.fakeStore"
const displayPrices = { free: "£0.00", standard: "£9.99", pro: "£14.99", max: "£24.99" }

const purchaseChoices = {
  success: "Pay",
  pending: "Wait for approval",
  billing_issue: "Decline the payment",
  interrupted: "Pay, then lose the result",
  unavailable: "Fail to reach the store",
}
const managementChoices = {
  activate: "Approve or fix the payment",
  stop_renewal: "Cancel the subscription",
  grace_period: "Fail a renewal, in grace",
  on_hold: "Fail a renewal, past grace",
  ended: "End the subscription now",
}

/** Asks the developer for one of the labelled choices. Resolves with null on dismissal. */
export type RequestChoice = <Choice extends string>(
  title: string,
  labels: Record<Choice, string>,
) => Promise<Choice | null>

/** Its JSON is the purchase token, which server/dev/fake_store.py reads. */
interface FakePurchase {
  subscriptionId: string
  plan: Plan
  purchasedAt: string
  renewalPlan: Plan | null
  status: "active" | "grace_period" | "on_hold" | "ended"
}

interface StoreAccount {
  purchase?: FakePurchase
  pendingPurchase?: FakePurchase
  isFinished?: boolean
}

/** A store with one account, which outlives reloads, sign-out and account deletion. */
export class FakeBillingService implements BillingService {
  readonly store = "app_store"
  private readonly listeners = new Set<() => void>()

  constructor(private readonly requestChoice: RequestChoice) {}

  async getPlans(productIds: string[]): Promise<StorePlan[]> {
    return productIds.map((productId) => ({
      productId,
      displayPrice: displayPrices[getProductPlan(productId)],
    }))
  }

  async purchase(options: PurchaseOptions): Promise<PurchaseResult> {
    const choice = (await this.requestChoice(options.productId, purchaseChoices)) ?? "cancelled"
    const account = await readAccount()
    const purchase = buildPurchase(options, account.purchase)
    switch (choice) {
      case "success":
        await writeAccount({ purchase })
        return { status: choice, purchaseToken: JSON.stringify(purchase) }
      case "pending":
        await writeAccount({ ...account, pendingPurchase: purchase })
        return { status: choice }
      case "interrupted":
        await writeAccount({ purchase })
        throw new Error(`The result for productId=${options.productId} was lost`)
      case "unavailable":
        throw new Error("The fake store is unavailable")
      default:
        return { status: choice }
    }
  }

  async restore(): Promise<RestoreResult> {
    const { purchase } = await readAccount()
    return { status: "success", purchaseTokens: purchase ? [JSON.stringify(purchase)] : [] }
  }

  async openManagement(): Promise<void> {
    const account = await readAccount()
    const purchase = account.pendingPurchase ?? account.purchase
    if (!purchase) {
      await this.requestChoice("No subscription was bought on this device", {})
      return
    }
    const choice = await this.requestChoice(`Subscription: ${purchase.plan}`, managementChoices)
    if (!choice) return
    await writeAccount({ purchase: applyManagementChoice(purchase, choice) })
    this.listeners.forEach((listener) => listener())
  }

  async getUnfinishedPurchases(): Promise<string[]> {
    const { purchase, isFinished } = await readAccount()
    return purchase && !isFinished ? [JSON.stringify(purchase)] : []
  }

  async finishPurchase(purchaseToken: string): Promise<void> {
    const account = await readAccount()
    if (JSON.stringify(account.purchase) !== purchaseToken) return
    await writeAccount({ ...account, isFinished: true })
  }

  addListener(_eventName: "onPurchasesChanged", listener: () => void) {
    this.listeners.add(listener)
    return { remove: () => void this.listeners.delete(listener) }
  }
}

function getProductPlan(productId: string): Plan {
  const plan = planValues.find((value) => productId.includes(`.${value}.`))
  if (!plan) throw new Error(`productId=${productId} names no plan`)
  return plan
}

function buildPurchase(options: PurchaseOptions, ownedPurchase?: FakePurchase): FakePurchase {
  const plan = getProductPlan(options.productId)
  const subscriptionId = `subscription-${options.userId}`
  if (options.isDowngrade && ownedPurchase?.subscriptionId === subscriptionId) {
    return { ...ownedPurchase, renewalPlan: plan }
  }
  const purchasedAt = new Date().toISOString()
  return { subscriptionId, plan, purchasedAt, renewalPlan: plan, status: "active" }
}

function applyManagementChoice(
  purchase: FakePurchase,
  choice: keyof typeof managementChoices,
): FakePurchase {
  switch (choice) {
    case "activate":
      return { ...purchase, status: "active", renewalPlan: purchase.renewalPlan ?? purchase.plan }
    case "stop_renewal":
      return { ...purchase, renewalPlan: null }
    case "ended":
      return { ...purchase, status: choice, renewalPlan: null }
    default:
      return { ...purchase, status: choice }
  }
}

async function readAccount(): Promise<StoreAccount> {
  return JSON.parse((await AsyncStorage.getItem(STORAGE_KEY)) ?? "{}") as StoreAccount
}

function writeAccount(account: StoreAccount): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(account))
}

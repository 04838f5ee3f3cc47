import { test as base, expect, type Page } from "@playwright/test"
import { randomUUID } from "node:crypto"

import { API_PORT, API_URL } from "./addresses"

export { expect }

export function createUniqueEmail(): string {
  return `${randomUUID()}@example.com`
}

export async function openApp(page: Page): Promise<void> {
  await page.goto(`/?apiPort=${API_PORT}`)
}

export async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole("button", { name, exact: true }).click()
}

/** Goes from the notice to the code screen, and returns the code that was e-mailed. */
export async function requestCode(page: Page, email: string): Promise<string> {
  await pressButton(page, "I understand, continue")
  await page.getByLabel("E-mail address").fill(email)
  await pressButton(page, "Send code")
  await expect(page.getByLabel("Six-digit code")).toBeVisible()
  const response = await page.request.get(`${API_URL}/dev/sign-in-codes/${email}`)
  return (await response.json()).code
}

export async function signIn(page: Page, email: string): Promise<void> {
  const code = await requestCode(page, email)
  await page.getByLabel("Six-digit code").fill(code)
}

export async function completeProfile(page: Page): Promise<void> {
  await page.getByLabel("Your name").fill("Sam")
  await pressButton(page, /Your main approach/)
  await page.getByRole("radio", { name: "Person-centred" }).click()
  await pressButton(page, "Meet the clients")
  await expect(page.getByRole("heading", { name: "Clients" })).toBeVisible()
}

export async function openSessionSetup(page: Page, clientName: string): Promise<void> {
  await pressButton(page, new RegExp(`^${clientName}, `))
  await pressButton(page, "Practise")
}

export async function startSession(page: Page, clientName: string, mode = "Text"): Promise<void> {
  await openSessionSetup(page, clientName)
  await page.getByRole("radio", { name: mode }).click()
  await pressButton(page, "Start session")
}

export async function sendTurn(page: Page, text: string): Promise<void> {
  await page.getByLabel("Your reply").fill(text)
  await pressButton(page, "Send")
  await expect(page.getByLabel(`You: ${text}`)).toBeVisible()
}

export async function endSession(page: Page): Promise<void> {
  await pressButton(page, "End session")
  await pressButton(page, "End and review")
  await expect(page.getByRole("heading", { name: "Review" })).toBeVisible()
}

interface Fixtures {
  /** The Client Library of a new Free account. */
  libraryPage: Page
}

export const test = base.extend<Fixtures>({
  // Any uncaught exception in the app fails the test.
  page: async ({ page }, provideFixture) => {
    const pageErrors: Error[] = []
    page.on("pageerror", (error) => pageErrors.push(error))
    await provideFixture(page)
    expect(pageErrors).toEqual([])
  },
  libraryPage: async ({ page }, provideFixture) => {
    await openApp(page)
    await signIn(page, createUniqueEmail())
    await completeProfile(page)
    await provideFixture(page)
  },
})

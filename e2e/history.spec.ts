import type { Page } from "@playwright/test"
import { readFile } from "node:fs/promises"

import { API_PORT } from "./addresses"
import { endSession, expect, pressButton, sendTurn, startSession, test } from "./fixtures"

const reflectionLines = ["=1+1 “curly” 😢 tŷ", "شعرت بالقلق", "<script>alert(1)</script>"]
const reflectionBody = reflectionLines.join("\n")

/** Ends on the session's Review, with its feedback ready. */
async function completeSession(page: Page): Promise<void> {
  await startSession(page, "Priya")
  await sendTurn(page, "Where would you like to start?")
  await sendTurn(page, "It sounds as though work has been weighing on you.")
  await endSession(page)
  await expect(page.getByLabel("Feedback on turn 1")).toBeAttached()
}

async function saveReflection(page: Page, body: string): Promise<void> {
  await page.getByLabel("Your reflection").fill(body)
  await pressButton(page, "Save")
  await expect(page.getByLabel("Your reflection")).toBeHidden()
}

async function openTab(page: Page, name: string): Promise<void> {
  await page.getByRole("tab", { name }).click()
}

async function openReflection(page: Page): Promise<void> {
  await page.getByRole("link", { name: "Open reflection" }).click()
}

async function disconnectApi(page: Page): Promise<void> {
  await page.route(
    (url) => url.port === String(API_PORT),
    (route) => route.abort(),
  )
}

function getSessionRow(page: Page) {
  return page.getByRole("button", { name: /^Priya, .*out of 5/ })
}

/** Ends on History, with the reflection on the server. */
async function completeSessionWithReflection(page: Page): Promise<void> {
  await completeSession(page)
  await pressButton(page, "Write reflection")
  await saveReflection(page, reflectionBody)
  await pressButton(page, "Back")
  await openTab(page, "History")
  await expect(getSessionRow(page)).toHaveAccessibleName(/Reflection written/)
}

test("acceptance 1: a new account has empty History and Progress", async ({
  libraryPage: page,
}) => {
  await openTab(page, "History")
  await expect(page.getByText("No sessions yet")).toBeVisible()

  await openTab(page, "Progress")
  await expect(page.getByText("Complete a session to see progress.")).toBeVisible()
})

test("acceptance 8: History follows a reflection's save, edit and deletion", async ({
  libraryPage: page,
}) => {
  await completeSessionWithReflection(page)

  await openReflection(page)
  await expect(page.getByLabel("Your reflection")).toHaveValue(reflectionBody)
  await saveReflection(page, "I slowed down.")
  await expect(getSessionRow(page)).toHaveAccessibleName(/Reflection written/)

  await openReflection(page)
  await expect(page.getByLabel("Your reflection")).toHaveValue("I slowed down.")
  await pressButton(page, "Delete reflection")
  await pressButton(page, "Delete")
  await expect(getSessionRow(page)).toHaveAccessibleName(/out of 5$/)
})

test("an opened Review is readable after a cold start offline", async ({ libraryPage: page }) => {
  await completeSession(page)

  await disconnectApi(page)
  await page.reload()
  await openTab(page, "History")
  await expect(page.getByText("You’re offline. Saved sessions are still here.")).toBeVisible()
  await getSessionRow(page).click()

  await expect(page.getByLabel("Feedback on turn 1")).toBeAttached()
})

test("an offline edit survives a restart and then syncs", async ({ libraryPage: page }) => {
  await completeSessionWithReflection(page)
  await disconnectApi(page)
  await openReflection(page)
  await saveReflection(page, "Written on the train.")
  await expect(page.getByText("Reflection waiting to sync")).toBeVisible()

  await page.reload()
  await page.unrouteAll()

  await openTab(page, "History")
  await expect(getSessionRow(page)).toHaveAccessibleName(/Reflection written/)
  await openReflection(page)
  await expect(page.getByLabel("Your reflection")).toHaveValue("Written on the train.")
})

test("swiping a session deletes it after confirmation", async ({ libraryPage: page }) => {
  await completeSessionWithReflection(page)
  const row = getSessionRow(page)

  await row.dragTo(row, {
    sourcePosition: { x: 220, y: 20 },
    targetPosition: { x: 80, y: 20 },
    steps: 10,
    force: true,
  })
  await pressButton(page, "Delete")
  await pressButton(page, "Delete session")

  await expect(page.getByText("No sessions yet")).toBeVisible()
})

test("the printed document shows the reflection as text", async ({ libraryPage: page }) => {
  await completeSessionWithReflection(page)
  await getSessionRow(page).click()

  await pressButton(page, "Share session")
  await pressButton(page, "Share PDF")

  await expect(page.frameLocator("#print-frame").locator(".line")).toHaveText(reflectionLines)
})

test("the CPD log holds the reflection as text", async ({ libraryPage: page }) => {
  await completeSessionWithReflection(page)
  await openTab(page, "Progress")
  await pressButton(page, "Export CPD log")

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    pressButton(page, "Share CSV"),
  ])

  expect(await readFile(await download.path(), "utf8")).toContain(`"'${reflectionBody}"`)
})

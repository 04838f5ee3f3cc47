import { expect, openSessionSetup, pressButton, test } from "./fixtures"

test("acceptance 2: a locked client opens Plans", async ({ libraryPage: page }) => {
  await pressButton(page, /^Daniel, /)

  await expect(page.getByRole("heading", { name: "Plans", exact: true })).toBeVisible()
})

test("acceptance 9: offline start asks for a connection", async ({ libraryPage: page }) => {
  await openSessionSetup(page, "Priya")
  await page.context().setOffline(true)

  await pressButton(page, "Start session")

  await expect(
    page.getByRole("alert").filter({ hasText: "Connect to start a session." }),
  ).toBeVisible()
})

// A browser context denies every permission that the test has not granted.
test("acceptance 10: a denied microphone offers settings and text", async ({
  libraryPage: page,
}) => {
  await openSessionSetup(page, "Priya")

  await page.getByRole("radio", { name: "Voice" }).click()

  await expect(page.getByRole("button", { name: "Open settings" })).toBeVisible()
  await expect(page.getByRole("button", { name: "Use text instead" })).toBeVisible()
})

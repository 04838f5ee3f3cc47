import { createUniqueEmail, expect, openApp, requestCode, signIn, test } from "./fixtures"

test.beforeEach(({ page }) => openApp(page))

test("a wrong code is refused, and the right one still signs in", async ({ page }) => {
  const code = await requestCode(page, createUniqueEmail())

  await page.getByLabel("Six-digit code").fill(code === "000000" ? "111111" : "000000")
  await expect(page.getByText("That code isn’t right")).toBeVisible()
  await page.getByLabel("Six-digit code").fill(code)

  await expect(page.getByLabel("Your name")).toBeVisible()
})

test("a restart resumes at the profile step", async ({ page }) => {
  await signIn(page, createUniqueEmail())
  await expect(page.getByLabel("Your name")).toBeVisible()

  await page.reload()

  await expect(page.getByLabel("Your name")).toBeVisible()
})

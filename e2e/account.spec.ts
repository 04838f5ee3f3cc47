import {
  completeProfile,
  createUniqueEmail,
  endSession,
  expect,
  openApp,
  pressButton,
  sendTurn,
  signIn,
  startSession,
  test,
} from "./fixtures"

test("acceptance 11: buying Standard gives 36 credits and unlocks the client", async ({
  libraryPage: page,
}) => {
  await pressButton(page, /^Daniel, /)
  await pressButton(page, "Choose Standard")
  await pressButton(page, "Pay")
  await expect(page.getByText("36 of 36 credits left")).toBeVisible()

  await pressButton(page, "Continue to Daniel")
  await pressButton(page, "Practise")

  await expect(page.getByRole("button", { name: "Start session" })).toBeEnabled()
})

test("an interrupted purchase completes at the next launch", async ({ libraryPage: page }) => {
  await pressButton(page, "10 credits")
  await pressButton(page, "Choose Standard")
  await pressButton(page, "Pay, then lose the result")
  await expect(page.getByRole("alert").filter({ hasText: "couldn’t reach" })).toBeVisible()

  await page.reload()

  await expect(page.getByRole("button", { name: "36 credits" })).toBeVisible()
})

test("acceptance 12: signing in after account deletion presents onboarding with no data", async ({
  page,
}) => {
  const email = createUniqueEmail()
  await openApp(page)
  await signIn(page, email)
  await completeProfile(page)
  await startSession(page, "Priya")
  await sendTurn(page, "Where would you like to start?")
  await endSession(page)
  await pressButton(page, "Back")

  await pressButton(page, "Settings")
  await pressButton(page, "Delete account and data")
  await page.getByLabel("Type DELETE to confirm").fill("delete")
  await pressButton(page, "Delete my account")
  await signIn(page, email)

  await expect(page.getByLabel("Your name")).toBeEmpty()
  await completeProfile(page)
  await page.getByRole("tab", { name: "History" }).click()
  await expect(page.getByText("No sessions yet")).toBeVisible()
})

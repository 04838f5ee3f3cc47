import { endSession, expect, pressButton, sendTurn, startSession, test } from "./fixtures"

const turns = [
  "Hello Priya. Where would you like to start?",
  "You should just talk to your manager.",
  "What is that like for you?",
  "Go on.",
]

test.beforeEach(async ({ libraryPage: page }) => {
  await startSession(page, "Priya")
  for (const turn of turns) await sendTurn(page, turn)
  await endSession(page)
})

test("a point of the openness chart scrolls to its turn", async ({ page }) => {
  await pressButton(page, /^Turn 4, /)

  await expect(page.getByLabel("Feedback on turn 4")).toBeInViewport()
})

test("trying a turn again shows a better rating and the client's reply", async ({ page }) => {
  await page.getByLabel("Feedback on turn 2").getByLabel("Try this turn again").click()
  const response = "Everyone is congratulating you, and inside you’re full of dread."
  await page.getByLabel("What would you say instead?").fill(response)

  await pressButton(page, "See what happens")

  await expect(page.getByText("Try 1 · rated 4/5")).toBeVisible()
  await expect(page.getByText("Priya would have said")).toBeVisible()
})

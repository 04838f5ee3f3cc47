import { endSession, expect, sendTurn, startSession, test } from "./fixtures"

const turns = [
  "Hello Priya, it’s good to meet you. Where would you like to start?",
  "It sounds as though work has been weighing on you.",
  "You should just talk to your manager.",
  "I’m sorry, I jumped to a fix there. What is it like for you?",
  "You feel anxious that they’ll decide you aren’t good enough.",
  "We’re nearly out of time. What will you take from today?",
]

test("acceptance 7: six typed turns each get a card rated 1 to 5", async ({
  libraryPage: page,
}) => {
  await startSession(page, "Priya")
  for (const turn of turns) await sendTurn(page, turn)

  await endSession(page)

  for (const [index, turn] of turns.entries()) {
    const card = page.getByLabel(`Feedback on turn ${index + 1}`)
    await card.scrollIntoViewIfNeeded()
    await expect(card).toContainText(/[1-5]\/5/)
    const turnBox = await page.getByText(turn, { exact: true }).boundingBox()
    expect((await card.boundingBox()).y).toBeGreaterThan(turnBox.y)
  }
  await expect(page.getByLabel("Feedback on turn 3")).toContainText("Advice")
})

import { fireEventAsync, screen, waitFor, within } from "@testing-library/react-native"
import { FlatList } from "react-native"

import { buildTurn } from "@test/builders"
import { fakeApi, getRequestBodies } from "@test/fakeApi"
import { pressButton, pressControl } from "@test/press"
import {
  buildEmptyFeedback,
  buildFeedbackItem,
  buildReadyFeedback,
  buildTurns,
  renderReview,
  SESSION_URL,
} from "@test/reviewFixtures"

const BOOKMARK_URL = `${SESSION_URL}/turns/user-4/bookmark`

function listTranscriptTexts(): unknown[] {
  return screen.getAllByText(/^(Response|Strength|Reply) \d$/).map(({ children }) => children[0])
}

async function findBookmark() {
  return within(await screen.findByLabelText("Feedback on turn 4")).getByRole("checkbox")
}

afterEach(() => jest.restoreAllMocks())

it("puts each card between its turn and the reply", async () => {
  renderReview(buildReadyFeedback(), { turns: buildTurns(2) })

  await screen.findByText("Strength 1")

  expect(listTranscriptTexts().join()).toBe(
    "Response 1,Strength 1,Reply 1,Response 2,Strength 2,Reply 2",
  )
})

it("shows the client's opening when the user never spoke", async () => {
  const turns = [buildTurn({ speaker: "client", text: "I nearly didn’t come." })]
  renderReview(buildEmptyFeedback("too_short"), { state: "ended", turns })

  expect(await screen.findByText("I nearly didn’t come.")).toBeVisible()
})

it("shows a silence with its length", async () => {
  const turns = [buildTurn({ text: "", silenceMs: 8000 })]
  renderReview(buildEmptyFeedback("too_short"), { state: "ended", turns })

  expect(await screen.findByText("Stayed silent for 8 seconds")).toBeVisible()
})

it("offers no alternative on a turn that should be kept", async () => {
  const item = buildFeedbackItem(1, { suggestion: "Keep this as it is.", hasAlternative: false })
  renderReview(buildReadyFeedback({ items: [item] }))

  await screen.findByText("Keep this as it is.")

  expect(screen.queryByText("Another way to say it")).toBeNull()
})

it("shows the rating anchors when a rating is pressed", async () => {
  renderReview()

  await pressButton("Rated 2 out of 5: Partly there")

  expect(screen.getByText("Accurate and fitting. The starting point.")).toBeOnTheScreen()
})

it("filters to key moments, with the client's words on either side", async () => {
  renderReview()

  await pressControl("radio", "Key moments")

  expect(listTranscriptTexts()).toEqual(["Reply 1", "Response 2", "Strength 2", "Reply 2"])
})

it.each([
  ["a chart point", "Turn 3, 50% open", 2],
  ["a key moment", "Turn 2 · Advice", 1],
  ["the summary's link", "See feedback on each turn", 0],
])("scrolls to the turn of %s", async (_, buttonName, index) => {
  const scrollToIndex = jest.spyOn(FlatList.prototype, "scrollToIndex").mockImplementation()
  renderReview()

  await pressButton(buttonName)

  await waitFor(() =>
    expect(scrollToIndex).toHaveBeenCalledWith(expect.objectContaining({ index })),
  )
})

it("returns to the summary after going to a turn", async () => {
  jest.spyOn(FlatList.prototype, "scrollToIndex").mockImplementation()
  const scrollToOffset = jest.spyOn(FlatList.prototype, "scrollToOffset")
  renderReview()
  await pressButton("Turn 2 · Advice")

  await pressButton("Back to the summary")

  expect(scrollToOffset).toHaveBeenCalledWith(expect.objectContaining({ offset: 0 }))
})

it("clears a filter that hides the selected turn", async () => {
  renderReview()
  await pressControl("radio", "Key moments")

  await pressButton("Turn 5, 10% open")

  expect(await screen.findByText("Response 5")).toBeVisible()
})

it("saves a bookmark", async () => {
  fakeApi.onPut(BOOKMARK_URL).reply(204)
  renderReview()

  await fireEventAsync.press(await findBookmark())

  await waitFor(() =>
    expect(getRequestBodies("put", BOOKMARK_URL)).toEqual([{ isBookmarked: true }]),
  )
})

it("filters to bookmarked turns", async () => {
  fakeApi.onPut(BOOKMARK_URL).reply(204)
  renderReview()
  await fireEventAsync.press(await findBookmark())

  await pressControl("radio", "For supervision")

  await waitFor(() =>
    expect(listTranscriptTexts()).toEqual(["Reply 3", "Response 4", "Strength 4", "Reply 4"]),
  )
})

it("reverts a bookmark that was not saved", async () => {
  fakeApi.onPut(BOOKMARK_URL).networkError()
  renderReview()

  await fireEventAsync.press(await findBookmark())

  await screen.findByText(/That wasn’t saved/)
  expect(await findBookmark()).not.toBeChecked()
})

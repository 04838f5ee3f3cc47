import { screen } from "@testing-library/react-native"

import { buildClient, buildPage } from "@test/builders"
import { fakeApi } from "@test/fakeApi"
import { pressButton } from "@test/press"
import { renderScreen } from "@test/render"

import { ClientDetailScreen } from "./ClientDetailScreen"

function renderDetail(clientOverrides = {}) {
  fakeApi.onGet("/clients").reply(200, buildPage([buildClient(clientOverrides)]))
  return renderScreen("ClientDetail", ClientDetailScreen, { params: { clientId: "priya" } })
}

it.each(["presentingIssue", "background", "earlierSessionNotes", "contentNote", "suitedSkills"])(
  "shows %s",
  async (field) => {
    renderDetail({ [field]: "Expected text" })

    expect(await screen.findByText(/Expected text/)).toBeOnTheScreen()
  },
)

it("omits the notes that a client does not have", async () => {
  renderDetail({ earlierSessionNotes: null, contentNote: null })

  await screen.findByText("Priya, 29")
  expect(screen.queryByText(/earlier sessions|Content note/)).toBeNull()
})

it.each([
  [3, "Third session"],
  [12, "Twelfth session"],
  [13, "Session 13"],
])("labels session %i as %s", async (sessionNumber, expectedLabel) => {
  renderDetail({ sessionNumber })

  expect(await screen.findByText(expectedLabel)).toBeOnTheScreen()
})

it("says that the client is simulated", async () => {
  renderDetail()

  expect(await screen.findByText(/Priya is a simulated client/)).toBeOnTheScreen()
})

it("opens Session Setup from Practise", async () => {
  const { getCurrentRoute } = renderDetail()

  await pressButton("Practise")

  expect(getCurrentRoute()).toMatchObject({ name: "SessionSetup", params: { clientId: "priya" } })
})

it("opens Plans for a client who has become locked", async () => {
  const { getCurrentRoute } = renderDetail({ locked: true })

  await pressButton("Unlock with a plan")

  expect(getCurrentRoute().name).toBe("Plans")
})

it("says when the client has left the catalogue", async () => {
  renderDetail({ id: "margaret" })

  expect(await screen.findByText("This client is no longer available.")).toBeOnTheScreen()
})

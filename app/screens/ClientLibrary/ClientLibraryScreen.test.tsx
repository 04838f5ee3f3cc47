import { screen } from "@testing-library/react-native"

import { buildPage } from "@test/builders"
import { fakeApi, resetFakeApi } from "@test/fakeApi"
import { setOnline } from "@test/network"
import { pressButton, pressControl } from "@test/press"
import { renderScreen } from "@test/render"

import { ClientLibraryScreen } from "./ClientLibraryScreen"

const renderLibrary = () => renderScreen("Clients", ClientLibraryScreen)

async function findClientTitles() {
  const titles = await screen.findAllByText(/^\w+, \d+$/)
  return titles.map((title) => title.props.children)
}

async function selectTopic(topic) {
  await pressButton("Topic")
  await pressControl("radio", topic)
}

it("shows a skeleton and then every client", async () => {
  renderLibrary()

  expect(screen.getByLabelText("Loading")).toBeOnTheScreen()
  expect(await findClientTitles()).toEqual(["Priya, 29", "Margaret, 68", "Daniel, 44"])
})

it("opens the brief of an unlocked client", async () => {
  const { getCurrentRoute } = renderLibrary()

  await pressButton(/^Priya/)

  expect(getCurrentRoute()).toMatchObject({ name: "ClientDetail", params: { clientId: "priya" } })
})

it("acceptance 2: a locked client opens Plans and no session", async () => {
  const { navigation } = renderLibrary()

  await pressButton(/^Daniel.*Locked/)

  expect(navigation.getRootState().routes).toMatchObject([
    { name: "Clients" },
    { name: "Plans", params: { clientId: "daniel" } },
  ])
})

it("opens Plans from the credit balance", async () => {
  const { getCurrentRoute } = renderLibrary()

  await pressButton("10 credits")

  expect(getCurrentRoute().name).toBe("Plans")
})

it("filters by difficulty", async () => {
  renderLibrary()

  await pressControl("radio", "Advanced")

  expect(await findClientTitles()).toEqual(["Daniel, 44"])
})

it("filters by topic", async () => {
  renderLibrary()

  await selectTopic("Bereavement")

  expect(await findClientTitles()).toEqual(["Margaret, 68"])
})

it("offers to clear filters that match nobody", async () => {
  renderLibrary()
  await pressControl("radio", "Advanced")
  await selectTopic("Bereavement")

  await pressButton("Clear filters")

  expect(await findClientTitles()).toHaveLength(3)
})

it("says when the catalogue is empty", async () => {
  fakeApi.onGet("/clients").reply(200, buildPage([]))

  renderLibrary()

  expect(await screen.findByText(/no clients to practise with/)).toBeOnTheScreen()
})

it("offers Retry after a timeout", async () => {
  fakeApi.onGet("/clients").timeout()
  renderLibrary()
  await screen.findByText(/took too long/)

  resetFakeApi()
  await pressButton("Retry")

  expect(await findClientTitles()).toHaveLength(3)
})

it("keeps the loaded clients readable offline", async () => {
  renderLibrary()
  await findClientTitles()

  setOnline(false)

  expect(screen.getByRole("alert")).toHaveTextContent(/You’re offline/)
  expect(await findClientTitles()).toHaveLength(3)
})

it("loads by itself when the connection returns", async () => {
  setOnline(false)
  renderLibrary()
  await screen.findByText("You’re offline")

  setOnline(true)

  expect(await findClientTitles()).toHaveLength(3)
})

it("names the clients of each topic", async () => {
  renderLibrary()
  await findClientTitles()

  await pressButton("Topic")

  expect(screen.getByRole("radio", { name: "Bereavement" })).toHaveTextContent(/Margaret/)
})

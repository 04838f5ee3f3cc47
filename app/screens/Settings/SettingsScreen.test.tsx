import { fireEventAsync, screen, waitFor } from "@testing-library/react-native"
import { openBrowserAsync } from "expo-web-browser"
import { useEffect } from "react"

import { useReflectionAction } from "@/queries/reflections"
import { UserStorage } from "@/services/storage/UserStorage"
import { buildUser } from "@test/builders"
import { API_URL, fakeApi, getRequestBodies } from "@test/fakeApi"
import { pressButton, pressControl } from "@test/press"
import { renderScreen, renderWithProviders } from "@test/render"

import { SettingsScreen } from "./SettingsScreen"
import { SignOutSheet } from "./SignOutSheet"

jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn() }))

async function submitName(name) {
  await pressButton(/^Edit profile/)
  await fireEventAsync.changeText(screen.getByLabelText("Your name"), name)
  await pressButton("Save")
}

describe("settings", () => {
  beforeEach(() => {
    fakeApi.onPatch("/me").reply(({ data }) => [200, buildUser(JSON.parse(data))])
  })

  it("saves a trimmed display name", async () => {
    renderScreen("Settings", SettingsScreen)

    await submitName("  Sam O’Neill ")

    expect(await screen.findByText("Sam O’Neill")).toBeOnTheScreen()
    expect(getRequestBodies("patch", "/me")).toEqual([{ displayName: "Sam O’Neill" }])
  })

  it("rejects a display name over 60 characters", async () => {
    renderScreen("Settings", SettingsScreen)

    await submitName("a".repeat(61))

    expect(await screen.findByText(/60 characters/)).toBeOnTheScreen()
    expect(getRequestBodies("patch", "/me")).toEqual([])
  })

  it("keeps the typed name when the save fails", async () => {
    fakeApi.onPatch("/me").networkError()
    renderScreen("Settings", SettingsScreen)

    await submitName("Alex")

    expect(await screen.findByText(/can’t reach Sitwith/)).toBeOnTheScreen()
    expect(screen.getByLabelText("Your name")).toHaveDisplayValue("Alex")
  })

  it("saves the default approach", async () => {
    renderScreen("Settings", SettingsScreen)

    await pressButton(/^Default approach/)
    await pressControl("radio", "CBT")

    await waitFor(() =>
      expect(getRequestBodies("patch", "/me")).toEqual([{ defaultApproach: "cbt" }]),
    )
  })

  it("turns spoken replies off", async () => {
    renderScreen("Settings", SettingsScreen)

    await pressControl("switch", /^Spoken replies/)

    expect(await screen.findByRole("switch", { checked: false })).toBeOnTheScreen()
    expect(getRequestBodies("patch", "/me")).toEqual([{ spokenRepliesEnabled: false }])
  })

  it("reverts the switch when the save fails", async () => {
    fakeApi.onPatch("/me").timeout()
    renderScreen("Settings", SettingsScreen)

    await pressControl("switch", /^Spoken replies/)

    expect(await screen.findByText(/That change wasn’t saved/)).toBeOnTheScreen()
    expect(screen.getByRole("switch")).toBeChecked()
  })

  it.each([
    ["Training notice", "training"],
    ["Privacy notice", "privacy"],
  ])("opens the %s", async (label, name) => {
    renderScreen("Settings", SettingsScreen)

    await pressControl("link", label)

    expect(openBrowserAsync).toHaveBeenLastCalledWith(`${API_URL}/notices/${name}`)
  })

  it.each([
    ["Support for you", /Samaritans on 116 123/],
    ["What we store about you", /Recordings are discarded/],
  ])("opens the sheet %s", async (label, expected) => {
    renderScreen("Settings", SettingsScreen)

    await pressButton(label)

    expect(await screen.findByText(expected)).toBeOnTheScreen()
  })
})

describe("sign-out", () => {
  async function confirmSignOut() {
    const { services } = renderWithProviders(<SignOutSheet isVisible onClose={jest.fn()} />)
    await pressButton("Sign out")
    await waitFor(() => expect(fakeApi.history.delete).toHaveLength(1))
    return services
  }

  function QueuedEdit() {
    const { mutate } = useReflectionAction()
    useEffect(() => {
      const edit = { id: "edit-1", sessionId: "session-1", body: "I rushed.", baseBody: null }
      mutate({ type: "edit_queued", edit })
    }, [mutate])
    return null
  }

  it("revokes the token", async () => {
    await confirmSignOut()

    expect(fakeApi.history.delete[0]).toMatchObject({
      url: "/auth/tokens/current",
      headers: { Authorization: "Bearer test-token" },
    })
  })

  it("clears the device", async () => {
    const storage = new UserStorage("user-1")
    await storage.setItem("history", "[]")

    const { sharing } = await confirmSignOut()

    expect(await storage.entries()).toEqual([])
    expect(sharing.deleteSharedFiles).toHaveBeenCalled()
  })

  it("forgets the token when the server is unreachable", async () => {
    fakeApi.onDelete("/auth/tokens/current").networkError()

    const { tokenStore } = await confirmSignOut()

    expect(tokenStore.readCredentials()).toBeNull()
  })

  it("warns before it discards a queued edit", async () => {
    fakeApi.onAny(/reflection$/).networkError()

    renderWithProviders(
      <>
        <QueuedEdit />
        <SignOutSheet isVisible onClose={jest.fn()} />
      </>,
    )

    expect(await screen.findByText(/1 reflection has changes/)).toBeOnTheScreen()
    expect(screen.getByRole("button", { name: "Discard and sign out" })).toBeOnTheScreen()
  })
})

import AsyncStorage from "@react-native-async-storage/async-storage"
import { act, fireEventAsync, screen, waitFor } from "@testing-library/react-native"

import { fakeApi } from "@test/fakeApi"
import { MIXED_SCRIPT_TEXT } from "@test/history/builders"
import { FakeReflectionServer } from "@test/history/FakeReflectionServer"
import { setOnline } from "@test/network"
import { pressButton } from "@test/press"
import { renderScreen } from "@test/render"
import {
  buildFeedbackItem,
  buildReadyFeedback,
  serveFeedback,
  serveSession,
} from "@test/reviewFixtures"

import { ReflectionScreen } from "./ReflectionScreen"

let server: FakeReflectionServer

beforeEach(() => {
  server = new FakeReflectionServer()
  serveSession()
})

async function renderEditor() {
  const view = renderScreen("Review", () => null, {
    otherScreens: { Reflection: ReflectionScreen },
  })
  async function openEditor() {
    await act(async () => view.navigation.navigate("Reflection", { sessionId: "session-1" }))
    await screen.findByLabelText("Your reflection")
  }
  await openEditor()
  return { ...view, openEditor }
}

function getInput() {
  return screen.getByLabelText("Your reflection")
}

function enterText(text: string) {
  return fireEventAsync.changeText(getInput(), text)
}

it("returns to Review after saving", async () => {
  const { getCurrentRoute } = await renderEditor()
  await enterText("I rushed.")

  await pressButton("Save")

  await waitFor(() => expect(getCurrentRoute()?.name).toBe("Review"))
})

it("shows mixed scripts, markup and a leading = unchanged after saving", async () => {
  const { openEditor } = await renderEditor()
  await enterText(MIXED_SCRIPT_TEXT)
  await pressButton("Save")

  await openEditor()

  expect(await screen.findByText("Saved")).toBeOnTheScreen()
  expect(getInput()).toHaveProp("value", MIXED_SCRIPT_TEXT)
})

it("saves exactly 10,000 code points", async () => {
  await renderEditor()
  await enterText("😢".repeat(10_000))
  expect(screen.getByText("10,000 / 10,000")).toBeOnTheScreen()

  await pressButton("Save")

  await waitFor(() => expect(server.getBody()).toBe("😢".repeat(10_000)))
})

it("keeps 10,001 characters in the editor with a message", async () => {
  await renderEditor()

  await enterText("a".repeat(10_001))

  expect(screen.getByText(/10,000 characters. Remove 1 character to save/)).toBeOnTheScreen()
  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled()
  expect(getInput()).toHaveProp("value", "a".repeat(10_001))
})

it("disables Save for blank text", async () => {
  await renderEditor()

  await enterText(" \n")

  expect(screen.getByRole("button", { name: "Save" })).toBeDisabled()
})

it("appends a prompt after the text", async () => {
  await renderEditor()
  await enterText("I rushed.")

  await pressButton("What would I do differently?")

  expect(getInput()).toHaveProp("value", "I rushed.\n\nWhat would I do differently?\n")
})

it("quotes a turn that is bookmarked for supervision", async () => {
  serveFeedback(
    buildReadyFeedback({
      items: [buildFeedbackItem(1), buildFeedbackItem(2, { isBookmarked: true })],
    }),
  )
  await renderEditor()

  await pressButton("Add to reflection")

  expect(getInput()).toHaveProp("value", "Turn 2: “Response 2”\n")
})

describe("a draft", () => {
  it("survives leaving the screen", async () => {
    const { openEditor } = await renderEditor()
    await enterText("Unfinished")

    await pressButton("Back")
    await openEditor()

    expect(getInput()).toHaveDisplayValue("Unfinished")
  })

  it("survives a killed app", async () => {
    const { unmount } = await renderEditor()
    await enterText("Unfinished")

    unmount()
    await renderEditor()

    expect(getInput()).toHaveDisplayValue("Unfinished")
  })

  it("is not replaced by a refetch", async () => {
    const { queryClient } = await renderEditor()
    await enterText("Unfinished")
    server.setBody("From the tablet")

    await act(() => queryClient.refetchQueries())

    await screen.findByRole("button", { name: "Delete reflection" })
    expect(getInput()).toHaveDisplayValue("Unfinished")
  })

  it("reverts to the saved text when it is discarded", async () => {
    server.setBody("Saved text")
    await renderEditor()
    await enterText("Unfinished")

    await pressButton("Discard draft")
    await pressButton("Discard")

    expect(getInput()).toHaveDisplayValue("Saved text")
  })
})

it("shows that text saved offline is waiting", async () => {
  const { openEditor } = await renderEditor()
  setOnline(false)
  await enterText("I rushed.")
  await pressButton("Save")

  await openEditor()

  expect(screen.getByText("Waiting to sync")).toBeOnTheScreen()
})

it("keeps an earlier reflection that could not be loaded", async () => {
  server.setBody("Earlier text")
  fakeApi.onGet("/reflections").reply(500)
  await renderEditor()
  await enterText("New text")

  await pressButton("Save")

  await waitFor(() => expect(server.getBody()).toMatch(/^Earlier text.*New text$/s))
})

it("stays open with the text when the device cannot store it", async () => {
  await renderEditor()
  setOnline(false)
  await enterText("I rushed.")
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(new Error("disk full"))

  await pressButton("Save")

  expect(await screen.findByText(/couldn’t store this on your phone/)).toBeOnTheScreen()
  expect(getInput()).toHaveDisplayValue("I rushed.")
})

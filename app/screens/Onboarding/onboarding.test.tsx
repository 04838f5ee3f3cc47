import { fireEventAsync, render, screen } from "@testing-library/react-native"
import { getStringAsync } from "expo-clipboard"
import { openBrowserAsync } from "expo-web-browser"

import { App } from "@/App"
import { saveCodeRequest } from "@/services/auth/codeRequestStore"
import { buildUser } from "@test/builders"
import { createTestServices } from "@test/createTestServices"
import { API_URL, fakeApi, getRequestBodies } from "@test/fakeApi"
import { FakeTokenStore } from "@test/FakeTokenStore"
import { pressButton, pressControl } from "@test/press"

jest.mock("expo-clipboard", () => ({ getStringAsync: jest.fn() }))
jest.mock("expo-web-browser", () => ({ openBrowserAsync: jest.fn() }))

const email = "sam@example.com"
const credentials = { token: "new-token", userId: "user-1" }
const newUser = buildUser({ displayName: null, defaultApproach: null, isOnboarded: false })

async function launchApp(tokenStore = new FakeTokenStore()) {
  render(<App services={createTestServices({ tokenStore })} />)
  await screen.findByRole("heading")
  return tokenStore
}

async function launchAtCodeStep(sentAgoMs = 0) {
  await saveCodeRequest({ email, sentAtMs: Date.now() - sentAgoMs })
  return launchApp()
}

async function typeText(label, text) {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text)
}

async function submitEmail(address) {
  await launchApp()
  await pressButton("I understand, continue")
  await typeText("E-mail address", address)
  await pressButton("Send code")
}

beforeEach(() => {
  fakeApi.onPost("/auth/codes").reply(204)
  fakeApi.onPost("/auth/tokens").reply(200, credentials)
})

describe("notice", () => {
  it("says that Sitwith is a training tool with simulated clients", async () => {
    await launchApp()

    expect(await screen.findByText("A training tool, not therapy")).toBeOnTheScreen()
    expect(screen.getByText("Every client is simulated")).toBeOnTheScreen()
  })

  it("opens the server's privacy notice", async () => {
    await launchApp()

    await pressControl("link", "Privacy notice")

    expect(openBrowserAsync).toHaveBeenCalledWith(`${API_URL}/notices/privacy`)
  })

  it("offers helplines before sign-in", async () => {
    await launchApp()

    await pressButton(/Find help now/)

    expect(screen.getByText("Call Samaritans on 116 123")).toBeOnTheScreen()
  })
})

describe("e-mail", () => {
  it("sends the address trimmed and in lower case", async () => {
    await submitEmail("  Sam@Example.COM ")

    await screen.findByText("Check your inbox")
    expect(getRequestBodies("post", "/auth/codes")).toEqual([{ email }])
  })

  it.each(["sam", "sam@example", "sam@example,com"])("rejects %s locally", async (address) => {
    await submitEmail(address)

    expect(await screen.findByText(/doesn’t look like an e-mail/)).toBeOnTheScreen()
    expect(fakeApi.history.post).toEqual([])
  })

  it("says when mail cannot be sent, and succeeds on a retry", async () => {
    fakeApi.onPost("/auth/codes").reply(503, { code: "mail_unavailable" })
    await submitEmail(email)
    await screen.findByText(/couldn’t send the e-mail/)

    fakeApi.onPost("/auth/codes").reply(204)
    await pressButton("Send code")

    expect(await screen.findByText("Check your inbox")).toBeOnTheScreen()
  })

  it("keeps the address when the server is unreachable", async () => {
    fakeApi.onPost("/auth/codes").networkError()

    await submitEmail(email)

    await screen.findByText(/can’t reach Sitwith/)
    expect(screen.getByLabelText("E-mail address")).toHaveDisplayValue(email)
  })
})

describe("code", () => {
  it("resumes at the code step after a restart", async () => {
    await submitEmail(email)
    await screen.findByText("Check your inbox")
    await screen.unmountAsync()

    await launchApp()

    expect(await screen.findByText(/We sent a code to sam@example.com/)).toBeOnTheScreen()
  })

  it("starts from the notice once the stored request has expired", async () => {
    await launchAtCodeStep(10 * 60_000)

    expect(await screen.findByText("A training tool, not therapy")).toBeOnTheScreen()
  })

  it("signs in at the sixth digit and stores the token", async () => {
    const tokenStore = await launchAtCodeStep()

    await typeText("Six-digit code", "123456")

    await screen.findByText("Priya, 29")
    expect(tokenStore.readCredentials()).toEqual(credentials)
  })

  it("extracts the code from pasted text", async () => {
    jest.mocked(getStringAsync).mockResolvedValue("Your code: 123 456. It works for 10 minutes.")
    await launchAtCodeStep()

    await pressButton("Paste code")

    await screen.findByText("Priya, 29")
    expect(getRequestBodies("post", "/auth/tokens")).toEqual([{ email, code: "123456" }])
  })

  it.each([
    ["code_incorrect", /isn’t right/],
    ["code_expired", /has expired/],
    ["code_attempts_exceeded", /five tries/],
  ])("explains %s", async (code, expectedMessage) => {
    fakeApi.onPost("/auth/tokens").reply(400, { code })
    await launchAtCodeStep()

    await typeText("Six-digit code", "000000")

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen()
  })

  it("does not resubmit a rejected code when a seventh digit is typed", async () => {
    fakeApi.onPost("/auth/tokens").reply(400, { code: "code_incorrect" })
    await launchAtCodeStep()
    await typeText("Six-digit code", "000000")
    await screen.findByText(/isn’t right/)

    await typeText("Six-digit code", "0000001")

    expect(getRequestBodies("post", "/auth/tokens")).toHaveLength(1)
  })

  it("sends a new code on request", async () => {
    await launchAtCodeStep(30_000)

    await pressButton("Send a new code")

    expect(await screen.findByText(/We’ve sent a new code/)).toBeOnTheScreen()
  })

  it("goes back to the address so that it can be corrected", async () => {
    await launchAtCodeStep()

    await pressButton("Back")

    expect(await screen.findByLabelText("E-mail address")).toHaveDisplayValue(email)
  })
})

describe("profile", () => {
  beforeEach(async () => {
    fakeApi.onGet("/me").reply(200, newUser)
    fakeApi.onPatch("/me").reply(200, buildUser())
    await launchApp(new FakeTokenStore(credentials))
  })

  async function submitProfile(name) {
    await typeText("Your name", name)
    await pressButton(/Your main approach/)
    await pressControl("radio", "CBT")
    await pressButton("Meet the clients")
  }

  it("saves the name, the approach and the acceptance, then opens the library", async () => {
    await submitProfile(" Siân ")

    await screen.findByText("Priya, 29")
    expect(getRequestBodies("patch", "/me")).toEqual([
      { displayName: "Siân", defaultApproach: "cbt", disclaimerAccepted: true },
    ])
  })

  it("requires a name and an approach", async () => {
    await pressButton("Meet the clients")

    expect(await screen.findByText("Enter your name.")).toBeOnTheScreen()
    expect(screen.getByText("Choose the approach you’re training in.")).toBeOnTheScreen()
  })

  it("names the length limit of a name", async () => {
    await submitProfile("a".repeat(61))

    expect(await screen.findByText("A name can have up to 60 characters.")).toBeOnTheScreen()
  })

  it("keeps the name when saving fails", async () => {
    fakeApi.onPatch("/me").timeout()

    await submitProfile("Sam")

    await screen.findByText(/took too long/)
    expect(screen.getByLabelText("Your name")).toHaveDisplayValue("Sam")
  })

  it("signs out on Back", async () => {
    await pressButton("Back")

    expect(await screen.findByText("A training tool, not therapy")).toBeOnTheScreen()
  })
})

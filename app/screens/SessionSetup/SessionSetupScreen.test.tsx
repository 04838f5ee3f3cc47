import { act, screen } from "@testing-library/react-native"
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio"
import { useCameraPermissions } from "expo-camera"
import { AppState } from "react-native"

import { buildEntitlement, buildUser } from "@test/builders"
import { fakeApi, resetFakeApi } from "@test/fakeApi"
import { setOnline } from "@test/network"
import { pressButton, pressControl } from "@test/press"
import { renderScreen } from "@test/render"

import { SessionSetupScreen } from "./SessionSetupScreen"

jest.mock("expo-audio", () => ({
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
}))
jest.mock("expo-camera", () => ({ useCameraPermissions: jest.fn() }))

const checkMicrophone = jest.fn()
const checkCamera = jest.fn()

beforeEach(() => {
  jest.clearAllMocks()
  checkMicrophone.mockResolvedValue({ granted: true })
  checkCamera.mockResolvedValue({ granted: true })
  jest.mocked(getRecordingPermissionsAsync).mockImplementation(checkMicrophone)
  jest.mocked(requestRecordingPermissionsAsync).mockImplementation(checkMicrophone)
  jest.mocked(useCameraPermissions).mockReturnValue([null, checkCamera, checkCamera])
})

async function renderSetup({ entitlement = {}, params = {} } = {}) {
  fakeApi.onGet("/me/entitlement").reply(200, buildEntitlement(entitlement))
  const view = renderScreen("SessionSetup", SessionSetupScreen, {
    params: { clientId: "priya", ...params },
  })
  await screen.findByText(/^Session with/)
  return view
}

const getStartButton = () => screen.getByRole("button", { name: "Start session" })

describe("choices", () => {
  it("defaults to the user's approach, text and the plan's cap", async () => {
    fakeApi.onGet("/me").reply(200, buildUser({ defaultApproach: "gestalt" }))
    const { getCurrentRoute } = await renderSetup()

    await pressButton("Start session")

    expect(getCurrentRoute()).toMatchObject({
      name: "LiveSession",
      params: { clientId: "priya", approach: "gestalt", mode: "text", plannedMinutes: 10 },
    })
  })

  it("starts with the chosen approach, mode, focus skill and length", async () => {
    const { getCurrentRoute } = await renderSetup()

    await pressButton(/^Approach/)
    await pressControl("radio", "CBT")
    await pressControl("radio", "Voice")
    await pressControl("radio", "Silence")
    await pressButton("One minute shorter")
    await pressButton("Start session")

    expect(getCurrentRoute().params).toMatchObject({
      approach: "cbt",
      mode: "voice",
      focusSkill: "silence",
      plannedMinutes: 9,
    })
  })

  it("explains a preset focus skill", async () => {
    await renderSetup({ params: { focusSkill: "silence" } })

    expect(screen.getByText(/Priya will go quiet/)).toBeOnTheScreen()
  })

  it("clears the focus skill when it is pressed again", async () => {
    await renderSetup({ params: { focusSkill: "silence" } })

    await pressControl("radio", "Silence")

    expect(screen.getByRole("radio", { name: "Silence" })).not.toBeChecked()
  })

  it("lowers the length on Max to video's cap", async () => {
    await renderSetup({ entitlement: { plan: "max" } })
    await pressButton("One minute shorter")
    expect(screen.getByText("14 min")).toBeOnTheScreen()

    await pressControl("radio", "Video")

    expect(screen.getByText("10 min")).toBeOnTheScreen()
  })
})

describe("credits and access", () => {
  it("shows the balance, the cost and the minutes that the balance allows", async () => {
    await renderSetup({ params: { mode: "video" } })

    expect(screen.getByLabelText("10 credits left")).toBeOnTheScreen()
    expect(screen.getByLabelText("3 credits a minute")).toBeOnTheScreen()
    expect(screen.getByLabelText("3 minutes available")).toBeOnTheScreen()
  })

  it("warns when the credits end before the planned length", async () => {
    await renderSetup({ entitlement: { balance: 4 } })

    expect(screen.getByText(/Your credits cover 4 minutes/)).toBeOnTheScreen()
  })

  it("disables Start when the balance is below the minute cost", async () => {
    await renderSetup({ entitlement: { balance: 2 }, params: { mode: "video" } })

    expect(getStartButton()).toBeDisabled()
  })

  it.each([
    [0, /reset on 3 February/],
    [2, /still use text or voice/],
  ])("explains why video cannot start with a balance of %i", async (balance, expectedMessage) => {
    await renderSetup({ entitlement: { balance }, params: { mode: "video" } })

    expect(screen.getByRole("alert")).toHaveTextContent(expectedMessage)
  })

  it("enables Start when the balance equals the minute cost", async () => {
    await renderSetup({ entitlement: { balance: 3 }, params: { mode: "video" } })

    expect(getStartButton()).toBeEnabled()
  })

  it("disables Start for a locked client", async () => {
    await renderSetup({ params: { clientId: "daniel" } })

    expect(getStartButton()).toBeDisabled()
  })
})

describe("connection", () => {
  it("acceptance 9: offline start shows the message and no session", async () => {
    const { getCurrentRoute } = await renderSetup()
    setOnline(false)

    await pressButton("Start session")

    expect(screen.getByText("Connect to start a session.")).toBeOnTheScreen()
    expect(getCurrentRoute().name).toBe("SessionSetup")
  })

  it("offers Retry when the balance does not load", async () => {
    fakeApi.onGet("/me/entitlement").timeout()
    renderScreen("SessionSetup", SessionSetupScreen, { params: { clientId: "priya" } })
    await screen.findByText(/took too long/)

    resetFakeApi()
    await pressButton("Retry")

    expect(await screen.findByText("Session with Priya")).toBeOnTheScreen()
  })
})

describe("permissions", () => {
  async function chooseModeWithout(modeLabel, ...deniedChecks) {
    deniedChecks.forEach((check) => check.mockResolvedValue({ granted: false }))
    const view = await renderSetup()
    await pressControl("radio", modeLabel)
    return view
  }

  it("asks for nothing in text mode", async () => {
    await renderSetup()

    await pressButton("Start session")

    expect(checkMicrophone).not.toHaveBeenCalled()
    expect(checkCamera).not.toHaveBeenCalled()
  })

  it("acceptance 10: microphone denied shows a settings prompt and offers text", async () => {
    await chooseModeWithout("Voice", checkMicrophone)
    expect(screen.getByRole("button", { name: "Open settings" })).toBeOnTheScreen()

    await pressButton("Use text instead")

    expect(screen.getByRole("radio", { name: "Text" })).toBeChecked()
  })

  it("opens the device settings", async () => {
    const { services } = await chooseModeWithout("Voice", checkMicrophone)

    await pressButton("Open settings")

    expect(services.openDeviceSettings).toHaveBeenCalled()
  })

  it.each([
    ["Allow the camera", [checkCamera], ["Use voice instead", "Use text instead"]],
    ["Allow the microphone", [checkMicrophone], ["Use text instead"]],
    ["Allow the microphone and camera", [checkMicrophone, checkCamera], ["Use text instead"]],
  ])("offers the modes that still work under “%s”", async (title, deniedChecks, expectedLabels) => {
    await chooseModeWithout("Video", ...deniedChecks)

    const labels = screen.getAllByText(/^Use \w+ instead$/).map((label) => label.props.children)
    expect(screen.getByRole("heading", { name: title })).toBeOnTheScreen()
    expect(labels).toEqual(expectedLabels)
  })

  it("closes the prompt on return from the settings with permission granted", async () => {
    await chooseModeWithout("Voice", checkMicrophone)
    const [, notifyAppState] = jest.mocked(AppState.addEventListener).mock.lastCall

    checkMicrophone.mockResolvedValue({ granted: true })
    await act(async () => notifyAppState("active"))

    expect(screen.queryByText("Allow the microphone")).toBeNull()
  })

  it("does not start a preset mode whose permission is denied", async () => {
    checkMicrophone.mockResolvedValue({ granted: false })
    const { getCurrentRoute } = await renderSetup({ params: { mode: "voice" } })

    await pressButton("Start session")

    expect(screen.getByText("Allow the microphone")).toBeOnTheScreen()
    expect(getCurrentRoute().name).toBe("SessionSetup")
  })
})

import { render, screen } from "@testing-library/react-native"
import { openURL } from "expo-linking"

import { pressControl } from "@test/press"

import { SupportSheet } from "./SupportSheet"

jest.mock("expo-linking", () => ({ openURL: jest.fn() }))

beforeEach(() => void render(<SupportSheet isVisible onClose={jest.fn()} />))

it.each([
  [/Samaritans/, "tel:116123"],
  [/SHOUT/, "sms:85258"],
  [/999/, "tel:999"],
])("links %s to %s", async (name, expectedUrl) => {
  jest.mocked(openURL).mockResolvedValue(true)

  await pressControl("link", name)

  expect(openURL).toHaveBeenLastCalledWith(expectedUrl)
})

it("says when the device cannot place a call", async () => {
  jest.mocked(openURL).mockRejectedValue(new Error("No handler for tel:"))

  await pressControl("link", /Samaritans/)

  expect(await screen.findByRole("alert")).toHaveTextContent(/can’t call or text/)
})

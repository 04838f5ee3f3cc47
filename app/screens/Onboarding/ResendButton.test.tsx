import { act, render, screen } from "@testing-library/react-native"

import { ResendButton } from "./ResendButton"

beforeEach(() => {
  jest.useFakeTimers()
  render(<ResendButton sentAtMs={Date.now()} isLoading={false} onPress={jest.fn()} />)
})

afterEach(() => jest.useRealTimers())

it("counts down while it is disabled", () => {
  act(() => jest.advanceTimersByTime(29_000))

  expect(screen.getByRole("button", { name: "New code in 1 s" })).toBeDisabled()
})

it("is enabled after 30 seconds", () => {
  act(() => jest.advanceTimersByTime(30_000))

  expect(screen.getByRole("button", { name: "Send a new code" })).toBeEnabled()
})

import { render, screen } from "@testing-library/react-native"

import { pressButton } from "@test/press"

import { AppErrorBoundary } from "./AppErrorBoundary"
import { Text } from "./Text"

it("mounts a crashed tree again on Restart", async () => {
  jest.spyOn(console, "error").mockImplementation()
  const Content = jest.fn().mockImplementation(() => {
    throw new Error("render failed")
  })
  render(
    <AppErrorBoundary>
      <Content />
    </AppErrorBoundary>,
  )

  Content.mockImplementation(() => <Text>Recovered</Text>)
  await pressButton("Restart")

  expect(screen.getByText("Recovered")).toBeOnTheScreen()
})

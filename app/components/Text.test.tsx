import { screen } from "@testing-library/react-native"

import { LIMITED_FONT_SCALE } from "@/theme"
import { renderWithProviders } from "@test/render"

import { Screen } from "./Screen"
import { Sheet } from "./Sheet"
import { Text } from "./Text"

const sampleText = <Text>Sample</Text>

it("scales the content of a screen up to 200%", async () => {
  renderWithProviders(<Screen>{sampleText}</Screen>)

  expect(await screen.findByText("Sample")).toHaveProp("maxFontSizeMultiplier", 2)
})

it.each(["header", "footer"])("limits the font scale in a screen's %s", async (propName) => {
  renderWithProviders(<Screen {...{ [propName]: sampleText }}>{null}</Screen>)

  expect(await screen.findByText("Sample")).toHaveProp("maxFontSizeMultiplier", LIMITED_FONT_SCALE)
})

it("scales the content of a sheet up to 200% when a header opens it", async () => {
  const sheet = (
    <Sheet isVisible title="Title" onClose={jest.fn()}>
      {sampleText}
    </Sheet>
  )

  renderWithProviders(<Screen header={sheet}>{null}</Screen>)

  expect(await screen.findByText("Sample")).toHaveProp("maxFontSizeMultiplier", 2)
})

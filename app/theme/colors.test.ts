import { darkColors, lightColors, toneColors } from "./colors"

const textPairs = [
  ...["text", "textSecondary", "accent", "warning", "error"].flatMap((foreground) => [
    { foreground, background: "background" },
    { foreground, background: "surface" },
  ]),
  ...Object.values(toneColors),
  { foreground: "onAccent", background: "accent" },
  { foreground: "onError", background: "error" },
]

/** Relative luminance, as WCAG 2 defines it. */
function getLuminance(hexColor) {
  const [red, green, blue] = hexColor
    .match(/\w\w/g)
    .map((hexChannel) => parseInt(hexChannel, 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4))
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue
}

function getContrastRatio(...hexColors) {
  const luminances = hexColors.map((hexColor) => getLuminance(hexColor) + 0.05)
  return Math.max(...luminances) / Math.min(...luminances)
}

describe.each([
  ["light", lightColors],
  ["dark", darkColors],
])("%s palette", (_, colors) => {
  it.each(textPairs)("$foreground on $background meets WCAG AA", ({ foreground, background }) => {
    expect(getContrastRatio(colors[foreground], colors[background])).toBeGreaterThanOrEqual(4.5)
  })
})

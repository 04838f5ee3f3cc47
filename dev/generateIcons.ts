/** Rasterises the logo into the app icon, Android's adaptive icon and the splash image. */
import { chromium } from "@playwright/test"

import { lightColors } from "@/theme/colors"
import { logoMark } from "@/theme/logo"

import { findChromium } from "./findChromium"

const IMAGE_SIZE = 1024

interface IconSpec {
  fileName: string
  background: string
  cornerRadius?: number
  markScale?: number
}

const icons: IconSpec[] = [
  { fileName: "icon.png", background: lightColors.accent },
  {
    fileName: "splash-icon.png",
    background: lightColors.accent,
    cornerRadius: logoMark.cornerRadius,
  },
  // Android's launcher mask only guarantees a central circle of 61% of the width.
  { fileName: "adaptive-icon.png", background: "none", markScale: 0.62 },
]

function buildSvg({ background, cornerRadius = 0, markScale = 1 }: IconSpec): string {
  const { canvasSize, path, strokeWidth } = logoMark
  return `<svg viewBox="0 0 ${canvasSize} ${canvasSize}" style="position: fixed; inset: 0">
    <rect width="100%" height="100%" rx="${cornerRadius}" fill="${background}" />
    <path d="${path}" fill="none" stroke="${lightColors.onAccent}" stroke-width="${strokeWidth}"
      stroke-linecap="round" stroke-linejoin="round"
      transform="scale(${markScale})" transform-origin="center" />
  </svg>`
}

async function generateIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() })
  const page = await browser.newPage({ viewport: { width: IMAGE_SIZE, height: IMAGE_SIZE } })
  for (const icon of icons) {
    await page.setContent(buildSvg(icon))
    await page.screenshot({ path: `assets/${icon.fileName}`, omitBackground: true })
  }
  await browser.close()
}

void generateIcons()

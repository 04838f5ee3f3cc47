import type { Page } from "@playwright/test"
import { execFileSync } from "node:child_process"
import { mkdtempSync, rmSync } from "node:fs"
import { tmpdir } from "node:os"
import { join } from "node:path"

import { test as base, expect } from "./fixtures"

const SPOKEN_TEXT = "Well, hello there. What would you like to talk about today?"
/** The duration of `SPOKEN_TEXT`, with a margin for a late start of capture. */
const HOLD_DURATION_MS = 7000

/** The end of `SPOKEN_TEXT`, which a late start of capture cannot cut off. */
export const HEARD_WORDS = /like to talk about today/i

/** Chromium with a camera, and a microphone that says `SPOKEN_TEXT` once each time it is opened. */
export const test = base.extend({
  permissions: ["microphone", "camera"],
  launchOptions: async ({ launchOptions }, provideFixture) => {
    const directory = mkdtempSync(join(tmpdir(), "sitwith-microphone-"))
    const wavPath = join(directory, "turn.wav")
    execFileSync("flite", ["-voice", "rms", "-t", SPOKEN_TEXT, "-o", wavPath])
    const args = [
      "--use-fake-device-for-media-stream",
      `--use-file-for-fake-audio-capture=${wavPath}%noloop`,
    ]
    await provideFixture({ ...launchOptions, args })
    rmSync(directory, { recursive: true })
  },
})

export async function holdToTalk(page: Page): Promise<void> {
  await page.getByRole("button", { name: "Hold to talk" }).click({ delay: HOLD_DURATION_MS })
}

/**
 * Resolves with the peak amplitude, from 0 to 1, of the next clip that the page plays unmuted.
 * Call it before the turn that causes the reply.
 */
export function measureNextReplyPeak(page: Page): Promise<number> {
  return page.evaluate(async () => {
    const url = await new Promise<string>((resolve) => {
      // expo-audio's element is not in the document, so its events cannot be observed from there.
      const { play } = HTMLMediaElement.prototype
      HTMLMediaElement.prototype.play = function () {
        this.addEventListener("timeupdate", () => {
          if (this.currentTime > 0 && !this.muted && this.volume > 0) resolve(this.currentSrc)
        })
        return play.call(this)
      }
    })
    const clip = await (await fetch(url, { cache: "no-store" })).arrayBuffer()
    const samples = (await new AudioContext().decodeAudioData(clip)).getChannelData(0)
    return samples.reduce((peak, sample) => Math.max(peak, Math.abs(sample)), 0)
  })
}

export async function expectFeedbackCards(page: Page, cardCount: number): Promise<void> {
  for (let turnNumber = 1; turnNumber <= cardCount; turnNumber++) {
    await expect(page.getByLabel(`Feedback on turn ${turnNumber}`)).toContainText(/[1-5]\/5/)
  }
}

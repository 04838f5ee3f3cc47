import type { Page } from "@playwright/test"

import { endSession, expect, startSession } from "./fixtures"
import { HEARD_WORDS, holdToTalk, test } from "./spokenSession"

/** The client's face, which no control or caption covers. */
const FACE_REGION = { x: 120, y: 220, width: 150, height: 180 }

async function captureFace(page: Page): Promise<string> {
  return (await page.screenshot({ clip: FACE_REGION })).toString("base64")
}

function getReplyPlaybackTime(page: Page): Promise<number> {
  return page.locator("video").evaluateAll((videos: HTMLVideoElement[]) => {
    return videos.find((video) => !video.muted && !video.paused)?.currentTime ?? 0
  })
}

test("a spoken video session shows the camera, plays a moving reply and ends in Review", async ({
  libraryPage: page,
}) => {
  await startSession(page, "Priya", "Video")
  const cameraVideo = page.getByLabel(/Your camera preview/).locator("video")
  await expect
    .poll(() => cameraVideo.evaluate((video: HTMLVideoElement) => video.currentTime))
    .toBeGreaterThan(0)

  await holdToTalk(page)
  await expect.poll(() => getReplyPlaybackTime(page), { intervals: [100] }).toBeGreaterThan(0)
  const firstFrame = await captureFace(page)
  await expect.poll(() => captureFace(page)).not.toBe(firstFrame)

  await endSession(page)
  await expect(page.getByText(HEARD_WORDS)).toBeVisible()
})

import { existsSync } from "node:fs"
import path from "node:path"

const EXECUTABLE_NAMES = ["chromium", "chromium-browser", "google-chrome"]

/** Returns `CHROMIUM_PATH`, or the first Chromium on `PATH`. Undefined selects Playwright's own. */
export function findChromium(): string | undefined {
  const directories: string[] = (process.env.PATH ?? "").split(path.delimiter)
  const candidates = EXECUTABLE_NAMES.flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  )
  return process.env.CHROMIUM_PATH ?? candidates.find((candidate) => existsSync(candidate))
}

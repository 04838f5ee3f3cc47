import { defineConfig, devices } from "@playwright/test"

import { findChromium } from "./dev/findChromium"
import { API_PORT, API_URL, APP_PORT, APP_URL } from "./e2e/addresses"

const apiServer = {
  name: "api",
  command: ".venv/bin/python -m dev.temporary_server",
  cwd: "server",
  env: { API_PORT: String(API_PORT) },
  url: `${API_URL}/health`,
  timeout: 180_000,
  gracefulShutdown: { signal: "SIGINT", timeout: 20_000 },
} as const

const appServer = {
  name: "app",
  command: `npx expo export --platform web --no-minify && npx expo serve --port ${APP_PORT}`,
  cwd: "dev",
  env: { EXPO_OFFLINE: "1" },
  url: APP_URL,
  timeout: 600_000,
}

export default defineConfig({
  testDir: "e2e",
  forbidOnly: true,
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 30_000 },
  reporter: "list",
  webServer: process.env.E2E_APP_URL ? [apiServer] : [apiServer, appServer],
  use: {
    ...devices["Pixel 7"],
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 1,
    baseURL: APP_URL,
    locale: "en-GB",
    timezoneId: "Europe/London",
    launchOptions: { executablePath: findChromium() },
    screenshot: "only-on-failure",
  },
})

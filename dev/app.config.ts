import "tsx/cjs"

import type { ExpoConfig } from "expo/config"

import { createBaseConfig } from "../app.config"

export default function createDevConfig(): ExpoConfig {
  return {
    ...createBaseConfig("../assets"),
    platforms: ["ios", "android", "web"],
    extra: { apiUrl: process.env.API_URL },
  }
}

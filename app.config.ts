import type { ExpoConfig } from "expo/config"
import { AndroidConfig, withGradleProperties } from "expo/config-plugins"

const ACCENT_COLOR = "#8F1A5B"
const MICROPHONE_PERMISSION =
  "Sitwith uses the microphone so that you can speak to a simulated client. Recordings are discarded once they are transcribed."
const CAMERA_PERMISSION =
  "Sitwith shows you your own picture during video practice. It never leaves your phone."

/** The configuration that the production and dev entries share. */
export function createBaseConfig(assetsDirectory: string): ExpoConfig {
  return {
    name: "Sitwith",
    slug: "sitwith",
    scheme: "sitwith",
    version: "1.0.0",
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    primaryColor: ACCENT_COLOR,
    icon: `${assetsDirectory}/icon.png`,
    ios: { bundleIdentifier: "app.sitwith", config: { usesNonExemptEncryption: false } },
    android: {
      package: "app.sitwith",
      allowBackup: false,
      blockedPermissions: [
        "android.permission.READ_EXTERNAL_STORAGE",
        "android.permission.WRITE_EXTERNAL_STORAGE",
        "android.permission.SYSTEM_ALERT_WINDOW",
      ],
      adaptiveIcon: {
        foregroundImage: `${assetsDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetsDirectory}/adaptive-icon.png`,
        backgroundColor: ACCENT_COLOR,
      },
    },
    plugins: [
      "expo-asset",
      "expo-font",
      // The text is English only, so a right-to-left system language must not mirror the layout.
      ["expo-localization", { supportsRTL: false }],
      "expo-video",
      "expo-web-browser",
      ["expo-secure-store", { faceIDPermission: false }],
      [
        "expo-audio",
        { microphonePermission: MICROPHONE_PERMISSION, enableBackgroundPlayback: false },
      ],
      [
        "expo-camera",
        {
          cameraPermission: CAMERA_PERMISSION,
          microphonePermission: MICROPHONE_PERMISSION,
          barcodeScannerEnabled: false,
        },
      ],
      [
        "expo-splash-screen",
        {
          image: `${assetsDirectory}/splash-icon.png`,
          imageWidth: 120,
          backgroundColor: "#F6F5F5",
          dark: { image: `${assetsDirectory}/splash-icon.png`, backgroundColor: "#161014" },
        },
      ],
    ],
  }
}

/** Android limits AsyncStorage to 6 MB by default, which the offline cache would outgrow. */
function withLargerAsyncStorage(config: ExpoConfig): ExpoConfig {
  return withGradleProperties(config, (gradleConfig) => ({
    ...gradleConfig,
    modResults: AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      "AsyncStorage_db_size_in_MB",
      "200",
    ),
  }))
}

export default function createProductionConfig(): ExpoConfig {
  const apiUrl = process.env.API_URL
  // Release builds refuse cleartext traffic.
  if (!apiUrl?.startsWith("https://")) {
    throw new Error(`API_URL must be the server's https address, but API_URL=${apiUrl}`)
  }
  return withLargerAsyncStorage({
    ...createBaseConfig("./assets"),
    platforms: ["ios", "android"],
    extra: { apiUrl },
  })
}

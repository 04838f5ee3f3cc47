export const lightColors = {
  background: "#F6F5F5",
  surface: "#FFFFFF",
  neutralSurface: "#EAE7E8",
  border: "#E0DCDE",
  text: "#21141B",
  textSecondary: "#655C61",
  accent: "#8F1A5B",
  onAccent: "#FFFFFF",
  accentSurface: "#F7E7EF",
  success: "#1F6B4F",
  successSurface: "#E3F1EA",
  warning: "#8A5200",
  warningSurface: "#FCF0D9",
  error: "#B3261E",
  onError: "#FFFFFF",
  errorSurface: "#FBE9E7",
  pressed: "rgba(33, 20, 27, 0.1)",
  scrim: "rgba(22, 16, 20, 0.5)",
  overlay: "rgba(22, 16, 20, 0.76)",
  onOverlay: "#FFFFFF",
}

export type Colors = typeof lightColors
export type ColorName = keyof Colors

export const darkColors: Colors = {
  background: "#161014",
  surface: "#221A1F",
  neutralSurface: "#32292F",
  border: "#3A3036",
  text: "#F4EEF1",
  textSecondary: "#B5A9AF",
  accent: "#F09AC6",
  onAccent: "#2B0A1C",
  accentSurface: "#3B1F2F",
  success: "#82D3AE",
  successSurface: "#17332A",
  warning: "#F0BE6A",
  warningSurface: "#3A2C12",
  error: "#F5A39C",
  onError: "#33100D",
  errorSurface: "#40201E",
  pressed: "rgba(244, 238, 241, 0.14)",
  scrim: "rgba(0, 0, 0, 0.64)",
  overlay: lightColors.overlay,
  onOverlay: lightColors.onOverlay,
}

/** The foreground and background pair of each status tone. */
export const toneColors = {
  neutral: { foreground: "textSecondary", background: "neutralSurface" },
  accent: { foreground: "accent", background: "accentSurface" },
  success: { foreground: "success", background: "successSurface" },
  warning: { foreground: "warning", background: "warningSurface" },
  error: { foreground: "error", background: "errorSurface" },
} as const satisfies Record<string, { foreground: ColorName; background: ColorName }>

export type Tone = keyof typeof toneColors

import Catamaran_400Regular from "../../assets/fonts/Catamaran_400Regular.ttf"
import Catamaran_500Medium from "../../assets/fonts/Catamaran_500Medium.ttf"
import Catamaran_600SemiBold from "../../assets/fonts/Catamaran_600SemiBold.ttf"
import Catamaran_700Bold from "../../assets/fonts/Catamaran_700Bold.ttf"

export const fontAssets = {
  Catamaran_400Regular,
  Catamaran_500Medium,
  Catamaran_600SemiBold,
  Catamaran_700Bold,
}

export const fonts = {
  regular: "Catamaran_400Regular",
  medium: "Catamaran_500Medium",
  semibold: "Catamaran_600SemiBold",
  bold: "Catamaran_700Bold",
} as const satisfies Record<string, keyof typeof fontAssets>

export const typography = {
  title: { fontSize: 30, lineHeight: 38, fontFamily: fonts.bold },
  heading: { fontSize: 22, lineHeight: 28, fontFamily: fonts.semibold },
  subheading: { fontSize: 18, lineHeight: 24, fontFamily: fonts.semibold },
  body: { fontSize: 16, lineHeight: 23, fontFamily: fonts.regular },
  small: { fontSize: 14, lineHeight: 20, fontFamily: fonts.regular },
  caption: { fontSize: 12, lineHeight: 16, fontFamily: fonts.regular },
} as const

export type FontWeight = keyof typeof fonts
export type TextVariant = keyof typeof typography

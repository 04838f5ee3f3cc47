import { Text as NativeText, type TextProps as NativeTextProps } from "react-native"

import {
  fonts,
  type ColorName,
  type FontWeight,
  type TextVariant,
  typography,
  useColors,
  useMaxFontScale,
} from "@/theme"

export interface TextProps extends NativeTextProps {
  variant?: TextVariant
  weight?: FontWeight
  color?: ColorName
  align?: "left" | "center" | "right"
}

export function Text({
  variant = "body",
  weight,
  color = "text",
  align,
  style,
  ...textProps
}: TextProps) {
  const colors = useColors()
  const maxFontScale = useMaxFontScale(variant)
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[
        typography[variant],
        { color: colors[color], textAlign: align },
        weight && { fontFamily: fonts[weight] },
        style,
      ]}
      {...textProps}
    />
  )
}

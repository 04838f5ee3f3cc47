import { Text as NativeText, type TextProps as NativeTextProps } from "react-native"

import {
  type ColorName,
  fonts,
  type FontWeight,
  type TextVariant,
  typography,
  useColors,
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
  const isDisplaySize = variant === "title" || variant === "heading"
  return (
    <NativeText
      maxFontSizeMultiplier={isDisplaySize ? 1.4 : 2}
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

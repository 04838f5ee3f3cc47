import { StyleSheet, View } from "react-native"

import { type TextVariant, typography, useFontScale } from "@/theme"

import { Icon, type IconProps } from "./Icon"

const MAX_ICON_SCALE = 1.5

interface InlineIconProps extends IconProps {
  size: number
  textVariant?: TextVariant
}

/** An icon that grows with the text beside it, and is centred on one line of that text. */
export function InlineIcon({ size, textVariant = "small", ...iconProps }: InlineIconProps) {
  const fontScale = useFontScale(textVariant)
  return (
    <View style={[styles.root, { height: typography[textVariant].lineHeight * fontScale }]}>
      <Icon size={size * Math.min(fontScale, MAX_ICON_SCALE)} {...iconProps} />
    </View>
  )
}

const styles = StyleSheet.create({ root: { justifyContent: "center" } })

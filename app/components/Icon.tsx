import type { LucideIcon } from "lucide-react-native"
import { View } from "react-native"

import { type ColorName, useColors } from "@/theme"

export interface IconProps {
  icon: LucideIcon
  color?: ColorName
  size?: number
  isFilled?: boolean
}

/** A decorative icon. The control or text beside it carries the accessible label. */
export function Icon({ icon: Glyph, color = "text", size = 20, isFilled = false }: IconProps) {
  const colors = useColors()
  return (
    <View aria-hidden>
      <Glyph
        color={colors[color]}
        fill={isFilled ? colors[color] : "none"}
        size={size}
        strokeWidth={1.8}
      />
    </View>
  )
}

import type { LucideIcon } from "lucide-react-native"

import { type ColorName, createThemedStyles, radius, sizes } from "@/theme"

import { Icon } from "./Icon"
import { Touchable, type TouchableProps } from "./Touchable"

const iconColors = {
  plain: "text",
  surface: "text",
  tinted: "accent",
  primary: "onAccent",
  overlay: "onOverlay",
  destructive: "onError",
} as const satisfies Record<string, ColorName>

interface IconButtonProps extends Omit<TouchableProps, "children"> {
  icon: LucideIcon
  label: string
  variant?: keyof typeof iconColors
  size?: number
  iconSize?: number
  iconColor?: ColorName
}

export function IconButton({
  icon,
  label,
  variant = "plain",
  size = sizes.touchTarget,
  iconSize = Math.max(24, size * 0.38),
  iconColor = iconColors[variant],
  style,
  ...touchableProps
}: IconButtonProps) {
  const styles = useStyles()
  return (
    <Touchable
      aria-label={label}
      style={[
        styles.root,
        styles[variant],
        { width: size, height: size },
        touchableProps.disabled && styles.disabled,
        style,
      ]}
      {...touchableProps}
    >
      <Icon icon={icon} color={iconColor} size={iconSize} />
    </Touchable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  root: { alignItems: "center", justifyContent: "center", borderRadius: radius.full },
  plain: {},
  surface: { backgroundColor: colors.surface },
  tinted: { backgroundColor: colors.accentSurface },
  primary: { backgroundColor: colors.accent },
  overlay: { backgroundColor: colors.overlay },
  destructive: { backgroundColor: colors.error },
  disabled: { opacity: 0.4 },
}))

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
}

export function IconButton({
  icon,
  label,
  variant = "plain",
  size = sizes.touchTarget,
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
      <Icon icon={icon} color={iconColors[variant]} size={Math.max(24, size * 0.38)} />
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

import { impactAsync, ImpactFeedbackStyle } from "expo-haptics"
import type { ReactNode } from "react"
import {
  type GestureResponderEvent,
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native"

import { createThemedStyles } from "@/theme"

export interface TouchableProps extends Omit<PressableProps, "children" | "style"> {
  children?: ReactNode
  style?: StyleProp<ViewStyle>
}

/** The base of every control: it is tinted while pressed and gives a light haptic on release. */
export function Touchable({ children, style, onPress, ...pressableProps }: TouchableProps) {
  const styles = useStyles()

  function handlePress(event: GestureResponderEvent) {
    void impactAsync(ImpactFeedbackStyle.Light)
    onPress?.(event)
  }

  return (
    <Pressable role="button" style={[styles.root, style]} onPress={handlePress} {...pressableProps}>
      {({ pressed }) => (
        <>
          {children}
          {pressed && <View style={[StyleSheet.absoluteFill, styles.tint]} />}
        </>
      )}
    </Pressable>
  )
}

const useStyles = createThemedStyles((colors) => ({
  root: { overflow: "hidden" },
  tint: { backgroundColor: colors.pressed, pointerEvents: "none" },
}))

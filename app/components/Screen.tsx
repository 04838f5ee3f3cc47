import { type ReactNode, useState } from "react"
import { type StyleProp, StyleSheet, View, type ViewStyle } from "react-native"
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { LimitedFontScale, createThemedStyles, spacing, type ColorName, useColors } from "@/theme"

interface ScreenProps {
  children: ReactNode
  header?: ReactNode
  /** A bar that stays above the home indicator and the keyboard. */
  footer?: ReactNode
  /** "fixed" fills the space without padding, for a screen that has its own list. */
  layout?: "scroll" | "fixed"
  /** "resize" shrinks the content to fit above the keyboard. "scroll" follows the caret. */
  keyboardBehavior?: "resize" | "scroll"
  /** The tab bar already clears the bottom inset. */
  isTab?: boolean
  /** False lets the content run under the status bar. */
  hasTopInset?: boolean
  background?: ColorName
  contentStyle?: StyleProp<ViewStyle>
}

export function Screen({
  children,
  header,
  footer,
  layout = "scroll",
  keyboardBehavior = "resize",
  isTab = false,
  hasTopInset = true,
  background = "background",
  contentStyle,
}: ScreenProps) {
  const styles = useStyles()
  const colors = useColors()
  const insets = useSafeAreaInsets()
  const [footerHeight, setFooterHeight] = useState(0)
  const followsCaret = keyboardBehavior === "scroll"
  const bottomInset = isTab ? 0 : insets.bottom
  const contentBottomInset = footer ? 0 : bottomInset

  return (
    <KeyboardAvoidingView
      enabled={!followsCaret}
      behavior="padding"
      // The keyboard covers the home indicator, so the bottom inset slides behind it.
      keyboardVerticalOffset={-bottomInset}
      style={[
        styles.fill,
        { backgroundColor: colors[background], paddingTop: hasTopInset ? insets.top : 0 },
      ]}
    >
      <LimitedFontScale>{header}</LimitedFontScale>
      {layout === "scroll" ? (
        <KeyboardAwareScrollView
          enabled={followsCaret}
          bottomOffset={spacing.xl + (footer ? footerHeight - bottomInset : 0)}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.scrollContent,
            { paddingBottom: spacing.md + contentBottomInset },
            contentStyle,
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.fill, { paddingBottom: contentBottomInset }, contentStyle]}>
          {children}
        </View>
      )}
      {!!footer && (
        <KeyboardStickyView
          enabled={followsCaret}
          offset={{ opened: bottomInset }}
          style={[
            styles.footer,
            background !== "surface" && styles.footerBorder,
            { paddingBottom: spacing.sm + bottomInset },
          ]}
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
        >
          <LimitedFontScale>{footer}</LimitedFontScale>
        </KeyboardStickyView>
      )}
    </KeyboardAvoidingView>
  )
}

const useStyles = createThemedStyles((colors) => ({
  fill: { flex: 1 },
  scrollContent: {
    flexGrow: 1,
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.xxs,
  },
  footer: {
    gap: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.sm,
    backgroundColor: colors.surface,
  },
  footerBorder: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.border },
}))

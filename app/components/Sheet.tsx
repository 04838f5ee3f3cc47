import X from "lucide-react-native/icons/x"
import { type Key, type ReactNode, useEffect } from "react"
import { useTranslation } from "react-i18next"
import { Modal, Pressable, ScrollView, StyleSheet, View } from "react-native"
import { Gesture, GestureDetector, GestureHandlerRootView } from "react-native-gesture-handler"
import { KeyboardAvoidingView } from "react-native-keyboard-controller"
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { LIMITED_FONT_SCALE, LimitedFontScale, createThemedStyles, radius, spacing } from "@/theme"

import { IconButton } from "./IconButton"
import { Text } from "./Text"

const ENTRY_OFFSET = 160
const DISMISS_DISTANCE = 80
const SLIDE_TIMING = { duration: 260, easing: Easing.out(Easing.cubic) }

interface SheetPanelProps {
  title: string
  children: ReactNode
  /** The content remounts, scrolled to its top, whenever this changes. */
  contentKey?: Key
  /** Stays in view while the content scrolls. */
  footer?: ReactNode
  onClose: () => void
}

export interface SheetVisibilityProps {
  isVisible: boolean
  onClose: () => void
}

/** A modal bottom sheet. The backdrop, a downward drag and Android's back button all close it. */
export function Sheet({ isVisible, ...panelProps }: SheetPanelProps & SheetVisibilityProps) {
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  return (
    <Modal
      visible={isVisible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={panelProps.onClose}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-insets.bottom}
          style={[styles.container, { paddingTop: insets.top + spacing.lg }]}
        >
          <Pressable
            aria-hidden
            tabIndex={-1}
            style={StyleSheet.absoluteFill}
            onPress={panelProps.onClose}
          />
          <SheetPanel {...panelProps} />
        </KeyboardAvoidingView>
      </GestureHandlerRootView>
    </Modal>
  )
}

function SheetPanel({ title, children, contentKey, footer, onClose }: SheetPanelProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const insets = useSafeAreaInsets()
  const offset = useSharedValue(ENTRY_OFFSET)
  const slideStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offset.get() }] }))

  useEffect(() => offset.set(withTiming(0, SLIDE_TIMING)), [offset])

  const dragGesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(spacing.xs)
    .onUpdate(({ translationY }) => offset.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DISMISS_DISTANCE) onClose()
      offset.set(withTiming(0, SLIDE_TIMING))
    })

  return (
    <Animated.View
      style={[styles.panel, { paddingBottom: insets.bottom }, slideStyle]}
      onAccessibilityEscape={onClose}
    >
      <GestureDetector gesture={dragGesture}>
        <View collapsable={false}>
          <View style={styles.handle} />
          <View style={styles.header}>
            <Text
              role="heading"
              variant="heading"
              maxFontSizeMultiplier={LIMITED_FONT_SCALE}
              style={styles.title}
            >
              {title}
            </Text>
            <IconButton icon={X} label={t("common.close")} onPress={onClose} />
          </View>
        </View>
      </GestureDetector>
      <ScrollView
        key={contentKey}
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        {/* A sheet that a header or footer opens would otherwise inherit its limit. */}
        <LimitedFontScale isEnabled={false}>{children}</LimitedFontScale>
      </ScrollView>
      {!!footer && (
        <View style={styles.footer}>
          <LimitedFontScale>{footer}</LimitedFontScale>
        </View>
      )}
    </Animated.View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  container: { flex: 1, justifyContent: "flex-end" },
  panel: {
    flexShrink: 1,
    borderTopLeftRadius: radius.lg,
    borderTopRightRadius: radius.lg,
    backgroundColor: colors.surface,
  },
  handle: {
    width: 36,
    height: 4,
    alignSelf: "center",
    marginTop: spacing.xs,
    borderRadius: radius.full,
    backgroundColor: colors.border,
  },
  header: {
    flexDirection: "row",
    alignItems: "center",
    paddingLeft: spacing.md,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xxs,
  },
  title: { flex: 1 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  footer: { gap: spacing.xs, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
}))

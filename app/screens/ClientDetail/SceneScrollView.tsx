import { useIsFocused, useNavigation } from "@react-navigation/native"
import { Image } from "expo-image"
import { StatusBar } from "expo-status-bar"
import ChevronLeft from "lucide-react-native/icons/chevron-left"
import { type PropsWithChildren, useState } from "react"
import { useTranslation } from "react-i18next"
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native"
import Animated, { useAnimatedStyle, withTiming } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { IconButton } from "@/components/IconButton"
import { Text } from "@/components/Text"
import type { Client } from "@/services/api/types"
import { useResolveUrl } from "@/services/ServicesProvider"
import { LIMITED_FONT_SCALE, createThemedStyles, sizes, spacing } from "@/theme"

const SCENE_ASPECT_RATIO = 1.2
const BAR_HEIGHT = sizes.touchTarget + 2 * spacing.xs

/** Scrolls `children` below the client's room. A title bar fades in as the room scrolls away. */
export function SceneScrollView({ client, children }: PropsWithChildren<{ client: Client }>) {
  const { t } = useTranslation()
  const styles = useStyles()
  const navigation = useNavigation()
  const resolveUrl = useResolveUrl()
  const isFocused = useIsFocused()
  const topInset = useSafeAreaInsets().top
  const sceneHeight = useWindowDimensions().width / SCENE_ASPECT_RATIO
  const [isBarVisible, setIsBarVisible] = useState(false)
  const [hasSceneFailed, setHasSceneFailed] = useState(false)
  const fadeStyle = useAnimatedStyle(() => ({ opacity: withTiming(isBarVisible ? 1 : 0) }))

  return (
    <>
      {isFocused && !isBarVisible && <StatusBar style="dark" />}
      <View style={[styles.header, { height: topInset + BAR_HEIGHT, paddingTop: topInset }]}>
        <Animated.View
          aria-hidden
          style={[StyleSheet.absoluteFill, styles.bar, { paddingTop: topInset }, fadeStyle]}
        >
          <Text variant="heading" numberOfLines={1} maxFontSizeMultiplier={LIMITED_FONT_SCALE}>
            {client.name}
          </Text>
        </Animated.View>
        <IconButton
          variant="surface"
          icon={ChevronLeft}
          label={t("common.back")}
          onPress={() => navigation.goBack()}
        />
      </View>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsBarVisible(nativeEvent.contentOffset.y > sceneHeight - topInset - BAR_HEIGHT)
        }
      >
        <Image
          aria-hidden
          // Offline, the portrait is already on disk from the library.
          source={{ uri: resolveUrl(hasSceneFailed ? client.portraitUrl : client.sceneUrl) }}
          cachePolicy="memory-disk"
          contentPosition="top"
          transition={200}
          style={[styles.scene, { height: sceneHeight }]}
          onError={() => setHasSceneFailed(true)}
        />
        {children}
      </ScrollView>
    </>
  )
}

const useStyles = createThemedStyles((colors) => ({
  header: {
    position: "absolute",
    zIndex: 1,
    width: "100%",
    justifyContent: "center",
    paddingLeft: spacing.sm,
    pointerEvents: "box-none",
  },
  bar: {
    justifyContent: "center",
    paddingLeft: sizes.touchTarget + spacing.md,
    backgroundColor: colors.surface,
    pointerEvents: "none",
  },
  scene: { backgroundColor: colors.neutralSurface },
}))

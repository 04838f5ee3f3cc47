import { Image } from "expo-image"
import { VideoView } from "expo-video"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"
import Animated, { ReduceMotion, useAnimatedStyle, withTiming } from "react-native-reanimated"

import { useResolveUrl } from "@/services/ServicesProvider"
import { CROSSFADE_MS, type StackedLayer } from "@/services/video/VideoLayerStack"

import { useLiveSession } from "../LiveSessionContext"

/** The fade hides a cut, so it runs under reduced motion as well. */
const CROSSFADE = { duration: CROSSFADE_MS, reduceMotion: ReduceMotion.Never }

/** The video layers over the client's still portrait, which shows whenever no footage does. */
export function VideoFeed({ layers }: { layers: readonly StackedLayer[] }) {
  const { t } = useTranslation()
  const { client } = useLiveSession()
  const resolveUrl = useResolveUrl()
  return (
    <View
      accessible
      role="img"
      aria-label={t("liveSession.video.feed", { name: client.name })}
      style={StyleSheet.absoluteFill}
    >
      <Image
        source={{ uri: resolveUrl(client.sceneUrl) }}
        cachePolicy="memory-disk"
        style={styles.fill}
      />
      {layers.map((stackedLayer) => (
        <FeedLayer key={stackedLayer.layer.id} {...stackedLayer} />
      ))}
    </View>
  )
}

function FeedLayer({ layer, isShown }: StackedLayer) {
  const fadeStyle = useAnimatedStyle(() => ({ opacity: withTiming(isShown ? 1 : 0, CROSSFADE) }))
  return (
    <Animated.View style={[StyleSheet.absoluteFill, fadeStyle]}>
      <VideoView
        player={layer.player}
        contentFit="cover"
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
        playsInline
        // Android's default SurfaceView can neither overlap another nor fade.
        surfaceType="textureView"
        style={styles.fill}
      />
    </Animated.View>
  )
}

const styles = StyleSheet.create({
  fill: { width: "100%", height: "100%" },
})

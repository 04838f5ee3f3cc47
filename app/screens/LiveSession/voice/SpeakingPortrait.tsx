import { useState } from "react"
import { View } from "react-native"
import Animated, {
  interpolate,
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
  withTiming,
} from "react-native-reanimated"

import { Portrait } from "@/components/Portrait"
import { createThemedStyles, radius } from "@/theme"

import { useLiveSession } from "../LiveSessionContext"

const MAX_PORTRAIT_SIZE = 190
const MIN_PORTRAIT_SIZE = 36
const RINGS = [
  { minScale: 1.22, maxScale: 1.36, opacity: 0.07 },
  { minScale: 1.1, maxScale: 1.19, opacity: 0.14 },
] as const

interface SpeakingPortraitProps {
  level: SharedValue<number>
  isSpeaking: boolean
}

/** The portrait, inside rings that follow the client's voice. It takes the height that is spare. */
export function SpeakingPortrait(props: SpeakingPortraitProps) {
  const styles = useStyles()
  const { client } = useLiveSession()
  const [availableHeight, setAvailableHeight] = useState(0)
  const size = Math.min(MAX_PORTRAIT_SIZE, Math.floor(availableHeight / RINGS[0].maxScale))

  return (
    <View
      style={styles.root}
      onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}
    >
      {size >= MIN_PORTRAIT_SIZE && (
        <View style={styles.portrait}>
          {RINGS.map((ring) => (
            <Ring key={ring.minScale} {...ring} {...props} />
          ))}
          <Portrait url={client.portraitUrl} size={size} shape="circle" />
        </View>
      )}
    </View>
  )
}

function Ring(props: SpeakingPortraitProps & (typeof RINGS)[number]) {
  const { level, isSpeaking, minScale, maxScale, opacity } = props
  const styles = useStyles()
  const isMotionReduced = useReducedMotion()
  const isMoving = isSpeaking && !isMotionReduced
  const smoothedLevel = useDerivedValue(() =>
    withTiming(isMoving ? level.get() : 0, { duration: 140 }),
  )
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(smoothedLevel.get(), [0, 1], [minScale, maxScale], "clamp") }],
  }))
  return <Animated.View style={[styles.ring, { opacity }, scaleStyle]} />
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1, alignItems: "center", justifyContent: "center" },
  portrait: { position: "absolute" },
  ring: {
    position: "absolute",
    inset: 0,
    borderRadius: radius.full,
    backgroundColor: colors.accent,
  },
}))

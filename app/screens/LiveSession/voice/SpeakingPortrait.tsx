import { useState } from "react"
import { View } from "react-native"
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
  withTiming,
} from "react-native-reanimated"

import { Portrait } from "@/components/Portrait"
import { createThemedStyles, radius } from "@/theme"

import { useLiveSession } from "../LiveSessionContext"

const MAX_PORTRAIT_SIZE = 190
const MIN_PORTRAIT_SIZE = 36
const RINGS = [
  { restingScale: 1.22, loudScale: 1.36, opacity: 0.07 },
  { restingScale: 1.1, loudScale: 1.19, opacity: 0.14 },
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
  const size = Math.min(MAX_PORTRAIT_SIZE, Math.floor(availableHeight / RINGS[0].loudScale))

  return (
    <View
      style={styles.root}
      onLayout={(event) => setAvailableHeight(event.nativeEvent.layout.height)}
    >
      {size >= MIN_PORTRAIT_SIZE && (
        <View style={styles.portrait}>
          {RINGS.map((ring) => (
            <Ring key={ring.restingScale} {...ring} {...props} />
          ))}
          <Portrait url={client.portraitUrl} size={size} shape="circle" />
        </View>
      )}
    </View>
  )
}

function Ring(props: SpeakingPortraitProps & (typeof RINGS)[number]) {
  const { level, isSpeaking, restingScale, loudScale, opacity } = props
  const styles = useStyles()
  const isMotionReduced = useReducedMotion()
  const isMoving = isSpeaking && !isMotionReduced
  const scaleStyle = useAnimatedStyle(() => {
    const scale = restingScale + (loudScale - restingScale) * (isMoving ? level.get() : 0)
    return { transform: [{ scale: withTiming(scale, { duration: 140 }) }] }
  })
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

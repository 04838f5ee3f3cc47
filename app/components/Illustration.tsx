import { View } from "react-native"
import Svg, { Circle, G, Path } from "react-native-svg"

import { useColors } from "@/theme"

/** Path data on a 160 × 120 canvas: `shapes` are filled and outlined, `lines` only stroked. */
const drawings = {
  chairs: {
    shapes:
      "M24 47a6 6 0 0 1 12-1l3 22h21a7 7 0 0 1 7 7v8H35a7 7 0 0 1-7-6z" +
      "M136 47a6 6 0 0 0-12-1l-3 22h-21a7 7 0 0 0-7 7v8h32a7 7 0 0 0 7-6z" +
      "M68 38a12 12 0 0 1 24 0z",
    lines: "M36 83l-3 14M61 83l3 14M124 83l3 14M99 83l-3 14M80 8v18M77 43a4 4 0 0 0 6 0",
  },
  notebook: {
    shapes:
      "M54 24h40a6 6 0 0 1 6 6v60a6 6 0 0 1-6 6H54a6 6 0 0 1-6-6V30a6 6 0 0 1 6-6z" +
      "M112 40a5 5 0 0 1 10 0v42l-5 11-5-11z",
    lines: "M43 40h10M43 60h10M43 80h10M64 44h24M64 56h24M64 68h14M112 48h10",
  },
  chart: {
    shapes: "M40 28h80a8 8 0 0 1 8 8v50a8 8 0 0 1-8 8H40a8 8 0 0 1-8-8V36a8 8 0 0 1 8-8z",
    lines: "M46 78l20-18 16 10 30-26M101 43h12v12",
  },
  search: {
    shapes: "M46 54a27 27 0 1 0 54 0a27 27 0 1 0-54 0z",
    lines: "M93 74l22 22M66 47a7 7 0 1 0 14 0a7 7 0 1 0-14 0M60 68c4-10 22-10 26 0",
  },
  offline: {
    shapes: "M54 86a19 19 0 0 1-2-38a27 27 0 0 1 52-2a20 20 0 0 1 4 40z",
    lines: "M71 55l18 18M89 55L71 73",
  },
  error: {
    shapes:
      "M48 28h64a10 10 0 0 1 10 10v36a10 10 0 0 1-10 10H72L54 99V84h-6a10 10 0 0 1-10-10V38" +
      "a10 10 0 0 1 10-10z",
    lines: "M80 42v17M80 69v1",
  },
}

export type IllustrationName = keyof typeof drawings

export function Illustration({ name }: { name: IllustrationName }) {
  const colors = useColors()
  const { shapes, lines } = drawings[name]
  return (
    <View aria-hidden>
      <Svg width={160} height={120} viewBox="0 0 160 120">
        <G fill={colors.accentSurface}>
          <Circle cx={80} cy={60} r={56} />
          <Circle cx={146} cy={22} r={7} />
          <Circle cx={13} cy={94} r={5} />
        </G>
        <G stroke={colors.accent} strokeWidth={3} strokeLinecap="round" strokeLinejoin="round">
          <Path d={shapes} fill={colors.surface} />
          <Path d={lines} fill="none" />
        </G>
      </Svg>
    </View>
  )
}

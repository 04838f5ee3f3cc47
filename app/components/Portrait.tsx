import { Image } from "expo-image"
import UserRound from "lucide-react-native/icons/user-round"
import { StyleSheet, View } from "react-native"

import { useResolveUrl } from "@/services/ServicesProvider"
import { createThemedStyles, radius } from "@/theme"

import { Icon } from "./Icon"

interface PortraitProps {
  url: string
  size: number
  shape?: "rounded" | "circle"
}

/** A client's picture, cached on disk. A silhouette shows until it has loaded. */
export function Portrait({ url, size, shape = "rounded" }: PortraitProps) {
  const styles = useStyles()
  const resolveUrl = useResolveUrl()
  const borderRadius = shape === "circle" ? radius.full : Math.max(radius.md, size * 0.16)
  return (
    <View aria-hidden style={[styles.root, { width: size, height: size, borderRadius }]}>
      <Icon icon={UserRound} color="textSecondary" size={size * 0.4} />
      <Image
        source={{ uri: resolveUrl(url) }}
        cachePolicy="memory-disk"
        transition={150}
        style={StyleSheet.absoluteFill}
      />
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  root: {
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    backgroundColor: colors.neutralSurface,
  },
}))

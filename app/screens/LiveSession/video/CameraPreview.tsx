import { CameraView } from "expo-camera"
import VideoOff from "lucide-react-native/icons/video-off"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"

import { Icon } from "@/components/Icon"
import { Text } from "@/components/Text"
import { createThemedStyles, radius } from "@/theme"

const WINDOW_HEIGHT_RATIO = 0.145

/** The user's own picture, which is neither recorded nor sent. */
export function CameraPreview() {
  const { t } = useTranslation()
  const styles = useStyles()
  const height = useWindowDimensions().height * WINDOW_HEIGHT_RATIO
  const [hasFailed, setHasFailed] = useState(false)
  const label = t(
    hasFailed ? "liveSession.video.cameraUnavailable" : "liveSession.video.cameraPreview",
  )

  return (
    <View accessible role="img" aria-label={label} style={[styles.root, { height }]}>
      {hasFailed ? (
        <>
          <Icon icon={VideoOff} color="onOverlay" />
          <Text variant="caption" color="onOverlay" align="center" maxFontSizeMultiplier={1}>
            {label}
          </Text>
        </>
      ) : (
        // Without `mute`, the camera's capture session may also take the microphone.
        <CameraView
          facing="front"
          mirror
          mute
          style={styles.camera}
          onMountError={() => setHasFailed(true)}
        />
      )}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  root: {
    aspectRatio: 3 / 4,
    alignSelf: "flex-end",
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderWidth: 2,
    borderColor: colors.onOverlay,
    borderRadius: radius.md,
    backgroundColor: colors.overlay,
  },
  camera: { width: "100%", height: "100%" },
}))

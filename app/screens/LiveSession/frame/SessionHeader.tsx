import { useTranslation } from "react-i18next"
import { useWindowDimensions, View } from "react-native"

import { Portrait } from "@/components/Portrait"
import { Text } from "@/components/Text"
import { Touchable } from "@/components/Touchable"
import { isSessionOver } from "@/services/sessionSocket/sessionState"
import { createThemedStyles, radius, sizes, spacing } from "@/theme"

import { useLiveSession } from "../LiveSessionContext"
import { ElapsedTime } from "./ElapsedTime"
import { SessionProgress } from "./SessionProgress"

/** Below this width, in points of unscaled text, the End button has its short label. */
const MIN_WIDTH_FOR_FULL_LABEL = 385
const MIN_WIDTH_FOR_PORTRAIT = 345

/** The header of text and voice mode. */
export function SessionHeader({ hasTimer = true }: { hasTimer?: boolean }) {
  const { t } = useTranslation()
  const styles = useStyles()
  const { width, fontScale } = useWindowDimensions()
  const { client, state, requestEnd } = useLiveSession()

  return (
    <View>
      <View style={styles.row}>
        {width / fontScale >= MIN_WIDTH_FOR_PORTRAIT && (
          <Portrait url={client.portraitUrl} size={40} shape="circle" />
        )}
        <View style={styles.identity}>
          <Text role="heading" variant="subheading" numberOfLines={1}>
            {client.name}
          </Text>
          <Text variant="small" color="textSecondary">
            {t("common.simulatedClient")}
          </Text>
        </View>
        <View style={styles.usage}>
          {hasTimer && <ElapsedTime weight="bold" />}
          <Text variant="small" color="textSecondary" align="right">
            {t("liveSession.creditsUsed", { count: state.creditsCharged })}
          </Text>
        </View>
        {!isSessionOver(state) && (
          <Touchable
            aria-label={t("liveSession.endSession")}
            style={styles.endButton}
            onPress={requestEnd}
          >
            <Text weight="medium" color="error">
              {t(
                width / fontScale >= MIN_WIDTH_FOR_FULL_LABEL
                  ? "liveSession.endSession"
                  : "liveSession.end",
              )}
            </Text>
          </Touchable>
        )}
      </View>
      <SessionProgress />
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingHorizontal: spacing.md,
    paddingVertical: 10,
  },
  identity: { flex: 1 },
  usage: { flexShrink: 1, alignItems: "flex-end" },
  endButton: {
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    paddingHorizontal: 14,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
}))

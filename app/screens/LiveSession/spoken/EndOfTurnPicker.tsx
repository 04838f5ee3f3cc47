import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Text } from "@/components/Text"
import { Touchable } from "@/components/Touchable"
import { type ColorName, createThemedStyles, radius, sizes, spacing } from "@/theme"

import { END_OF_TURN_OPTIONS } from "./useEndOfTurnPreference"
import type { SpokenConversationProps } from "./useSpokenConversation"

interface EndOfTurnPickerProps extends SpokenConversationProps {
  textColor: ColorName
}

/** The choice of how long a pause ends an open-mic turn. */
export function EndOfTurnPicker({ conversation, textColor }: EndOfTurnPickerProps) {
  const { t } = useTranslation(undefined, { keyPrefix: "liveSession.spoken.endOfTurn" })
  const styles = useStyles()
  return (
    <View role="radiogroup" aria-label={t("title")} style={styles.root}>
      <Text variant="small" color={textColor} style={styles.title}>
        {t("title")}
      </Text>
      {END_OF_TURN_OPTIONS.map((option) => {
        const isSelected = option === conversation.endOfTurnMs
        const count = option / 1000
        return (
          <Touchable
            key={option}
            role="radio"
            aria-label={t("seconds", { count })}
            aria-checked={isSelected}
            style={styles.option}
            onPress={() => conversation.saveEndOfTurnMs(option)}
          >
            <View style={[styles.pill, isSelected && styles.selectedPill]}>
              <Text variant="small" weight="semibold" color={isSelected ? "accent" : textColor}>
                {t("shortSeconds", { count })}
              </Text>
            </View>
          </Touchable>
        )
      })}
    </View>
  )
}

const useStyles = createThemedStyles((colors) => ({
  root: { flexDirection: "row", alignItems: "center" },
  title: { flex: 1 },
  option: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    justifyContent: "center",
    borderRadius: radius.md,
  },
  pill: { alignItems: "center", paddingVertical: spacing.xxs, borderRadius: radius.sm },
  selectedPill: { backgroundColor: colors.accentSurface },
}))

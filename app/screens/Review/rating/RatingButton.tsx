import { useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet } from "react-native"

import { Touchable, type TouchableProps } from "@/components/Touchable"
import { radius, sizes } from "@/theme"

import { RatingAnchorsSheet } from "./RatingAnchorsSheet"

/** Wraps the display of a rating, and opens the rating anchors when it is pressed. */
export function RatingButton({
  rating,
  style,
  ...touchableProps
}: TouchableProps & { rating: number }) {
  const { t } = useTranslation()
  const [isSheetVisible, setIsSheetVisible] = useState(false)
  return (
    <>
      <Touchable
        accessibilityHint={t("review.rating.hint")}
        style={[styles.root, style]}
        onPress={() => setIsSheetVisible(true)}
        {...touchableProps}
      />
      {isSheetVisible && (
        <RatingAnchorsSheet rating={rating} onClose={() => setIsSheetVisible(false)} />
      )}
    </>
  )
}

const styles = StyleSheet.create({
  root: { minHeight: sizes.touchTarget, minWidth: sizes.touchTarget, borderRadius: radius.sm },
})

import { useNavigation } from "@react-navigation/native"
import Trash from "lucide-react-native/icons/trash"
import { memo, useRef, useState } from "react"
import { useTranslation } from "react-i18next"
import Swipeable, { type SwipeableMethods } from "react-native-gesture-handler/ReanimatedSwipeable"

import { Icon } from "@/components/Icon"
import { Text } from "@/components/Text"
import { Touchable } from "@/components/Touchable"
import type { HistoryItem } from "@/queries/history"
import { createThemedStyles, radius, spacing } from "@/theme"

import { SessionCard } from "./SessionCard"

interface SwipeableSessionRowProps {
  item: HistoryItem
  onDelete: (item: HistoryItem) => void
}

export const SwipeableSessionRow = memo(function SwipeableSessionRow({
  item,
  onDelete,
}: SwipeableSessionRowProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const navigation = useNavigation()
  const swipeableRef = useRef<SwipeableMethods>(null)
  const [isSwiped, setIsSwiped] = useState(false)

  function openScreen(routeName: "Review" | "Reflection") {
    if (!isSwiped) navigation.navigate(routeName, { sessionId: item.id })
  }

  function handleDelete() {
    swipeableRef.current?.close()
    onDelete(item)
  }

  return (
    <Swipeable
      ref={swipeableRef}
      overshootFriction={8}
      containerStyle={[styles.container, isSwiped && styles.swipedContainer]}
      renderRightActions={() => (
        <Touchable aria-hidden={!isSwiped} style={styles.deleteAction} onPress={handleDelete}>
          <Icon icon={Trash} color="onError" size={22} />
          <Text variant="small" weight="semibold" color="onError">
            {t("common.delete")}
          </Text>
        </Touchable>
      )}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      <SessionCard
        item={item}
        onOpenReview={() => openScreen("Review")}
        onOpenReflection={() => openScreen("Reflection")}
        onDelete={handleDelete}
      />
    </Swipeable>
  )
})

const useStyles = createThemedStyles((colors) => ({
  container: { borderRadius: radius.md },
  swipedContainer: { backgroundColor: colors.error },
  deleteAction: {
    minWidth: 84,
    alignItems: "center",
    justifyContent: "center",
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
  },
}))

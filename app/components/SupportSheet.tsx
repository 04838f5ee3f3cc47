import { openURL } from "expo-linking"
import MessageSquare from "lucide-react-native/icons/message-square"
import Phone from "lucide-react-native/icons/phone"
import Siren from "lucide-react-native/icons/siren"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { createThemedStyles, spacing } from "@/theme"

import { Banner } from "./Banner"
import { Card } from "./Card"
import { IconRow } from "./IconRow"
import { Sheet } from "./Sheet"
import { Text } from "./Text"

const helplines = [
  { id: "samaritans", icon: Phone, url: "tel:116123" },
  { id: "shout", icon: MessageSquare, url: "sms:85258" },
  { id: "emergency", icon: Siren, url: "tel:999" },
] as const

interface SupportSheetProps {
  isVisible: boolean
  /** Replaces the default introduction. */
  message?: string
  onClose: () => void
}

export function SupportSheet({ isVisible, message, onClose }: SupportSheetProps) {
  const { t } = useTranslation()
  const styles = useStyles()
  const [hasLinkFailed, setHasLinkFailed] = useState(false)

  return (
    <Sheet isVisible={isVisible} title={t("support.title")} onClose={onClose}>
      <Text color="textSecondary">{message ?? t("support.introduction")}</Text>
      {hasLinkFailed && <Banner tone="warning" message={t("support.linkFailed")} />}
      {helplines.map(({ id, icon, url }) => (
        <Card
          key={id}
          role="link"
          style={styles.helpline}
          onPress={() => void openURL(url).catch(() => setHasLinkFailed(true))}
        >
          <IconRow
            icon={icon}
            title={t(`support.${id}.title`)}
            description={t(`support.${id}.description`)}
          />
        </Card>
      ))}
      <Text variant="small" color="textSecondary">
        {t("support.outsideUk")}
      </Text>
    </Sheet>
  )
}

const useStyles = createThemedStyles((colors) => ({
  helpline: { padding: spacing.sm, backgroundColor: colors.background },
}))

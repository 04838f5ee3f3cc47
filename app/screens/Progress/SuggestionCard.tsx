import { useNavigation } from "@react-navigation/native"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Card } from "@/components/Card"
import { Icon } from "@/components/Icon"
import { Portrait } from "@/components/Portrait"
import { Text } from "@/components/Text"
import { useClient } from "@/queries/clients"
import type { Schemas } from "@/services/api/types"
import { spacing, useIsTextLarge } from "@/theme"

export function SuggestionCard({ suggestion }: { suggestion: Schemas["PracticeSuggestion"] }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const isTextLarge = useIsTextLarge()
  const { clientId, focusSkill, reason } = suggestion
  const { data: client } = useClient(clientId)

  if (!client) return null
  return (
    <Card
      accessibilityHint={t("progress.suggestionHint")}
      style={styles.root}
      onPress={() => navigation.navigate("SessionSetup", { clientId, focusSkill })}
    >
      {!isTextLarge && <Portrait url={client.portraitUrl} size={52} />}
      <View style={styles.labels}>
        <Text variant="small" weight="semibold" color="accent">
          {t("progress.suggestionTitle")}
        </Text>
        <Text variant="subheading">
          {t("progress.suggestion", { skill: t(`focusSkill.${focusSkill}`), name: client.name })}
        </Text>
        <Text variant="small" color="textSecondary">
          {t(`progress.suggestionReason.${reason}`)}
        </Text>
      </View>
      <Icon icon={ChevronRight} color="accent" />
    </Card>
  )
}

const styles = StyleSheet.create({
  root: { flexDirection: "row", alignItems: "center", gap: spacing.sm, paddingRight: spacing.sm },
  labels: { flex: 1 },
})

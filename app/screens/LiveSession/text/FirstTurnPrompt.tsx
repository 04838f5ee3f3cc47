import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Portrait } from "@/components/Portrait"
import { Text } from "@/components/Text"
import { spacing } from "@/theme"

import { useLiveSession } from "../LiveSessionContext"

export function FirstTurnPrompt() {
  const { t } = useTranslation()
  const { client, state } = useLiveSession()
  return (
    <View style={styles.root}>
      <Portrait url={client.portraitUrl} size={104} shape="circle" />
      <Text variant="subheading" align="center" style={styles.title}>
        {state.status === "connecting"
          ? t("liveSession.spoken.phase.connecting")
          : t("liveSession.text.firstTurnTitle", { name: client.name })}
      </Text>
      <Text variant="small" color="textSecondary" align="center">
        {t("liveSession.firstTurnPrompt")}
      </Text>
    </View>
  )
}

const styles = StyleSheet.create({
  root: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
  title: { marginTop: spacing.sm },
})

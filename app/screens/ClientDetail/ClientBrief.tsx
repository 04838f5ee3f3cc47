import Drama from "lucide-react-native/icons/drama"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Badge } from "@/components/Badge"
import { Banner } from "@/components/Banner"
import { Card } from "@/components/Card"
import { DifficultyBadge } from "@/components/DifficultyBadge"
import { Divider } from "@/components/Divider"
import { Hint } from "@/components/Hint"
import { Text } from "@/components/Text"
import type { Client } from "@/services/api/types"
import { spacing } from "@/theme"

export function ClientBrief({ client }: { client: Client }) {
  const { t } = useTranslation()
  const { name, age, sessionNumber, contentNote, earlierSessionNotes } = client
  const sessionLabel =
    t("clientDetail.sessionOrdinals", { returnObjects: true })[sessionNumber - 1] ??
    t("clientDetail.sessionNumber", { number: sessionNumber })

  return (
    <View style={styles.root}>
      <View style={styles.heading}>
        <Text role="heading" variant="title">
          {t("common.nameAndAge", { name, age })}
        </Text>
        <View style={styles.badges}>
          <Badge label={client.topic} tone="accent" />
          <DifficultyBadge client={client} />
          <Badge label={sessionLabel} />
          <Badge label={t("clientDetail.simulated")} />
        </View>
      </View>
      {!!contentNote && (
        <Banner tone="warning" message={t("clientDetail.contentNote", { note: contentNote })} />
      )}
      <Card style={styles.card}>
        <BriefSection title={t("clientDetail.presentingIssue")} body={client.presentingIssue} />
        <Divider />
        <BriefSection title={t("clientDetail.background")} body={client.background} />
      </Card>
      {!!earlierSessionNotes && (
        <Card>
          <BriefSection title={t("clientDetail.earlierSessions")} body={earlierSessionNotes} />
        </Card>
      )}
      <Card>
        <BriefSection title={t("clientDetail.suitedSkills")} body={client.suitedSkills} />
      </Card>
      <Hint icon={Drama} message={t("clientDetail.framing", { name })} />
    </View>
  )
}

function BriefSection({ title, body }: { title: string; body: string }) {
  return (
    <View>
      <Text role="heading" weight="semibold">
        {title}
      </Text>
      <Text color="textSecondary">{body}</Text>
    </View>
  )
}

const styles = StyleSheet.create({
  root: { gap: spacing.sm, padding: spacing.md },
  heading: { gap: spacing.xxs },
  badges: { flexDirection: "row", flexWrap: "wrap", gap: spacing.xs },
  card: { gap: spacing.sm },
})

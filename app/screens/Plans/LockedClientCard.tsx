import { useTranslation } from "react-i18next"

import { Card } from "@/components/Card"
import { Portrait } from "@/components/Portrait"
import { RowLabels } from "@/components/RowLabels"
import type { Client } from "@/services/api/types"
import { LimitedFontScale, createThemedStyles, spacing } from "@/theme"

export function LockedClientCard({ client }: { client: Client }) {
  const { t } = useTranslation()
  const styles = useStyles()
  return (
    <Card style={styles.root}>
      <Portrait url={client.portraitUrl} size={48} />
      <LimitedFontScale>
        <RowLabels
          title={t("plans.lockedClient.title", { name: client.name })}
          description={t("plans.lockedClient.description")}
        />
      </LimitedFontScale>
    </Card>
  )
}

const useStyles = createThemedStyles((colors) => ({
  root: {
    flexDirection: "row",
    alignItems: "center",
    gap: spacing.sm,
    padding: spacing.sm,
    backgroundColor: colors.accentSurface,
  },
}))

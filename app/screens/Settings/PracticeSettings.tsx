import Compass from "lucide-react-native/icons/compass"
import Volume2 from "lucide-react-native/icons/volume-2"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, Switch, View } from "react-native"

import { ApproachSheet } from "@/components/ApproachSheet"
import { Banner } from "@/components/Banner"
import { getErrorMessage } from "@/i18n/errorMessages"
import { useUpdateMe } from "@/queries/me"
import type { User } from "@/services/api/types"
import { useColors } from "@/theme"

import { SettingsGroup } from "./SettingsGroup"
import { SettingsRow } from "./SettingsRow"

/** A change shows at once, and reverts with a message if the server does not save it. */
export function PracticeSettings({ user }: { user: User }) {
  const { t } = useTranslation()
  const colors = useColors()
  const updateMe = useUpdateMe()
  const [isApproachSheetVisible, setIsApproachSheetVisible] = useState(false)
  const pendingUpdate = updateMe.isPending ? updateMe.variables : undefined
  const approach = pendingUpdate?.defaultApproach ?? user.defaultApproach ?? undefined
  const areRepliesSpoken = pendingUpdate?.spokenRepliesEnabled ?? user.spokenRepliesEnabled

  return (
    <>
      <SettingsGroup title={t("settings.group.practice")}>
        <SettingsRow
          icon={Compass}
          label={t("settings.defaultApproach")}
          description={approach && t(`approach.${approach}`)}
          onPress={() => setIsApproachSheetVisible(true)}
        />
        <SettingsRow
          role="switch"
          aria-checked={areRepliesSpoken}
          icon={Volume2}
          label={t("settings.spokenReplies.label")}
          description={t("settings.spokenReplies.description")}
          accessory={
            // The whole row is the control, so the switch only shows its state.
            <View aria-hidden style={styles.switch}>
              <Switch
                value={areRepliesSpoken}
                thumbColor={colors.onOverlay}
                trackColor={{ true: colors.accent, false: colors.textSecondary }}
              />
            </View>
          }
          onPress={() => updateMe.mutate({ spokenRepliesEnabled: !areRepliesSpoken })}
        />
      </SettingsGroup>
      {updateMe.error && (
        <Banner
          tone="error"
          message={t("settings.saveFailed", { reason: getErrorMessage(updateMe.error) })}
        />
      )}
      <ApproachSheet
        isVisible={isApproachSheetVisible}
        title={t("settings.defaultApproach")}
        value={approach}
        onChange={(defaultApproach) => updateMe.mutate({ defaultApproach })}
        onClose={() => setIsApproachSheetVisible(false)}
      />
    </>
  )
}

const styles = StyleSheet.create({ switch: { pointerEvents: "none" } })

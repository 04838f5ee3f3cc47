import Constants from "expo-constants"
import Database from "lucide-react-native/icons/database"
import FileDown from "lucide-react-native/icons/file-down"
import GraduationCap from "lucide-react-native/icons/graduation-cap"
import LifeBuoy from "lucide-react-native/icons/life-buoy"
import LogOut from "lucide-react-native/icons/log-out"
import ShieldCheck from "lucide-react-native/icons/shield-check"
import Trash from "lucide-react-native/icons/trash"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { BillingIssueBanner } from "@/components/BillingIssueBanner"
import { Header } from "@/components/Header"
import { OfflineBanner } from "@/components/OfflineBanner"
import { QueryState } from "@/components/QueryState"
import { Screen } from "@/components/Screen"
import { CpdExportSheet } from "@/components/sharing/CpdExportSheet"
import { Skeleton } from "@/components/Skeleton"
import { SupportSheet } from "@/components/SupportSheet"
import { Text } from "@/components/Text"
import type { RootScreenProps } from "@/navigators/routes"
import { useMe } from "@/queries/me"
import { useOpenNotice } from "@/services/notices"
import { radius, spacing } from "@/theme"

import { PlanSettings } from "./PlanSettings"
import { PracticeSettings } from "./PracticeSettings"
import { ProfileCard } from "./ProfileCard"
import { ProfileSheet } from "./ProfileSheet"
import { SettingsGroup } from "./SettingsGroup"
import { SettingsRow } from "./SettingsRow"
import { SignOutSheet } from "./SignOutSheet"
import { StoredDataSheet } from "./StoredDataSheet"

type SheetName = "profile" | "storedData" | "cpdExport" | "support" | "signOut"

export function SettingsScreen({ navigation }: RootScreenProps<"Settings">) {
  const { t } = useTranslation()
  const meQuery = useMe()
  const openNotice = useOpenNotice()
  const [visibleSheet, setVisibleSheet] = useState<SheetName | null>(null)

  function getSheetProps(name: SheetName) {
    return { isVisible: visibleSheet === name, onClose: () => setVisibleSheet(null) }
  }

  return (
    <Screen header={<Header title={t("settings.title")} />}>
      <OfflineBanner message={t("settings.offline")} />
      <BillingIssueBanner />
      <QueryState query={meQuery} skeleton={<ProfileSkeleton />}>
        {(user) => (
          <>
            <ProfileCard user={user} onPress={() => setVisibleSheet("profile")} />
            <ProfileSheet user={user} {...getSheetProps("profile")} />
            <PracticeSettings user={user} />
          </>
        )}
      </QueryState>
      <PlanSettings />
      <SettingsGroup title={t("settings.group.data")}>
        <SettingsRow
          icon={Database}
          label={t("settings.storedData.title")}
          onPress={() => setVisibleSheet("storedData")}
        />
        <SettingsRow
          icon={FileDown}
          label={t("sharing.cpd.export")}
          onPress={() => setVisibleSheet("cpdExport")}
        />
        <SettingsRow
          role="link"
          icon={ShieldCheck}
          label={t("onboarding.links.privacy")}
          onPress={() => openNotice("privacy")}
        />
      </SettingsGroup>
      <SettingsGroup title={t("settings.group.about")}>
        <SettingsRow
          role="link"
          icon={GraduationCap}
          label={t("onboarding.links.training")}
          onPress={() => openNotice("training")}
        />
        <SettingsRow
          icon={LifeBuoy}
          label={t("support.title")}
          onPress={() => setVisibleSheet("support")}
        />
      </SettingsGroup>
      <SettingsGroup>
        <SettingsRow
          icon={LogOut}
          label={t("settings.signOut.label")}
          onPress={() => setVisibleSheet("signOut")}
        />
        <SettingsRow
          isDestructive
          icon={Trash}
          label={t("settings.deletion.label")}
          onPress={() => navigation.navigate("DeleteAccount")}
        />
      </SettingsGroup>
      <View style={styles.about}>
        <Text variant="small" weight="semibold" color="textSecondary" align="center">
          {t("common.appName")} {Constants.expoConfig?.version}
        </Text>
        <Text variant="caption" color="textSecondary" align="center">
          {t("settings.framing")}
        </Text>
      </View>
      <StoredDataSheet {...getSheetProps("storedData")} />
      <CpdExportSheet {...getSheetProps("cpdExport")} />
      <SupportSheet {...getSheetProps("support")} />
      <SignOutSheet {...getSheetProps("signOut")} />
    </Screen>
  )
}

function ProfileSkeleton() {
  return (
    <View style={styles.skeleton}>
      <Skeleton height={84} borderRadius={radius.md} />
      <Skeleton height={146} borderRadius={radius.md} />
    </View>
  )
}

const styles = StyleSheet.create({
  about: { marginTop: spacing.xs },
  skeleton: { gap: spacing.xl },
})

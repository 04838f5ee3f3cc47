import Drama from "lucide-react-native/icons/drama"
import GraduationCap from "lucide-react-native/icons/graduation-cap"
import ShieldCheck from "lucide-react-native/icons/shield-check"
import { useState } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Button } from "@/components/Button"
import { Card } from "@/components/Card"
import { IconRow } from "@/components/IconRow"
import { Logo } from "@/components/Logo"
import { Screen } from "@/components/Screen"
import { SupportSheet } from "@/components/SupportSheet"
import { TextLink } from "@/components/TextLink"
import type { SignInScreenProps } from "@/navigators/routes"
import { createThemedStyles, spacing } from "@/theme"

import { NoticeLinks } from "./NoticeLinks"
import { StepHeading } from "./StepHeading"
import { WelcomePortraits } from "./WelcomePortraits"

const noticePoints = [
  { id: "training", icon: GraduationCap },
  { id: "simulated", icon: Drama },
  { id: "confidentiality", icon: ShieldCheck },
] as const

export function NoticeScreen({ navigation }: SignInScreenProps<"Notice">) {
  const { t } = useTranslation()
  const styles = useStyles()
  const [isSupportVisible, setIsSupportVisible] = useState(false)

  return (
    <Screen
      background="surface"
      contentStyle={styles.content}
      footer={
        <View style={styles.footer}>
          <Button
            label={t("onboarding.notice.accept")}
            onPress={() => navigation.navigate("Email")}
          />
          <TextLink
            role="button"
            prefix={t("onboarding.notice.supportPrefix")}
            label={t("onboarding.notice.supportLink")}
            onPress={() => setIsSupportVisible(true)}
          />
        </View>
      }
    >
      <Logo />
      <WelcomePortraits />
      <StepHeading
        title={t("onboarding.notice.title")}
        introduction={t("onboarding.notice.introduction")}
      />
      <View>
        <Card style={styles.notice}>
          {noticePoints.map(({ id, icon }) => (
            <IconRow
              key={id}
              icon={icon}
              title={t(`onboarding.notice.${id}.title`)}
              description={t(`onboarding.notice.${id}.description`)}
            />
          ))}
        </Card>
        <NoticeLinks />
      </View>
      <SupportSheet isVisible={isSupportVisible} onClose={() => setIsSupportVisible(false)} />
    </Screen>
  )
}

const useStyles = createThemedStyles((colors) => ({
  content: { justifyContent: "space-between", paddingTop: spacing.md, paddingBottom: 0 },
  notice: { gap: spacing.sm, backgroundColor: colors.background },
  footer: { marginBottom: -spacing.xs },
}))

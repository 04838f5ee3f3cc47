import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { TextLink } from "@/components/TextLink"
import { noticeNames, useOpenNotice } from "@/services/notices"
import { spacing } from "@/theme"

export function NoticeLinks() {
  const { t } = useTranslation()
  const openNotice = useOpenNotice()
  return (
    <View style={styles.root}>
      {noticeNames.map((name) => (
        <TextLink
          key={name}
          label={t(`onboarding.links.${name}`)}
          onPress={() => openNotice(name)}
        />
      ))}
    </View>
  )
}

const styles = StyleSheet.create({
  root: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: spacing.xs },
})

import { yupResolver } from "@hookform/resolvers/yup"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { View } from "react-native"

import { Banner } from "@/components/Banner"
import { Button } from "@/components/Button"
import { FormTextField } from "@/components/FormTextField"
import { Header } from "@/components/Header"
import { OfflineBanner } from "@/components/OfflineBanner"
import { Screen } from "@/components/Screen"
import { Text } from "@/components/Text"
import { getErrorMessage } from "@/i18n/errorMessages"
import { useDeleteAccount } from "@/queries/account"
import { useIsOnline } from "@/services/network"

import { confirmationSchema } from "./confirmationSchema"
import { ExportReminder, SubscriptionReminder } from "./Reminders"

export function DeleteAccountScreen() {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const deleteAccount = useDeleteAccount()
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(confirmationSchema),
    defaultValues: { confirmation: "" },
  })

  return (
    <Screen keyboardBehavior="scroll" header={<Header title={t("settings.deletion.title")} />}>
      <View>
        <Text variant="subheading">{t("settings.deletion.warning")}</Text>
        <Text color="textSecondary">{t("settings.deletion.introduction")}</Text>
      </View>
      <ExportReminder />
      <SubscriptionReminder />
      <FormTextField
        control={control}
        name="confirmation"
        label={t("settings.deletion.confirmationLabel")}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <OfflineBanner message={t("settings.deletion.offline")} />
      {isOnline && deleteAccount.error && (
        <Banner tone="error" message={getErrorMessage(deleteAccount.error)} />
      )}
      <Button
        label={t("settings.deletion.submit")}
        variant="destructive"
        disabled={!isOnline}
        isLoading={deleteAccount.isPending}
        onPress={handleSubmit(() => deleteAccount.mutate())}
      />
    </Screen>
  )
}

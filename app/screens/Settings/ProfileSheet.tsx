import { yupResolver } from "@hookform/resolvers/yup"
import Mail from "lucide-react-native/icons/mail"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { object } from "yup"

import { Banner } from "@/components/Banner"
import { Button } from "@/components/Button"
import { FormTextField } from "@/components/FormTextField"
import { Hint } from "@/components/Hint"
import { Sheet } from "@/components/Sheet"
import { getErrorMessage } from "@/i18n/errorMessages"
import { useUpdateMe } from "@/queries/me"
import type { User } from "@/services/api/types"
import { displayNameSchema } from "@/utils/displayNameSchema"

const formSchema = object({ displayName: displayNameSchema })

interface ProfileSheetProps {
  user: User
  isVisible: boolean
  onClose: () => void
}

/** An unsaved name is kept while the sheet is closed. */
export function ProfileSheet({ user, isVisible, onClose }: ProfileSheetProps) {
  const { t } = useTranslation()
  const updateMe = useUpdateMe()
  const { control, handleSubmit } = useForm({
    resolver: yupResolver(formSchema),
    values: { displayName: user.displayName ?? "" },
  })
  const submitProfile = handleSubmit((profile) => updateMe.mutate(profile, { onSuccess: onClose }))

  return (
    <Sheet
      isVisible={isVisible}
      title={t("settings.profile.title")}
      footer={
        <Button label={t("common.save")} isLoading={updateMe.isPending} onPress={submitProfile} />
      }
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="displayName"
        label={t("onboarding.profile.nameLabel")}
        hint={t("onboarding.profile.nameHint")}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={submitProfile}
      />
      <Hint icon={Mail} message={t("settings.profile.email", { email: user.email })} />
      {updateMe.error && <Banner tone="error" message={getErrorMessage(updateMe.error)} />}
    </Sheet>
  )
}

import { yupResolver } from "@hookform/resolvers/yup"
import GraduationCap from "lucide-react-native/icons/graduation-cap"
import { Controller, useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import type { InferType } from "yup"

import { ApproachField } from "@/components/ApproachField"
import { Banner } from "@/components/Banner"
import { Button } from "@/components/Button"
import { FormTextField } from "@/components/FormTextField"
import { Hint } from "@/components/Hint"
import { getErrorMessage } from "@/i18n/errorMessages"
import { useUpdateMe } from "@/queries/me"
import { useCancelSignIn } from "@/queries/signIn"
import type { User } from "@/services/api/types"

import { profileFormSchema } from "./formSchemas"
import { StepScreen } from "./StepScreen"

export function ProfileScreen({ user }: { user: User }) {
  const { t } = useTranslation()
  const updateMe = useUpdateMe()
  const cancelSignIn = useCancelSignIn()
  const { control, handleSubmit } = useForm<InferType<typeof profileFormSchema>>({
    resolver: yupResolver(profileFormSchema),
    defaultValues: {
      displayName: user.displayName ?? "",
      defaultApproach: user.defaultApproach ?? undefined,
    },
  })
  const submitProfile = handleSubmit((profile) =>
    updateMe.mutate({ ...profile, disclaimerAccepted: true }),
  )

  return (
    <StepScreen
      title={t("onboarding.profile.title")}
      introduction={t("onboarding.profile.introduction")}
      onBack={() => cancelSignIn.mutate()}
      footer={
        <>
          {updateMe.error && <Banner tone="error" message={getErrorMessage(updateMe.error)} />}
          <Button
            label={t("onboarding.profile.submit")}
            isLoading={updateMe.isPending}
            onPress={submitProfile}
          />
        </>
      }
    >
      <FormTextField
        control={control}
        name="displayName"
        label={t("onboarding.profile.nameLabel")}
        hint={t("onboarding.profile.nameHint")}
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
      />
      <Controller
        control={control}
        name="defaultApproach"
        render={({ field, fieldState }) => (
          <ApproachField
            label={t("onboarding.profile.approachLabel")}
            value={field.value}
            error={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Hint icon={GraduationCap} message={t("onboarding.profile.acceptance")} />
    </StepScreen>
  )
}

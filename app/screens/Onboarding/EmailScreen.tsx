import { yupResolver } from "@hookform/resolvers/yup"
import { useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/Banner"
import { Button } from "@/components/Button"
import { FormTextField } from "@/components/FormTextField"
import { getErrorMessage } from "@/i18n/errorMessages"
import type { SignInScreenProps } from "@/navigators/routes"
import { useSendCode } from "@/queries/signIn"
import { ApiError } from "@/services/api/ApiError"
import { useAuth } from "@/services/auth/AuthProvider"

import { emailFormSchema } from "./formSchemas"
import { StepScreen } from "./StepScreen"

export function EmailScreen({ navigation, route }: SignInScreenProps<"Email">) {
  const { t } = useTranslation()
  const { hasExpired } = useAuth()
  const sendCode = useSendCode()
  const { control, handleSubmit, setError } = useForm({
    resolver: yupResolver(emailFormSchema),
    defaultValues: { email: route.params?.email ?? "" },
  })

  function showError(error: Error) {
    const isAddressRejected = error instanceof ApiError && error.status === 422
    const message = isAddressRejected ? t("onboarding.email.invalid") : getErrorMessage(error)
    setError("email", { message })
  }

  const submitEmail = handleSubmit(({ email }) => {
    // A second request would void the first code.
    if (sendCode.isPending) return
    sendCode.mutate(email, {
      onSuccess: (codeRequest) => navigation.navigate("Code", codeRequest),
      onError: showError,
    })
  })

  return (
    <StepScreen
      title={t("onboarding.email.title")}
      introduction={t("onboarding.email.introduction")}
      onBack={() => navigation.popTo("Notice")}
      footer={
        <Button
          label={t("onboarding.email.submit")}
          isLoading={sendCode.isPending}
          onPress={submitEmail}
        />
      }
    >
      {hasExpired && <Banner message={t("errors.unauthorized")} />}
      <FormTextField
        control={control}
        name="email"
        label={t("onboarding.email.label")}
        placeholder={t("onboarding.email.placeholder")}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        enterKeyHint="send"
        onSubmitEditing={submitEmail}
      />
    </StepScreen>
  )
}

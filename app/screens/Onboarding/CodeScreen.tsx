import { yupResolver } from "@hookform/resolvers/yup"
import { getStringAsync } from "expo-clipboard"
import ClipboardPaste from "lucide-react-native/icons/clipboard-paste"
import { useController, useForm } from "react-hook-form"
import { useTranslation } from "react-i18next"
import { StyleSheet, View } from "react-native"

import { Banner } from "@/components/Banner"
import { Button } from "@/components/Button"
import { getErrorMessage } from "@/i18n/errorMessages"
import type { SignInScreenProps } from "@/navigators/routes"
import { useSendCode, useSignInWithCode } from "@/queries/signIn"

import { CodeField } from "./CodeField"
import { CODE_DIGIT_COUNT, codeFormSchema, extractCode } from "./formSchemas"
import { ResendButton } from "./ResendButton"
import { StepScreen } from "./StepScreen"

export function CodeScreen({ navigation, route }: SignInScreenProps<"Code">) {
  const { email, sentAtMs } = route.params
  const { t } = useTranslation()
  const signIn = useSignInWithCode()
  const sendCode = useSendCode()
  const { control, handleSubmit, reset, setError } = useForm({
    resolver: yupResolver(codeFormSchema),
    defaultValues: { code: "" },
  })
  const { field, fieldState } = useController({ control, name: "code" })

  function showError(error: Error) {
    setError("code", { message: getErrorMessage(error) })
  }

  const submitCode = handleSubmit(({ code }) => {
    if (!signIn.isPending) signIn.mutate({ email, code }, { onError: showError })
  })

  function changeCode(text: string) {
    const code = extractCode(text)
    // A seventh digit must not spend another of the five attempts on the same code.
    if (code === field.value) return
    reset({ code })
    if (code.length === CODE_DIGIT_COUNT) void submitCode()
  }

  async function pasteCode() {
    const text = await getStringAsync().catch(() => "")
    if (extractCode(text).length === CODE_DIGIT_COUNT) changeCode(text)
    else setError("code", { message: t("onboarding.code.nothingToPaste") })
  }

  function resendCode() {
    reset({ code: "" })
    sendCode.mutate(email, {
      onSuccess: (codeRequest) => navigation.setParams(codeRequest),
      onError: showError,
    })
  }

  return (
    <StepScreen
      title={t("onboarding.code.title")}
      introduction={t("onboarding.code.introduction", { email })}
      onBack={() => navigation.popTo("Email", { email })}
      footer={
        <Button
          label={t("onboarding.code.submit")}
          isLoading={signIn.isPending}
          onPress={submitCode}
        />
      }
    >
      <CodeField value={field.value} error={fieldState.error?.message} onChangeText={changeCode} />
      <View style={styles.actions}>
        <Button
          variant="tinted"
          size="compact"
          icon={ClipboardPaste}
          label={t("onboarding.code.paste")}
          onPress={pasteCode}
        />
        <ResendButton sentAtMs={sentAtMs} isLoading={sendCode.isPending} onPress={resendCode} />
      </View>
      {sendCode.isSuccess && <Banner tone="success" message={t("onboarding.code.resent")} />}
    </StepScreen>
  )
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-between" },
})

import { t } from "i18next"
import { object, string } from "yup"

export const confirmationSchema = object({
  confirmation: string()
    .defined()
    .trim()
    .uppercase()
    .test(
      "matches-confirmation-word",
      () => t("settings.deletion.confirmationMismatch"),
      (text) => text === t("settings.deletion.confirmationWord"),
    ),
})

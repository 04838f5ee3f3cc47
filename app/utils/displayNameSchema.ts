import { t } from "i18next"
import { string } from "yup"

const MAX_DISPLAY_NAME_LENGTH = 60

/** The length is in code points, as the server counts it. */
export const displayNameSchema = string()
  .trim()
  .required(() => t("onboarding.profile.nameRequired"))
  .test(
    "max-length",
    () => t("onboarding.profile.nameTooLong", { limit: MAX_DISPLAY_NAME_LENGTH }),
    (name) => Array.from(name).length <= MAX_DISPLAY_NAME_LENGTH,
  )

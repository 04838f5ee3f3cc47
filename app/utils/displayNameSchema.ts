import { t } from "i18next"
import { string } from "yup"

import { countCodePoints } from "./countCodePoints"

const MAX_DISPLAY_NAME_LENGTH = 60

export const displayNameSchema = string()
  .trim()
  .required(() => t("onboarding.profile.nameRequired"))
  .test(
    "max-length",
    () => t("onboarding.profile.nameTooLong", { limit: MAX_DISPLAY_NAME_LENGTH }),
    (name) => countCodePoints(name) <= MAX_DISPLAY_NAME_LENGTH,
  )

import { t } from "i18next"
import { mixed, object, string } from "yup"

import type { Approach } from "@/services/api/types"
import { displayNameSchema } from "@/utils/displayNameSchema"

export const CODE_DIGIT_COUNT = 6

export const emailFormSchema = object({
  email: string()
    .trim()
    .lowercase()
    .required(() => t("onboarding.email.required"))
    .matches(/^[^\s@,]+@[^\s@,.]+(\.[^\s@,.]+)+$/, {
      excludeEmptyString: true,
      message: () => t("onboarding.email.invalid"),
    }),
})

export const codeFormSchema = object({
  code: string()
    .defined()
    .length(CODE_DIGIT_COUNT, () => t("onboarding.code.incomplete")),
})

export const profileFormSchema = object({
  displayName: displayNameSchema,
  defaultApproach: mixed<Approach>().required(() => t("onboarding.profile.approachRequired")),
})

/** Keeps the first six digits of typed or pasted text. */
export function extractCode(text: string): string {
  return text.normalize("NFKC").replace(/\D/g, "").slice(0, CODE_DIGIT_COUNT)
}

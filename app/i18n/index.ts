import "intl-pluralrules"

import { use as registerPlugin } from "i18next"
import { initReactI18next } from "react-i18next"

import { en } from "./en"

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof en }
  }
}

void registerPlugin(initReactI18next).init({
  lng: "en",
  resources: { en: { translation: en } },
  initAsync: false,
  // React renders strings as text. Code that builds HTML escapes its own values.
  interpolation: { escapeValue: false },
})

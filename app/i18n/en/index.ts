import { clientDetail, clientLibrary } from "./clients"
import { common, support, tabs } from "./common"
import { errors } from "./errors"
import { history } from "./history"
import { liveSession } from "./liveSession"
import { onboarding } from "./onboarding"
import { plans } from "./plans"
import { progress } from "./progress"
import { reflection } from "./reflection"
import { review } from "./review"
import { sessionSetup } from "./sessionSetup"
import { settings } from "./settings"
import { sharing } from "./sharing"
import * as terms from "./terms"

export const en = {
  ...terms,
  clientDetail,
  clientLibrary,
  common,
  errors,
  history,
  liveSession,
  onboarding,
  plans,
  progress,
  reflection,
  review,
  sessionSetup,
  settings,
  sharing,
  support,
  tabs,
}

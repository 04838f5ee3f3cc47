import Captions from "lucide-react-native/icons/captions"
import { useTranslation } from "react-i18next"

import { Banner } from "@/components/Banner"
import { getErrorMessage } from "@/i18n/errorMessages"

import { SessionNotices } from "../frame/SessionNotices"
import { useLiveSession } from "../LiveSessionContext"
import type { SpokenConversationProps } from "./useSpokenConversation"

/** The shared banners, followed by those about recording and speech. */
export function SpokenNotices({ conversation }: SpokenConversationProps) {
  const { t } = useTranslation()
  const { client, state } = useLiveSession()
  const { upload, voice, playback } = conversation
  const dismissLabel = t("liveSession.notice.dismiss")

  if (state.status !== "live") return <SessionNotices />
  return (
    <>
      <SessionNotices />
      {upload.error && (
        <Banner
          tone="error"
          message={getErrorMessage(upload.error)}
          action={
            upload.retryUpload
              ? { label: t("common.retry"), onPress: upload.retryUpload }
              : { label: dismissLabel, onPress: upload.dismissError }
          }
        />
      )}
      {voice.error && (
        <Banner
          tone="error"
          message={t("liveSession.spoken.voiceSettingFailed")}
          action={{ label: dismissLabel, onPress: voice.dismissError }}
        />
      )}
      {playback.isCaptionsOnly && (
        <Banner
          icon={Captions}
          message={t("liveSession.spoken.captionsOnly", { name: client.name })}
        />
      )}
    </>
  )
}

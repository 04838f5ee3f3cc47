import FileText from "lucide-react-native/icons/file-text"
import Share from "lucide-react-native/icons/share"
import { useState } from "react"
import { useTranslation } from "react-i18next"

import { useFeedback } from "@/queries/feedback"
import { useMe } from "@/queries/me"
import { useReflectionBody, useServerReflections } from "@/queries/reflections"
import { useSession } from "@/queries/session"
import type { PracticeSession } from "@/services/api/types"

import { Banner } from "../Banner"
import { Button } from "../Button"
import { IconButton } from "../IconButton"
import { Sheet } from "../Sheet"
import { Text } from "../Text"
import { CheckboxRow } from "./CheckboxRow"
import { useShareReflectionText, useShareSessionPdf } from "./useShare"

/** A header button that offers the session as a PDF, and its reflection as plain text. */
export function ShareSessionButton({ sessionId }: { sessionId: string }) {
  const { t } = useTranslation()
  const { data: session } = useSession(sessionId)
  const [isSheetVisible, setIsSheetVisible] = useState(false)

  if (!session) return null
  return (
    <>
      <IconButton
        icon={Share}
        label={t("sharing.shareSession")}
        onPress={() => setIsSheetVisible(true)}
      />
      <Sheet
        isVisible={isSheetVisible}
        title={t("sharing.title")}
        onClose={() => setIsSheetVisible(false)}
      >
        <ShareOptions session={session} />
      </Sheet>
    </>
  )
}

function ShareOptions({ session }: { session: PracticeSession }) {
  const { t } = useTranslation()
  const userName = useMe().data?.displayName
  const { data: feedback } = useFeedback(session.id)
  const { data: serverReflections } = useServerReflections()
  const reflectionBody = useReflectionBody(session.id)
  const [includesTranscript, setIncludesTranscript] = useState(false)
  const sharePdf = useShareSessionPdf()
  const shareText = useShareReflectionText()

  return (
    <>
      <Text color="textSecondary">{t("sharing.pdfContents")}</Text>
      <CheckboxRow
        label={t("sharing.includeTranscript")}
        description={t("sharing.includeTranscriptHint")}
        isChecked={includesTranscript}
        onChange={setIncludesTranscript}
      />
      {!feedback?.summary && feedback?.status !== "too_short" && (
        <Banner message={t("sharing.feedbackMissing")} />
      )}
      {!serverReflections && reflectionBody === null && (
        <Banner message={t("sharing.reflectionMissing")} />
      )}
      {(sharePdf.isError || shareText.isError) && (
        <Banner tone="error" message={t("sharing.failed")} />
      )}
      <Button
        label={t("sharing.sharePdf")}
        icon={FileText}
        isLoading={sharePdf.isPending}
        onPress={() =>
          sharePdf.mutate({ session, feedback, reflectionBody, userName, includesTranscript })
        }
      />
      {reflectionBody !== null && (
        <Button
          label={t("sharing.shareReflection")}
          variant="secondary"
          onPress={() => shareText.mutate({ session, body: reflectionBody })}
        />
      )}
    </>
  )
}

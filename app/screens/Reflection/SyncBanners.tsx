import { useTranslation } from "react-i18next"

import { Banner } from "@/components/Banner"
import { OfflineBanner } from "@/components/OfflineBanner"
import { RecoveredTextBanner } from "@/components/RecoveredTextBanner"
import {
  useReflectionAction,
  useReflectionState,
  useServerReflections,
} from "@/queries/reflections"

export function SyncBanners({ sessionId }: { sessionId: string }) {
  const { t } = useTranslation()
  const { isLoadingError, refetch } = useServerReflections()
  const { mutate: dispatchAction } = useReflectionAction()
  const conflictOutcome = useReflectionState((state) => state.conflictOutcomes[sessionId])

  return (
    <>
      <OfflineBanner message={t("reflection.offline")} />
      {isLoadingError && (
        <Banner
          tone="warning"
          message={t("reflection.notLoaded")}
          action={{ label: t("common.retry"), onPress: () => void refetch() }}
        />
      )}
      {conflictOutcome && (
        <Banner
          tone="accent"
          message={t(`reflection.conflict.${conflictOutcome}`)}
          action={{
            label: t("reflection.acknowledge"),
            onPress: () => dispatchAction({ type: "conflict_acknowledged", sessionId }),
          }}
        />
      )}
      <RecoveredTextBanner sessionId={sessionId} />
    </>
  )
}

import type { PropsWithChildren } from "react"
import { ErrorBoundary, type FallbackProps } from "react-error-boundary"
import { useTranslation } from "react-i18next"

import { EmptyState } from "./EmptyState"
import { Screen } from "./Screen"

/** Replaces a tree that threw while rendering with a screen that can mount it again. */
export function AppErrorBoundary({ children }: PropsWithChildren) {
  return <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>
}

function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  const { t } = useTranslation()
  return (
    <Screen>
      <EmptyState
        illustration="error"
        title={t("common.crashTitle")}
        message={t("common.crashMessage")}
        action={{ label: t("common.restart"), onPress: resetErrorBoundary }}
      />
    </Screen>
  )
}

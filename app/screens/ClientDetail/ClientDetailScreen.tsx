import Lock from "lucide-react-native/icons/lock"
import { useTranslation } from "react-i18next"

import { Button } from "@/components/Button"
import { Header } from "@/components/Header"
import { QueryFallback } from "@/components/QueryState"
import { Screen } from "@/components/Screen"
import { Skeleton } from "@/components/Skeleton"
import type { RootScreenProps } from "@/navigators/routes"
import { useClient } from "@/queries/clients"
import { radius } from "@/theme"

import { ClientBrief } from "./ClientBrief"
import { SceneScrollView } from "./SceneScrollView"

export function ClientDetailScreen({ navigation, route }: RootScreenProps<"ClientDetail">) {
  const { clientId } = route.params
  const { t } = useTranslation()
  const clientQuery = useClient(clientId)
  const client = clientQuery.data

  if (!client) {
    return (
      <Screen header={<Header />}>
        <QueryFallback query={clientQuery} skeleton={<DetailSkeleton />} />
      </Screen>
    )
  }

  return (
    <Screen
      layout="fixed"
      hasTopInset={false}
      footer={
        <Button
          label={client.locked ? t("clientDetail.unlock") : t("clientDetail.practise")}
          icon={client.locked ? Lock : undefined}
          onPress={() =>
            navigation.navigate(client.locked ? "Plans" : "SessionSetup", { clientId })
          }
        />
      }
    >
      <SceneScrollView client={client}>
        <ClientBrief client={client} />
      </SceneScrollView>
    </Screen>
  )
}

function DetailSkeleton() {
  return (
    <>
      <Skeleton height={220} borderRadius={radius.md} />
      <Skeleton width="45%" height={32} />
      <Skeleton width="80%" height={24} />
      <Skeleton height={200} borderRadius={radius.md} />
    </>
  )
}

import type { PropsWithChildren } from "react"
import { StyleSheet } from "react-native"

import { Logo } from "@/components/Logo"
import { QueryFallback } from "@/components/QueryState"
import { Screen } from "@/components/Screen"
import { useMe } from "@/queries/me"

import { ProfileScreen } from "./ProfileScreen"

/** Renders `children` for a user whose profile is complete, and the profile form otherwise. */
export function OnboardingGate({ children }: PropsWithChildren) {
  const meQuery = useMe()
  const user = meQuery.data
  if (user) return user.isOnboarded ? children : <ProfileScreen user={user} />

  return (
    <Screen contentStyle={styles.centered}>
      <QueryFallback query={meQuery} skeleton={<Logo />} />
    </Screen>
  )
}

const styles = StyleSheet.create({ centered: { alignItems: "center", justifyContent: "center" } })

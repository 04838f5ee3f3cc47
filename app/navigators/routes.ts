import type { BottomTabScreenProps } from "@react-navigation/bottom-tabs"
import type { CompositeScreenProps, NavigatorScreenParams } from "@react-navigation/native"
import type { NativeStackScreenProps } from "@react-navigation/native-stack"

import type { Approach, FocusSkill, SessionMode } from "@/services/api/types"

export type SignInStackParams = {
  Notice: undefined
  Email: { email: string } | undefined
  Code: { email: string; sentAtMs: number }
}

export type TabParams = {
  Clients: undefined
  History: undefined
  Progress: undefined
}

export type RootStackParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined
  ClientDetail: { clientId: string }
  SessionSetup: {
    clientId: string
    approach?: Approach
    mode?: SessionMode
    focusSkill?: FocusSkill
  }
  LiveSession: {
    clientId: string
    approach: Approach
    mode: SessionMode
    focusSkill?: FocusSkill
    plannedMinutes: number
  }
  Review: { sessionId: string }
  Reflection: { sessionId: string }
  /** `clientId` is the locked client to open after a purchase. */
  Plans: { clientId?: string } | undefined
  CreditHistory: undefined
  Settings: undefined
  DeleteAccount: undefined
}

export type SignInScreenProps<Name extends keyof SignInStackParams> = NativeStackScreenProps<
  SignInStackParams,
  Name
>

export type RootScreenProps<Name extends keyof RootStackParams> = NativeStackScreenProps<
  RootStackParams,
  Name
>

export type TabScreenProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  NativeStackScreenProps<RootStackParams>
>

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}

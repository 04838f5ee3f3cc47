import { createNativeStackNavigator } from "@react-navigation/native-stack"

import { usePurchaseRecovery } from "@/queries/usePurchaseRecovery"
import { ClientDetailScreen } from "@/screens/ClientDetail/ClientDetailScreen"
import { CreditHistoryScreen } from "@/screens/CreditHistory/CreditHistoryScreen"
import { DeleteAccountScreen } from "@/screens/DeleteAccount/DeleteAccountScreen"
import { LiveSessionScreen } from "@/screens/LiveSession/LiveSessionScreen"
import { PlansScreen } from "@/screens/Plans/PlansScreen"
import { ReflectionScreen } from "@/screens/Reflection/ReflectionScreen"
import { ReviewScreen } from "@/screens/Review/ReviewScreen"
import { SessionSetupScreen } from "@/screens/SessionSetup/SessionSetupScreen"
import { SettingsScreen } from "@/screens/Settings/SettingsScreen"

import type { RootStackParams } from "./routes"
import { TabNavigator } from "./TabNavigator"

const Stack = createNativeStackNavigator<RootStackParams>()

export function RootNavigator() {
  usePurchaseRecovery()
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen name="ClientDetail" component={ClientDetailScreen} />
      <Stack.Screen name="SessionSetup" component={SessionSetupScreen} />
      <Stack.Screen
        name="LiveSession"
        component={LiveSessionScreen}
        options={{ gestureEnabled: false, animation: "fade" }}
      />
      <Stack.Screen name="Review" component={ReviewScreen} />
      <Stack.Screen name="Reflection" component={ReflectionScreen} />
      <Stack.Screen name="Plans" component={PlansScreen} />
      <Stack.Screen name="CreditHistory" component={CreditHistoryScreen} />
      <Stack.Screen name="Settings" component={SettingsScreen} />
      <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
    </Stack.Navigator>
  )
}

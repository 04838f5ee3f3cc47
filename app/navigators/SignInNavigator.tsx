import { createNativeStackNavigator } from "@react-navigation/native-stack"

import { CodeScreen } from "@/screens/Onboarding/CodeScreen"
import { EmailScreen } from "@/screens/Onboarding/EmailScreen"
import { NoticeScreen } from "@/screens/Onboarding/NoticeScreen"
import { useAuth } from "@/services/auth/AuthProvider"
import { useStoredCodeRequest } from "@/services/auth/codeRequestStore"

import type { SignInStackParams } from "./routes"

const Stack = createNativeStackNavigator<SignInStackParams>()

export function SignInNavigator() {
  const { hasExpired } = useAuth()
  const { codeRequest, isLoading } = useStoredCodeRequest()
  if (isLoading) return null

  const firstRouteName = hasExpired ? "Email" : "Notice"
  return (
    <Stack.Navigator
      initialRouteName={codeRequest ? "Code" : firstRouteName}
      screenOptions={{ headerShown: false, animationTypeForReplace: "pop" }}
    >
      <Stack.Screen name="Notice" component={NoticeScreen} />
      <Stack.Screen name="Email" component={EmailScreen} />
      <Stack.Screen name="Code" component={CodeScreen} initialParams={codeRequest} />
    </Stack.Navigator>
  )
}

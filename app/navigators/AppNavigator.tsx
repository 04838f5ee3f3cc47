import { DefaultTheme, NavigationContainer, type Theme } from "@react-navigation/native"

import { OnboardingGate } from "@/screens/Onboarding/OnboardingGate"
import { useAuth } from "@/services/auth/AuthProvider"
import { useColors, useIsDark } from "@/theme"

import { RootNavigator } from "./RootNavigator"
import { SignInNavigator } from "./SignInNavigator"

export function AppNavigator() {
  const { credentials } = useAuth()
  return (
    <NavigationContainer theme={useNavigationTheme()} documentTitle={{ enabled: false }}>
      {credentials ? (
        <OnboardingGate>
          <RootNavigator />
        </OnboardingGate>
      ) : (
        <SignInNavigator />
      )}
    </NavigationContainer>
  )
}

function useNavigationTheme(): Theme {
  const colors = useColors()
  return {
    ...DefaultTheme,
    dark: useIsDark(),
    colors: {
      primary: colors.accent,
      background: colors.background,
      card: colors.surface,
      text: colors.text,
      border: colors.border,
      notification: colors.error,
    },
  }
}

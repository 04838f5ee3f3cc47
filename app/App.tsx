import "@/i18n"

import { useFonts } from "expo-font"
import { hideAsync, preventAutoHideAsync } from "expo-splash-screen"
import { StatusBar } from "expo-status-bar"
import { useEffect } from "react"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { KeyboardProvider } from "react-native-keyboard-controller"
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context"

import { AppErrorBoundary } from "@/components/AppErrorBoundary"
import { AppNavigator } from "@/navigators/AppNavigator"
import { QueryProvider } from "@/queries/QueryProvider"
import { AuthProvider } from "@/services/auth/AuthProvider"
import { monitorConnectivity } from "@/services/network"
import type { Services } from "@/services/Services"
import { ServicesProvider } from "@/services/ServicesProvider"
import { fontAssets, useColors } from "@/theme"

void preventAutoHideAsync()

export function App({ services }: { services: Services }) {
  const colors = useColors()
  const [areFontsLoaded, fontError] = useFonts(fontAssets)
  // After a font error, text falls back to the system font.
  const isReady = areFontsLoaded || fontError !== null

  useEffect(() => monitorConnectivity(services.apiUrl), [services.apiUrl])
  useEffect(() => {
    if (isReady) void hideAsync()
  }, [isReady])

  if (!isReady) return null
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: colors.background }}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <StatusBar style="auto" />
          <AppErrorBoundary>
            <ServicesProvider services={services}>
              <AuthProvider>
                <QueryProvider>
                  <AppNavigator />
                </QueryProvider>
              </AuthProvider>
            </ServicesProvider>
          </AppErrorBoundary>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  )
}

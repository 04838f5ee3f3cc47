import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native"
import { createNativeStackNavigator } from "@react-navigation/native-stack"
import { QueryClientProvider } from "@tanstack/react-query"
import { render } from "@testing-library/react-native"
import type { ComponentType, PropsWithChildren, ReactElement } from "react"
import { GestureHandlerRootView } from "react-native-gesture-handler"

import type { RootStackParams, TabParams } from "@/navigators/routes"
import { createQueryClient } from "@/queries/createQueryClient"
import { ReflectionProvider } from "@/queries/ReflectionProvider"
import { AuthProvider } from "@/services/auth/AuthProvider"
import type { Services } from "@/services/Services"
import { ServicesProvider } from "@/services/ServicesProvider"
import { UserStorageProvider } from "@/services/storage/UserStorageProvider"

import { createTestServices } from "./createTestServices"

type RouteName = keyof RootStackParams | keyof TabParams
type ScreenComponent = ComponentType<never>

interface ProviderOptions {
  services?: Partial<Services>
}

interface ScreenOptions extends ProviderOptions {
  params?: object
  otherScreens?: Partial<Record<RouteName, ScreenComponent>>
}

const BlankScreen = () => null
const blankScreens: Record<RouteName, ScreenComponent> = {
  Tabs: BlankScreen,
  Clients: BlankScreen,
  History: BlankScreen,
  Progress: BlankScreen,
  ClientDetail: BlankScreen,
  SessionSetup: BlankScreen,
  LiveSession: BlankScreen,
  Review: BlankScreen,
  Reflection: BlankScreen,
  Plans: BlankScreen,
  CreditHistory: BlankScreen,
  Settings: BlankScreen,
  DeleteAccount: BlankScreen,
}

const Stack = createNativeStackNavigator()

export function createTestProviders(options: ProviderOptions = {}) {
  const services = createTestServices(options.services)
  const queryClient = createQueryClient()

  function TestProviders({ children }: PropsWithChildren) {
    return (
      <GestureHandlerRootView>
        <ServicesProvider services={services}>
          <AuthProvider>
            <QueryClientProvider client={queryClient}>
              <UserStorageProvider>
                <ReflectionProvider>{children}</ReflectionProvider>
              </UserStorageProvider>
            </QueryClientProvider>
          </AuthProvider>
        </ServicesProvider>
      </GestureHandlerRootView>
    )
  }

  return { wrapper: TestProviders, services, queryClient }
}

export function renderWithProviders(element: ReactElement, options: ProviderOptions = {}) {
  const { wrapper, services, queryClient } = createTestProviders(options)
  const navigation = createNavigationContainerRef()
  const view = render(<NavigationContainer ref={navigation}>{element}</NavigationContainer>, {
    wrapper,
  })
  const getCurrentRoute = () => navigation.getCurrentRoute()
  return { ...view, services, queryClient, navigation, getCurrentRoute }
}

/** Renders one screen in a real stack, whose other routes are blank unless they are given. */
export function renderScreen(
  routeName: RouteName,
  component: ScreenComponent,
  { params, otherScreens, ...providerOptions }: ScreenOptions = {},
) {
  const screens = { ...blankScreens, ...otherScreens, [routeName]: component }
  return renderWithProviders(
    <Stack.Navigator initialRouteName={routeName} screenOptions={{ headerShown: false }}>
      {Object.entries(screens).map(([name, screen]) => (
        <Stack.Screen
          key={name}
          name={name}
          component={screen as ComponentType}
          initialParams={name === routeName ? params : undefined}
        />
      ))}
    </Stack.Navigator>,
    providerOptions,
  )
}

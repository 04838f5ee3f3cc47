import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import ChartLine from "lucide-react-native/icons/chart-line"
import History from "lucide-react-native/icons/history"
import Users from "lucide-react-native/icons/users"
import { useTranslation } from "react-i18next"
import { useSafeAreaInsets } from "react-native-safe-area-context"

import { Icon } from "@/components/Icon"
import { ClientLibraryScreen } from "@/screens/ClientLibrary/ClientLibraryScreen"
import { HistoryScreen } from "@/screens/History/HistoryScreen"
import { ProgressScreen } from "@/screens/Progress/ProgressScreen"
import { fonts, spacing, typography, useColors } from "@/theme"

import type { TabParams } from "./routes"

const TAB_BAR_HEIGHT = 60
const tabIcons = { Clients: Users, History, Progress: ChartLine }

const Tab = createBottomTabNavigator<TabParams>()

export function TabNavigator() {
  const { t } = useTranslation()
  const colors = useColors()
  const insets = useSafeAreaInsets()
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`tabs.${route.name}`),
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: "below-icon",
        tabBarLabelStyle: {
          ...typography.caption,
          fontFamily: fonts.semibold,
          fontWeight: "normal",
        },
        tabBarStyle: {
          height: TAB_BAR_HEIGHT + insets.bottom,
          paddingTop: spacing.xxs,
          elevation: 0,
        },
        tabBarIcon: ({ focused }) => (
          <Icon
            icon={tabIcons[route.name]}
            color={focused ? "accent" : "textSecondary"}
            size={24}
          />
        ),
      })}
    >
      <Tab.Screen name="Clients" component={ClientLibraryScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Progress" component={ProgressScreen} />
    </Tab.Navigator>
  )
}

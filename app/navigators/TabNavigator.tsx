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
import {
  LIMITED_FONT_SCALE,
  fonts,
  sizes,
  spacing,
  typography,
  useColors,
  useFontScale,
} from "@/theme"

import type { TabParams } from "./routes"

const tabIcons = { Clients: Users, History, Progress: ChartLine }

const Tab = createBottomTabNavigator<TabParams>()

export function TabNavigator() {
  const { t } = useTranslation()
  const colors = useColors()
  const insets = useSafeAreaInsets()
  // The library has no maximum for a label's font scale, so the scale is applied here.
  const labelScale = Math.min(useFontScale("caption"), LIMITED_FONT_SCALE)
  const labelHeight = typography.caption.lineHeight * labelScale
  return (
    <Tab.Navigator
      screenOptions={({ route }) => ({
        headerShown: false,
        title: t(`tabs.${route.name}`),
        tabBarInactiveTintColor: colors.textSecondary,
        tabBarLabelPosition: "below-icon",
        tabBarAllowFontScaling: false,
        tabBarLabelStyle: {
          fontSize: typography.caption.fontSize * labelScale,
          lineHeight: labelHeight,
          fontFamily: fonts.semibold,
          fontWeight: "normal",
        },
        tabBarStyle: {
          height: sizes.touchTarget + labelHeight + insets.bottom,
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

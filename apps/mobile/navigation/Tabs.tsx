import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import type { ReactElement } from "react";
import { HomeScreen } from "@/screens/home/HomeScreen";
import { screenLayout } from "./screenLayout";
import { TabBar } from "./TabBar";
import type { TabParams } from "./types";

const Tab = createBottomTabNavigator<TabParams>();

export function Tabs(): ReactElement {
  return (
    <Tab.Navigator
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={screenLayout}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Calendar" getComponent={() => require("@/screens/calendar/CalendarScreen").CalendarScreen} />
      <Tab.Screen name="Squad" getComponent={() => require("@/screens/team/SquadScreen").SquadScreen} />
      <Tab.Screen name="Studio" getComponent={() => require("@/screens/studio/StudioScreen").StudioScreen} />
      <Tab.Screen name="More" getComponent={() => require("@/screens/home/MoreScreen").MoreScreen} />
    </Tab.Navigator>
  );
}

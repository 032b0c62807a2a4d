import { Tabs } from "expo-router/js-tabs";
import { TabBar } from "../../../components/shell/TabBar";

export default function TabsLayout() {
  return (
    <Tabs
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} />}
      // A frozen tab does not render, so a tap on Today costs nothing in the other tabs.
      screenOptions={{ headerShown: false, freezeOnBlur: true }}
    />
  );
}

import { Stack } from "expo-router";

// A screen that a link opens has the tabs below it, so Back stays inside the app.
export const unstable_settings = { anchor: "(tabs)" };

export default function MainLayout() {
  return <Stack screenOptions={{ headerShown: false }} />;
}

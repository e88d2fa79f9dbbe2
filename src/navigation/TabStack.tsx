import { Stack } from "expo-router";
import { useServices } from "@/services/context";

/** The stack inside a tab. Its first screen has no navigation bar; pushed screens have one. */
export function TabStack({ title }: { title: string }) {
  const { headerOptions } = useServices();
  return (
    <Stack screenOptions={{ title: "", headerShadowVisible: false, ...headerOptions }}>
      <Stack.Screen name="index" options={{ title, headerShown: false }} />
    </Stack>
  );
}

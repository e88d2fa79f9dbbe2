import { QueryProvider } from "@/api/components/QueryProvider";
import { BackgroundEffects } from "@/BackgroundEffects";
import { RootStack } from "@/navigation/RootStack";
import { useServices } from "@/services/context";
import { AppTheme } from "@/ui/AppTheme";

export { ErrorScreen as ErrorBoundary } from "@/navigation/ErrorScreen";

// A deep link to a sheet opens it above the tabs.
export const unstable_settings = { anchor: "(tabs)" };

export default function RootLayout() {
  const { RootView } = useServices();
  return (
    <RootView>
      <QueryProvider>
        <BackgroundEffects />
        <AppTheme>
          <RootStack />
        </AppTheme>
      </QueryProvider>
    </RootView>
  );
}

import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { configureApiClient } from "@/api/client";
import { ServicesContext } from "@/services/context";
import type { Services } from "@/services/types";

export function registerApp(services: Services): void {
  configureApiClient(services.apiUrl);
  const routes = require.context("./app");

  registerRootComponent(function App() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routes} />
      </ServicesContext>
    );
  });
}

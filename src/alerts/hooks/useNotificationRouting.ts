import { router } from "expo-router";
import { useEffect } from "react";
import { useServices } from "@/services/context";

function openToday() {
  if (router.canDismiss()) router.dismissAll();
  router.navigate("/");
}

/** Shows a push in the foreground too, and opens Today when one is tapped. */
export function useNotificationRouting(): void {
  const { pushGateway } = useServices();
  useEffect(() => pushGateway.observeNotifications(openToday), [pushGateway]);
}

import { useQuery } from "@tanstack/react-query";
import { useServices } from "@/services/context";

/** The permission is read again whenever the app returns to the foreground, as from Settings. */
export function useNotificationPermission() {
  const { pushGateway } = useServices();
  const { data: permission, refetch } = useQuery({
    queryKey: ["notificationPermission"],
    queryFn: () => pushGateway.getPermission(),
    refetchOnWindowFocus: "always",
  });

  /** Shows the system prompt, unless the user has already answered it. */
  async function requestPermission() {
    if ((await pushGateway.getPermission()) !== "undetermined") return;
    await pushGateway.requestPermission();
    await refetch();
  }

  return { permission, requestPermission };
}

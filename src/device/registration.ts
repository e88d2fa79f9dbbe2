import { Platform } from "react-native";
import { z } from "zod";
import { isNoContentStatus } from "@/api/errors";
import { registerDevice } from "@/api/generated";
import { loadAnonId } from "@/device/anonId";
import type { PushGateway } from "@/services/push/types";
import { createPersistedStore } from "@/storage/persistedStore";

/** The push token that the server has accepted. It is null once the phone has another token. */
export const registeredTokenStore = createPersistedStore(
  "registered-push-token",
  z.object({ pushToken: z.string().nullable() }),
  { pushToken: null },
);

/** When the gateway fails, nothing is sent, so the server keeps a token that may still work. */
export async function sendDeviceRegistration(pushGateway: PushGateway, signal: AbortSignal) {
  const anonId = await loadAnonId();
  const pushToken = await pushGateway.register(anonId);
  await registeredTokenStore.update((stored) =>
    stored.pushToken === pushToken ? stored : { pushToken: null },
  );
  await registerDevice({
    body: { anonId, pushToken, platform: Platform.OS === "android" ? "android" : "ios" },
    validateStatus: isNoContentStatus,
    signal,
  });
  return registeredTokenStore.update(() => ({ pushToken }));
}

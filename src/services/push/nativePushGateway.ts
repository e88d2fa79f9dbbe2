import { openSettings } from "expo-linking";
import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { z } from "zod";
import type { NotificationPermission, PushGateway } from "@/services/push/types";
import { createPersistedStore } from "@/storage/persistedStore";
import { waitWithTimeout } from "@/time/waitWithTimeout";

/** Must equal `defaultChannel` of the expo-notifications plugin in app.config.ts. */
const ANDROID_CHANNEL_ID = "level-alerts";
const TOKEN_TIMEOUT_MS = 10_000;

const FOREGROUND_BEHAVIOR: Notifications.NotificationBehavior = {
  shouldShowBanner: true,
  shouldShowList: true,
  // Android shows no banner for a silent notification.
  shouldPlaySound: true,
  shouldSetBadge: false,
};

const promptStore = createPersistedStore(
  "notification-prompt",
  z.object({ wasShown: z.boolean() }),
  { wasShown: false },
);

let latestToken: unknown;

async function getPermission(): Promise<NotificationPermission> {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (granted) return "granted";
  if (status === Notifications.PermissionStatus.UNDETERMINED) return "undetermined";
  // Android 13+ reports "denied" with canAskAgain both before the prompt and after one refusal.
  return canAskAgain && !(await promptStore.load()).wasShown ? "undetermined" : "denied";
}

async function createAndroidChannel(): Promise<void> {
  if (Platform.OS !== "android") return;
  await Notifications.setNotificationChannelAsync(ANDROID_CHANNEL_ID, {
    name: "Lake level alerts",
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** Without a connection to APNs, iOS neither resolves nor rejects the token request. */
function fetchDeviceToken(): Promise<Notifications.DevicePushToken> {
  return waitWithTimeout(
    Notifications.getDevicePushTokenAsync(),
    TOKEN_TIMEOUT_MS,
    "device push token",
  );
}

export const nativePushGateway: PushGateway = {
  getPermission,
  openSettings,

  async requestPermission() {
    await createAndroidChannel();
    await Notifications.requestPermissionsAsync();
    await promptStore.update(() => ({ wasShown: true }));
  },

  // APNs and FCM issue the token to the installation, so they are not given the anonymous ID.
  async register() {
    if ((await getPermission()) !== "granted") return null;
    await createAndroidChannel();
    latestToken = (await fetchDeviceToken()).data;
    return String(latestToken);
  },

  observeToken(onChange) {
    const subscription = Notifications.addPushTokenListener(({ data }) => {
      // Every token request emits this event, so reporting an unchanged token would loop.
      if (data === latestToken) return;
      latestToken = data;
      onChange();
    });
    return () => subscription.remove();
  },

  observeNotifications(onOpen) {
    Notifications.setNotificationHandler({
      handleNotification: () => Promise.resolve(FOREGROUND_BEHAVIOR),
    });
    const subscription = Notifications.addNotificationResponseReceivedListener(onOpen);
    return () => subscription.remove();
  },
};

import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import { nativePushGateway } from "@/services/push/nativePushGateway";

jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  PermissionStatus: jest.requireActual("expo").PermissionStatus,
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  addPushTokenListener: jest.fn(() => ({ remove: jest.fn() })),
  getDevicePushTokenAsync: jest.fn(async () => ({ data: "device-token" })),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const ANON_ID = "3f0c8a52-6d1e-4b7a-9c35-0e2f7d9b1a64";

function setSystemPermission(status, canAskAgain = true) {
  const granted = status === "granted";
  Notifications.getPermissionsAsync.mockResolvedValue({ status, granted, canAskAgain });
}

beforeEach(() => {
  jest.clearAllMocks();
  setSystemPermission("granted");
});

afterEach(() => jest.useRealTimers());

test.each([
  ["allowed notifications", "granted", "granted", true],
  ["iOS before the prompt", "undetermined", "undetermined", true],
  ["Android 13 before the prompt", "undetermined", "denied", true],
  ["notifications turned off", "denied", "denied", false],
])("reports %s as %s", async (_name, expected, status, canAskAgain) => {
  setSystemPermission(status, canAskAgain);

  expect(await nativePushGateway.getPermission()).toBe(expected);
});

test("reports a first refusal on Android 13 as denied", async () => {
  setSystemPermission("denied", true);
  await nativePushGateway.requestPermission();

  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  expect(await nativePushGateway.getPermission()).toBe("denied");
});

test("returns the device token with permission", async () => {
  expect(await nativePushGateway.register(ANON_ID)).toBe("device-token");
});

test.each(["undetermined", "denied"])("returns null without prompting when %s", async (status) => {
  setSystemPermission(status, false);

  expect(await nativePushGateway.register(ANON_ID)).toBeNull();
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

test("rejects when the token request hangs", async () => {
  jest.useFakeTimers();
  Notifications.getDevicePushTokenAsync.mockReturnValueOnce(new Promise(() => {}));

  await Promise.all([
    expect(nativePushGateway.register(ANON_ID)).rejects.toThrow("within 10000 ms"),
    jest.advanceTimersByTimeAsync(10_000),
  ]);
});

test("creates the notification channel on Android only", async () => {
  await nativePushGateway.register(ANON_ID);

  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({
      ios: [],
      android: [["level-alerts", { name: "Lake level alerts", importance: 6 }]],
    }),
  );
});

test.each([
  ["ignores the event that repeats the registered token", "device-token", 0],
  ["reports a new token", "rotated-token", 1],
])("%s", async (_title, token, expectedCallCount) => {
  const onChange = jest.fn();
  await nativePushGateway.register(ANON_ID);
  nativePushGateway.observeToken(onChange);
  const [emitToken] = Notifications.addPushTokenListener.mock.lastCall;
  emitToken({ data: token });

  expect(onChange).toHaveBeenCalledTimes(expectedCallCount);
});

test("shows a notification that arrives in the foreground", async () => {
  nativePushGateway.observeNotifications(jest.fn());
  const [handler] = Notifications.setNotificationHandler.mock.lastCall;

  expect(await handler.handleNotification()).toMatchObject({
    shouldShowBanner: true,
    shouldPlaySound: true,
  });
});

test("reports a tap on a notification", () => {
  const onOpen = jest.fn();
  nativePushGateway.observeNotifications(onOpen);
  const [emitResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  emitResponse({});

  expect(onOpen).toHaveBeenCalledTimes(1);
});

import { act, waitFor } from "@testing-library/react-native";
import { Platform } from "react-native";
import { loadAnonId } from "@/device/anonId";
import { registeredTokenStore, sendDeviceRegistration } from "@/device/registration";
import { FakePushGateway } from "../../dev/FakePushGateway";
import { api, openApp, returnToApp, setOnline } from "../support/app";

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

const listRegistrations = () => api.getRequests("POST /devices").map(({ body }) => body);

async function waitForRegistrations(count) {
  await waitFor(() => expect(listRegistrations()).toHaveLength(count));
  return listRegistrations();
}

async function openWithPermission(permission) {
  const pushGateway = new FakePushGateway({ permission });
  await openApp({ services: { pushGateway } });
  await waitForRegistrations(1);
  return pushGateway;
}

beforeEach(() => api.setResponse("POST /devices", { status: 204 }));

test("creates one anonymous ID for concurrent callers", async () => {
  const [firstId, secondId] = await Promise.all([loadAnonId(), loadAnonId()]);

  expect(secondId).toBe(firstId);
});

test.each([
  ["undetermined", null],
  ["denied", null],
  ["granted", "fake-push-token"],
])("registers at launch with permission %s and the token %j", async (permission, pushToken) => {
  await openWithPermission(permission);

  expect(listRegistrations()).toEqual([
    { anonId: expect.stringMatching(UUID_PATTERN), pushToken, platform: Platform.OS },
  ]);
});

test("keeps the anonymous ID across a restart", async () => {
  await openWithPermission("undetermined");
  await openApp();
  const [first, second] = await waitForRegistrations(2);

  expect(second.anonId).toBe(first.anonId);
});

test("registers on reconnect after a first launch offline", async () => {
  await setOnline(false);
  await openApp();
  await expect(waitForRegistrations(1)).rejects.toThrow();
  await setOnline(true);

  expect(await waitForRegistrations(1)).toMatchObject([{ pushToken: null }]);
});

test("registers a changed token", async () => {
  const pushGateway = await openWithPermission("granted");
  await act(() => pushGateway.changeToken("rotated-token"));

  expect((await waitForRegistrations(2))[1].pushToken).toBe("rotated-token");
});

test("clears the token when permission is revoked, and restores it when granted again", async () => {
  const pushGateway = await openWithPermission("granted");
  pushGateway.permission = "denied";
  await returnToApp();
  await waitForRegistrations(2);
  pushGateway.permission = "granted";
  await returnToApp();
  const tokens = (await waitForRegistrations(3)).map(({ pushToken }) => pushToken);

  expect(tokens).toEqual(["fake-push-token", null, "fake-push-token"]);
});

describe("after a successful registration", () => {
  let pushGateway;

  beforeEach(async () => {
    pushGateway = new FakePushGateway({ permission: "granted" });
    await sendDeviceRegistration(pushGateway);
  });

  test("leaves the server's token in place when the platform supplies none", async () => {
    pushGateway.isFailing = true;

    await expect(sendDeviceRegistration(pushGateway)).rejects.toThrow();
    expect(listRegistrations()).toHaveLength(1);
  });

  test("still counts the token as registered when a repeat fails", async () => {
    api.setReachable(false);

    await expect(sendDeviceRegistration(pushGateway)).rejects.toThrow();
    expect(await registeredTokenStore.load()).toEqual({ pushToken: "fake-push-token" });
  });

  test("does not count a new token as registered after a captive portal's 200", async () => {
    api.setResponse("POST /devices", { body: "<html>Sign in to Wi-Fi</html>" });
    pushGateway.changeToken("rotated-token");

    await expect(sendDeviceRegistration(pushGateway)).rejects.toThrow();
    expect(await registeredTokenStore.load()).toEqual({ pushToken: null });
  });
});

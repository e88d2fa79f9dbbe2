import { act, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { FakePushGateway } from "../../dev/FakePushGateway";
import { advanceTime, api, openApp, returnToApp } from "../support/app";
import {
  addRuleBelow,
  buildRule,
  expectSwitchValue,
  openAlerts,
  pressButton,
  serveRules,
} from "./support";

const DENIED_TITLE = "Notifications are off";
const NO_TOKEN_TITLE = "Notifications can’t reach this phone yet";

const waitForRemoval = (text) =>
  waitFor(() => expect(screen.queryByText(text)).not.toBeOnTheScreen());

beforeEach(() => void serveRules());

describe("before the permission prompt", () => {
  test("does not prompt at launch or on opening Alerts", async () => {
    const pushGateway = await openAlerts();
    await screen.findByText("No alerts yet");

    expect(pushGateway.promptCount).toBe(0);
    expect(screen.queryByText(DENIED_TITLE)).not.toBeOnTheScreen();
  });

  test("prompts when the first rule is saved, then registers the token", async () => {
    const pushGateway = await openAlerts();
    await addRuleBelow("593");

    await waitFor(() =>
      expect(api.getRequests("POST /devices").at(-1).body.pushToken).toBe("fake-push-token"),
    );
    expect(pushGateway.promptCount).toBe(1);
  });

  test("shows the banner when the user refuses", async () => {
    await openAlerts({ promptResult: "denied" });
    await addRuleBelow("593");

    expect(await screen.findByRole("button", { name: "Open Settings" })).toBeOnTheScreen();
  });

  test("offers the prompt when rules already exist", async () => {
    serveRules([buildRule()]);
    const pushGateway = await openAlerts();
    await pressButton("Turn on notifications");

    await waitForRemoval(DENIED_TITLE);
    expect(pushGateway.promptCount).toBe(1);
  });
});

describe("with permission denied", () => {
  let pushGateway;

  beforeEach(async () => {
    pushGateway = await openAlerts({ permission: "denied" });
  });

  test("shows the banner with a link to Settings", async () => {
    await pressButton("Open Settings");

    expect(screen.getByText(DENIED_TITLE)).toBeOnTheScreen();
    expect(pushGateway.openSettingsCount).toBe(1);
  });

  test("saves a rule without prompting again", async () => {
    await addRuleBelow("593");

    await expectSwitchValue("Below 593.0 ft", true);
    expect(pushGateway.promptCount).toBe(0);
  });

  test("clears the banner on return from Settings", async () => {
    await screen.findByText(DENIED_TITLE);
    pushGateway.permission = "granted";
    await returnToApp();

    await waitForRemoval(DENIED_TITLE);
  });
});

describe("with permission granted", () => {
  test("says that notifications cannot arrive when the server has not accepted the token", async () => {
    api.setResponse("POST /devices", { status: 500 });
    await openAlerts({ permission: "granted" });

    expect(await screen.findByText(NO_TOKEN_TITLE)).toBeOnTheScreen();
  });

  test("clears that notice once a retry obtains a token", async () => {
    const pushGateway = await openAlerts({ permission: "granted", isFailing: true });
    await screen.findByText(NO_TOKEN_TITLE);
    pushGateway.isFailing = false;
    await advanceTime(60_000);

    await waitForRemoval(NO_TOKEN_TITLE);
  });
});

test.each([
  ["another tab", ["/more/alerts"]],
  ["a sheet", ["/more/alerts", "/alert-edit"]],
  ["Score Detail", ["/score"]],
  ["another tab, with Score Detail left open", ["/score", "/more"]],
])("opens Today when a notification is tapped on %s", async (_name, paths) => {
  const pushGateway = new FakePushGateway();
  await openApp({ services: { pushGateway } });
  for (const path of paths) await act(() => router.navigate(path));
  await act(() => pushGateway.openNotification());

  expect(screen).toHavePathname("/");
});

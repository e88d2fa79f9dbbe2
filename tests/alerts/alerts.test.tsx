import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { advanceTime, api, setOnline } from "../support/app";
import { buildProblemResponse } from "../support/problem";
import {
  addRuleBelow,
  buildRule,
  expectSwitchValue,
  findSwitch,
  openAlerts,
  serveRules,
} from "./support";

const BELOW = "Below 590.0 ft";
const ABOVE = "Above 600.0 ft";
const belowRule = buildRule();
const aboveRule = buildRule({ kind: "above", thresholdFt: 600 });

async function setSwitch(name, value) {
  await fireEvent(await findSwitch(name), "valueChange", value);
}

async function deleteBelowRule() {
  const row = await screen.findByRole("button", { name: /^Below 590/ });
  await fireEvent(row, "accessibilityAction", { nativeEvent: { actionName: "delete" } });
}

async function waitForRequests(route, count) {
  await waitFor(() => expect(api.getRequests(route)).toHaveLength(count));
  return api.getRequests(route);
}

test.each([
  ["2.0 ft to go", {}],
  ["Reached now", { thresholdFt: 593 }],
  ["Last sent May 2", { lastFiredAt: "2027-05-02T15:00:00Z" }],
  ["Off", { enabled: false }],
])("shows the status %j below a rule", async (status, values) => {
  serveRules([buildRule(values)]);
  await openAlerts();

  expect(await screen.findByText(status)).toBeOnTheScreen();
});

test("authorizes requests with the registered anonymous ID", async () => {
  serveRules();
  await openAlerts();
  const [registration] = await waitForRequests("POST /devices", 1);
  const [listRequest] = await waitForRequests("GET /alerts", 1);

  expect(listRequest.headers.authorization).toBe(`Bearer ${registration.body.anonId}`);
});

test("disables Add and says why at 10 rules", async () => {
  serveRules(Array.from({ length: 10 }, () => buildRule()));
  await openAlerts();

  expect(await screen.findByText("You have all 10 alerts")).toBeOnTheScreen();
  expect(screen.getByRole("button", { name: "Add" })).toBeDisabled();
});

test("lists a saved rule after an offline restart, though no refresh succeeded", async () => {
  serveRules();
  await openAlerts();
  await screen.findByText("No alerts yet");
  api.setResponse("GET /alerts", "hang");
  await addRuleBelow("593");
  await findSwitch("Below 593.0 ft");
  await setOnline(false);
  await openAlerts();

  await expectSwitchValue("Below 593.0 ft", true);
  expect(screen.getByText("Showing your saved alerts")).toBeOnTheScreen();
});

describe("toggling", () => {
  let handlers;

  beforeEach(async () => {
    handlers = serveRules([belowRule, aboveRule]);
    await openAlerts();
    await findSwitch(BELOW);
  });

  test("moves the switch before the server answers", async () => {
    api.setResponse("PATCH /alerts", "hang");
    await setSwitch(BELOW, false);

    await expectSwitchValue(BELOW, false);
  });

  test("rolls back offline and says why", async () => {
    await setOnline(false);
    await setSwitch(BELOW, false);

    expect(await screen.findByText(/Try again when you have a signal/)).toBeOnTheScreen();
    await expectSwitchValue(BELOW, true);
  });

  test("rolls back only the failed one of two overlapping changes", async () => {
    api.setResponse("GET /alerts", "hang");
    api.setResponse("PATCH /alerts", (request) =>
      request.url.pathname.endsWith(belowRule.id)
        ? { status: 500 }
        : handlers["PATCH /alerts"](request),
    );
    await setSwitch(BELOW, false);
    await setSwitch(ABOVE, false);
    await screen.findByText("Couldn’t change the alert");

    await expectSwitchValue(BELOW, true);
    await expectSwitchValue(ABOVE, false);
  });

  test("sends repeated changes of one rule in order", async () => {
    await setSwitch(BELOW, false);
    await setSwitch(BELOW, true);
    await setSwitch(BELOW, false);
    const requests = await waitForRequests("PATCH /alerts", 3);

    expect(requests.map(({ body }) => body.enabled)).toEqual([false, true, false]);
  });

  test("does not store an unconfirmed change", async () => {
    api.setResponse("PATCH /alerts", "hang");
    await setSwitch(BELOW, false);
    await setOnline(false);
    await openAlerts();

    await expectSwitchValue(BELOW, true);
  });
});

describe("deleting", () => {
  beforeEach(async () => {
    serveRules([belowRule]);
    await openAlerts();
    await findSwitch(BELOW);
  });

  test("removes the rule from the list and the server", async () => {
    await deleteBelowRule();
    const [request] = await waitForRequests("DELETE /alerts", 1);

    expect(request.url.pathname).toBe(`/alerts/${belowRule.id}`);
    expect(await screen.findByText("No alerts yet")).toBeOnTheScreen();
  });

  test.each([
    ["a 500", buildProblemResponse(500)],
    ["a captive portal's 200", { body: "<html>Sign in to Wi-Fi</html>" }],
  ])("restores the rule after %s", async (_name, response) => {
    api.setResponse("DELETE /alerts", response);
    await deleteBelowRule();

    expect(await screen.findByText("Couldn’t delete the alert")).toBeOnTheScreen();
    expect(await findSwitch(BELOW)).toBeOnTheScreen();
  });

  test("reports no failure when the server has already deleted the rule", async () => {
    serveRules();
    api.setResponse("DELETE /alerts", buildProblemResponse(404));
    await deleteBelowRule();
    await waitForRequests("GET /alerts", 2);
    await advanceTime(100);

    expect(screen.queryByText("Couldn’t delete the alert")).not.toBeOnTheScreen();
  });
});

import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { randomUUID } from "node:crypto";
import { Platform } from "react-native";
import { FakePushGateway } from "../../dev/FakePushGateway";
import { api, openApp } from "../support/app";

export function buildRule(values = {}) {
  return {
    id: randomUUID(),
    kind: "below",
    thresholdFt: 590,
    enabled: true,
    armed: true,
    lastFiredAt: null,
    ...values,
  };
}

/** Serves the alert routes from memory. Returns the handlers, so that a test can wrap one. */
export function serveRules(initialRules = []) {
  const rules = new Map(initialRules.map((rule) => [rule.id, rule]));
  const getRuleId = (url) => url.pathname.split("/")[2];
  const saveRule = (rule) => ({ body: rules.set(rule.id, rule).get(rule.id) });
  const handlers = {
    "POST /devices": { status: 204 },
    "GET /alerts": () => ({ body: [...rules.values()] }),
    "POST /alerts": ({ body }) => saveRule(buildRule(body)),
    "PATCH /alerts": ({ url, body }) => saveRule({ ...rules.get(getRuleId(url)), ...body }),
    "DELETE /alerts": ({ url }) => ({ status: rules.delete(getRuleId(url)) ? 204 : 404 }),
  };
  Object.entries(handlers).forEach(([route, handler]) => api.setResponse(route, handler));
  return handlers;
}

export async function openAlerts(gatewaySettings = {}) {
  const pushGateway = new FakePushGateway(gatewaySettings);
  await openApp({ url: "/more/alerts", services: { pushGateway } });
  await screen.findByText("The lake is at 592.0 ft");
  return pushGateway;
}

export async function pressButton(name) {
  await fireEvent.press(await screen.findByRole("button", { name }));
}

export async function typeLevel(text) {
  await fireEvent.changeText(await screen.findByLabelText("Level in feet"), text);
}

export async function addRuleBelow(text) {
  await pressButton("Add an alert");
  await typeLevel(text);
  await pressButton("Save");
}

// Testing Library's switch role and toBeChecked do not recognize Android's native switch.
export const findSwitch = (title) => screen.findByLabelText(title);

export async function expectSwitchValue(title, isOn) {
  const propName = Platform.select({ ios: "value", android: "on" });
  await waitFor(() => expect(screen.getByLabelText(title)).toHaveProp(propName, isOn));
}

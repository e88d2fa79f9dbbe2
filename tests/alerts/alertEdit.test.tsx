import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { api, openApp, setOnline } from "../support/app";
import { buildProblemResponse } from "../support/problem";
import {
  addRuleBelow,
  buildRule,
  expectSwitchValue,
  findSwitch,
  openAlerts,
  pressButton,
  serveRules,
  typeLevel,
} from "./support";

const selectKind = (name) => fireEvent.press(screen.getByRole("radio", { name }));

describe("a new rule", () => {
  let handlers;

  beforeEach(async () => {
    handlers = serveRules();
    await openAlerts();
    await screen.findByText("No alerts yet");
  });

  test("appears enabled after saving below 593", async () => {
    await addRuleBelow("593");

    await expectSwitchValue("Below 593.0 ft", true);
    expect(api.getRequests("POST /alerts")).toMatchObject([
      { body: { kind: "below", thresholdFt: 593 } },
    ]);
  });

  test.each([
    ["Is above", "Increase", "Above 594.5 ft"],
    ["Is below", "Decrease", "Below 589.5 ft"],
    ["Changes", "Increase", "Changes 1.1 ft in 24 hours"],
  ])("saves %j after %s as %j", async (kind, stepperButton, title) => {
    await pressButton("Add");
    await selectKind(kind);
    await pressButton(stepperButton);
    await pressButton("Save");

    await expectSwitchValue(title, true);
  });

  test("keeps a typed level across a change of kind", async () => {
    await pressButton("Add");
    await typeLevel("601");
    await selectKind("Changes");
    await selectKind("Is above");

    expect(screen.getByLabelText("Level in feet")).toHaveDisplayValue("601");
  });

  test("draws the threshold against the level and the pool", async () => {
    await pressButton("Add");
    const name = "From highest to lowest: Pool 594.0, Now 592.0, Your alert 590.0";

    expect(await screen.findByRole("img", { name })).toBeOnTheScreen();
  });

  test("removes the diagram during typing, which keeps Save above the keyboard", async () => {
    await pressButton("Add");
    await fireEvent(await screen.findByLabelText("Level in feet"), "focus");

    expect(screen.queryByText("Now 592.0")).not.toBeOnTheScreen();
  });

  test("says that the condition is already true", async () => {
    await pressButton("Add");
    await typeLevel("593");

    expect(screen.getByText(/already below 593.0 ft, so you’ll be notified/)).toBeOnTheScreen();
  });

  test("names the range and sends nothing for an invalid threshold", async () => {
    await addRuleBelow("700");

    expect(screen.getByText(/Enter a level from 550 to 650 ft/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Save" })).not.toBeBusy();
    expect(api.getRequests("POST /alerts")).toHaveLength(0);
  });

  test("keeps the form and says why when saving offline", async () => {
    await setOnline(false);
    await addRuleBelow("588,5");

    expect(await screen.findByText(/Couldn’t save. You’re offline/)).toBeOnTheScreen();
    expect(screen.getByLabelText("Level in feet")).toHaveDisplayValue("588,5");
  });

  test.each([
    [409, /You already have 10 alerts/],
    [429, /Try again in a minute/],
    [503, /Lake Day isn’t answering right now/],
  ])("explains a %d response", async (status, message) => {
    api.setResponse("POST /alerts", buildProblemResponse(status));
    await addRuleBelow("588");

    expect(await screen.findByText(message)).toBeOnTheScreen();
  });

  test("is stored once, with the edited threshold, when retried after a lost response", async () => {
    api.setResponse("POST /alerts", (request) => {
      handlers["POST /alerts"](request);
      return { status: 504 };
    });
    await addRuleBelow("588");
    await screen.findByText(/Couldn’t save/);
    api.setResponse("POST /alerts", handlers["POST /alerts"]);
    await typeLevel("587");
    await pressButton("Save");

    expect(await findSwitch("Below 587.0 ft")).toBeOnTheScreen();
    expect(screen.getByText(/^1 of 10 alerts/)).toBeOnTheScreen();
  });
});

describe("an existing rule", () => {
  beforeEach(async () => {
    serveRules([buildRule({ kind: "above", thresholdFt: 600.25, enabled: false })]);
    await openAlerts();
    await pressButton(/^Above 600.25 ft/);
  });

  test("opens with its kind and exact threshold", async () => {
    expect(await screen.findByLabelText("Level in feet")).toHaveDisplayValue("600.25");
    expect(screen.getByRole("radio", { name: "Is above" })).toBeChecked();
  });

  test("is replaced and enabled by Save", async () => {
    await typeLevel("605");
    await pressButton("Save");

    await expectSwitchValue("Above 605.0 ft", true);
    expect(screen.getByText(/^1 of 10 alerts/)).toBeOnTheScreen();
  });

  test("is removed by Delete", async () => {
    await pressButton("Delete");

    await waitFor(() => expect(screen.queryByText("Edit alert")).not.toBeOnTheScreen());
    expect(screen.getByText("No alerts yet")).toBeOnTheScreen();
  });
});

test("says that a linked rule has been deleted", async () => {
  serveRules();
  await openApp({ url: "/alert-edit?id=missing" });

  expect(await screen.findByText(/This alert has been deleted/)).toBeOnTheScreen();
});

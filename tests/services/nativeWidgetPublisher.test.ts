import { setEntityCatalogAsync } from "expo-app-intents";
import { createWidget } from "expo-widgets";
import { readFileSync } from "node:fs";
import { NativeModules, Platform } from "react-native";
import { buildWidgetTimeline } from "@/widgets/timeline";
import createAppConfig from "../../app.config";
import { buildConditions, NOW } from "../support/conditions";

jest.mock("expo-app-intents", () => ({ setEntityCatalogAsync: jest.fn() }));
jest.mock("expo-linking", () => ({ createURL: (path) => `lakeday://${path}` }));
jest.mock("expo-widgets", () => ({ createWidget: jest.fn(() => ({ updateTimeline: jest.fn() })) }));

// react-native-android-widget reads its native module once, on import.
NativeModules.AndroidWidget = {
  getWidgetInfo: jest.fn(async (widgetName) => [
    widgetName === "LakeDaySmall"
      ? { widgetId: 1, width: 158, height: 158 }
      : { widgetId: 2, width: 338, height: 158 },
  ]),
  drawWidgetById: jest.fn(),
};

function listConfiguredWidgetNames(pluginName) {
  const [, options] = createAppConfig().plugins.find((plugin) => plugin[0] === pluginName);
  return options.widgets.map((widget) => widget.name);
}

beforeAll(async () => {
  const { nativeWidgetPublisher } = jest.requireActual("@/services/widgets/nativeWidgetPublisher");
  await nativeWidgetPublisher.publish(buildWidgetTimeline(buildConditions(), Date.parse(NOW)));
});

if (Platform.OS === "ios") {
  test("updates the widget that the app config declares", () => {
    expect(createWidget.mock.calls.map(([name]) => name)).toEqual(
      listConfiguredWidgetNames("expo-widgets"),
    );
  });

  test("hands WidgetKit every entry with its date and the link to Today", () => {
    const [entries] = createWidget.mock.results[0].value.updateTimeline.mock.lastCall;

    expect([entries[0], entries.at(-1)]).toMatchObject([
      { date: new Date(NOW), props: { url: "lakeday:///", content: { scoreText: "100" } } },
      {
        date: new Date("2027-05-16T09:41:00-05:00"),
        props: { url: "lakeday:///", content: { headline: "Data is old" } },
      },
    ]);
  });

  test("hands Siri each reply with its start time", () => {
    const [, entities] = setEntityCatalogAsync.mock.lastCall;

    expect(entities[0]).toEqual({
      id: "1810392060000",
      title: "Yes. Belton Lake scores 100, Good. Light wind and 75 degrees.",
      metadata: { startMs: "1810392060000" },
    });
  });

  test("writes the catalog kind and the metadata key that the Swift intent reads", () => {
    const [kind, [{ metadata }]] = setEntityCatalogAsync.mock.lastCall;
    const swiftSource = readFileSync("app-intents/CheckLakeDayIntent.swift", "utf8");

    expect(swiftSource).toContain(`entities(ofKind: "${kind}")`);
    expect(swiftSource).toContain(`metadata["${Object.keys(metadata)[0]}"]`);
  });
} else {
  test("updates the widgets that the app config declares", () => {
    expect(NativeModules.AndroidWidget.getWidgetInfo.mock.calls.flat()).toEqual(
      listConfiguredWidgetNames("react-native-android-widget"),
    );
  });

  test("draws the current entry in the layout for each widget’s size", () => {
    const [smallTree, mediumTree] = NativeModules.AndroidWidget.drawWidgetById.mock.calls.map(
      ([{ light }]) => JSON.stringify(light),
    );

    expect(smallTree).toContain('"text":"592.0 ft"');
    expect(mediumTree).toContain('"text":"Best: Fishing 100"');
  });

  test("links the widget to Today", () => {
    const [{ light }] = NativeModules.AndroidWidget.drawWidgetById.mock.lastCall;

    expect(light.props.clickActionData).toEqual({ uri: "lakeday:///" });
  });
}

import * as components from "@expo/ui/swift-ui";
import * as modifiers from "@expo/ui/swift-ui/modifiers";
import { runInNewContext } from "node:vm";
import { jsx } from "react/jsx-runtime";
import { TextWidget } from "react-native-android-widget";
import { renderAndroidWidget } from "@/widgets/android/renderAndroidWidget";
import { buildDialStrokes } from "@/widgets/dial";
import { lakeDayWidget } from "@/widgets/ios/lakeDayWidget";
import { SAMPLE_CONTENT } from "./sampleContent";

jest.mock("expo-widgets", () => ({
  createWidget: (_name, layout, initialProps) => ({ layout, initialProps }),
}));

const TODAY_URL = "lakeday:///";
const AS_OF = "As of 9:35 AM";
const EXPIRED_TEXTS = [
  "Belton Lake",
  "Data is old",
  "Last updated May 15. Open Lake Day to refresh.",
];
const NO_DATA_TEXTS = ["Belton Lake", "No readings yet", "Open Lake Day to load them."];

/** Evaluates the layout string with only the globals that the widget extension provides. */
function renderIosWidget(content, size) {
  const globals = { ...components, ...modifiers, _jsx: jsx, _jsxs: jsx };
  const renderLayout = runInNewContext(`(${lakeDayWidget.layout})`, globals);
  return renderLayout(
    { content, url: TODAY_URL, dialStrokes: buildDialStrokes(content) },
    { widgetFamily: size === "small" ? "systemSmall" : "systemMedium" },
  );
}

function listIosTexts(element) {
  if (!element) return [];
  if (element.type === components.Text) return [element.props.children];
  return [element.props.children].flat(2).flatMap(listIosTexts);
}

function listAndroidTexts(element) {
  if (!element) return [];
  if (element.type === TextWidget) return [element.props.text];
  return [element.type(element.props)].flat(2).flatMap(listAndroidTexts);
}

describe.each([
  ["iOS", (content, size) => listIosTexts(renderIosWidget(content, size))],
  [
    "Android",
    (content, size) =>
      listAndroidTexts(
        renderAndroidWidget(
          content,
          { width: size === "small" ? 158 : 338, height: 158 },
          TODAY_URL,
        ),
      ),
  ],
])("%s widget", (_platform, listTexts) => {
  test.each([
    ["normal", ["Belton Lake", "83", "Good", "592.0 ft", AS_OF]],
    ["warning", ["Stay off the water", "0", "Poor", "592.0 ft", AS_OF]],
    ["storms", ["Not right now", "100", "Storms", "592.0 ft", AS_OF]],
    ["flood", ["Not today", "70", "Flood", "609.1 ft", AS_OF]],
    ["forecast", ["Belton Lake", "100", "Good", "592.0 ft", "Forecast", AS_OF]],
    ["no-score", ["Belton Lake", "–", "No score", "592.0 ft", AS_OF]],
    ["old-data", ["Belton Lake", "83", "Good", "592.0 ft", "Old data", AS_OF]],
    ["expired", EXPIRED_TEXTS],
    ["no-data", NO_DATA_TEXTS],
  ])("shows the %s state at the small size", (state, expectedTexts) => {
    expect(listTexts(SAMPLE_CONTENT[state], "small")).toEqual(expectedTexts);
  });

  test.each([
    ["normal", `83|Good|Belton Lake|592.0 ft · −2.0|18 mph SSW|Best: Boating 100|${AS_OF}`],
    [
      "warning",
      `0|Poor|Stay off the water|592.0 ft · −2.0|5 mph SSW|Tornado warning until 10:15 AM|${AS_OF}`,
    ],
    [
      "storms",
      `100|Storms|Not right now|592.0 ft · −2.0|5 mph SSW|60% chance of thunder this hour|${AS_OF}`,
    ],
    [
      "flood",
      `70|Flood|Not today|609.1 ft · +15.1|5 mph SSW|The lake is 15.1 ft above pool|${AS_OF}`,
    ],
    [
      "forecast",
      `100|Good|Belton Lake|592.0 ft · −2.0|5 mph SSW|Best: Fishing 100|${AS_OF}|Forecast`,
    ],
    ["no-score", `–|No score|Belton Lake|592.0 ft · −2.0|No wind reading|${AS_OF}`],
    [
      "old-data",
      `83|Good|Belton Lake|592.0 ft · −2.0|18 mph SSW|Best: Boating 100|${AS_OF}|Old data`,
    ],
    ["expired", EXPIRED_TEXTS.join("|")],
    ["no-data", NO_DATA_TEXTS.join("|")],
  ])("shows the %s state at the medium size", (state, expectedTexts) => {
    expect(listTexts(SAMPLE_CONTENT[state], "medium").join("|")).toBe(expectedTexts);
  });
});

describe("iOS", () => {
  test("opens Today when tapped", () => {
    const widget = renderIosWidget(SAMPLE_CONTENT.normal, "small");

    expect(widget.props.modifiers).toContainEqual({ $type: "widgetURL", url: "lakeday:///" });
  });

  test("has a spoken summary", () => {
    const widget = renderIosWidget(SAMPLE_CONTENT.normal, "medium");

    expect(widget.props.modifiers).toContainEqual({
      $type: "accessibilityLabel",
      label:
        "Belton Lake. Score 83. Good. Level 592.0 ft. Wind 18 mph SSW. Best: Boating 100. As of 9:35 AM",
    });
  });

  test("shows the no-data state before the app has run", () => {
    expect(lakeDayWidget.initialProps.content).toEqual(SAMPLE_CONTENT["no-data"]);
  });

  test("fills the dial clockwise from 8 o’clock in proportion to the score", () => {
    const [track, scoreArc] = buildDialStrokes(SAMPLE_CONTENT.normal).slice(3);

    expect(scoreArc.rotationDeg).toBeCloseTo(-210);
    expect(scoreArc.dash[0] / track.dash[0]).toBeCloseTo(0.83);
  });
});

describe("Android", () => {
  const widget = renderAndroidWidget(
    SAMPLE_CONTENT.forecast,
    { width: 158, height: 158 },
    TODAY_URL,
  );

  test("opens Today when tapped", () => {
    expect(widget.props).toMatchObject({
      clickAction: "OPEN_URI",
      clickActionData: { uri: "lakeday:///" },
    });
  });

  test("has a spoken summary", () => {
    expect(widget.props.accessibilityLabel).toBe(
      "Belton Lake. Forecast. Score 100. Good. Level 592.0 ft. Wind 5 mph SSW. Best: Fishing 100. As of 9:35 AM",
    );
  });
});

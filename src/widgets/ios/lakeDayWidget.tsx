import {
  Circle,
  HStack,
  Image,
  ProgressView,
  Spacer,
  Text,
  VStack,
  ZStack,
} from "@expo/ui/swift-ui";
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  fixedSize,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  offset,
  opacity,
  padding,
  progressViewStyle,
  rotationEffect,
  shapes,
  strokeBorder,
  tint,
  widgetURL,
} from "@expo/ui/swift-ui/modifiers";
import { createWidget, type WidgetEnvironment } from "expo-widgets";
import type { ReactNode } from "react";
import type { MessageContent, ScoreContent, WidgetContent, WidgetRow } from "@/widgets/content";
import type { DialStroke } from "@/widgets/dial";

type Props = { content: WidgetContent; dialStrokes: DialStroke[]; url?: string };

// Shown before the app has run. The Xcode build evaluates this file with every "@/" import
// empty, so it cannot use NO_DATA_CONTENT.
const INITIAL_PROPS: Props = {
  content: {
    kind: "message",
    background: { top: "#0B559C", bottom: "#2672B4" },
    symbol: { ios: "water.waves", android: "water" },
    title: "Belton Lake",
    headline: "No readings yet",
    message: "Open Lake Day to load them.",
    accessibilityLabel: "No readings yet. Open Lake Day to load them.",
  },
  dialStrokes: [],
};

// Babel turns this function into a string that the widget extension evaluates. It can reference
// only its parameters and the exports of @expo/ui, under their original names.
function renderLayout({ content, dialStrokes, url }: Props, environment: WidgetEnvironment) {
  "widget";
  const isSmall = environment.widgetFamily === "systemSmall";

  function renderText(
    text: string,
    size: number,
    weight: "regular" | "semibold" | "bold",
    maxLineCount = 1,
  ) {
    return (
      <Text modifiers={[font({ size, weight }), lineLimit(maxLineCount), minimumScaleFactor(0.7)]}>
        {text}
      </Text>
    );
  }

  function renderBadgeRow(badge: string, leadingView: ReactNode) {
    return (
      <HStack spacing={0}>
        {leadingView}
        <Spacer minLength={0} />
        {badge !== "" && (
          <Text
            modifiers={[
              font({ size: 11, weight: "semibold" }),
              padding({ horizontal: 6, vertical: 1.5 }),
              background("#00000040", shapes.capsule()),
              padding({ leading: 2 }),
              fixedSize(),
            ]}
          >
            {badge}
          </Text>
        )}
      </HStack>
    );
  }

  function renderDialStroke(stroke: DialStroke, strokeIndex: number) {
    return (
      <Circle
        key={strokeIndex}
        modifiers={[
          foregroundStyle("#00000000"),
          frame({ width: stroke.diameter, height: stroke.diameter }),
          strokeBorder({
            shape: "circle",
            content: stroke.color,
            style: { lineWidth: stroke.width, lineCap: "round", dash: stroke.dash },
          }),
          rotationEffect(stroke.rotationDeg),
          opacity(stroke.opacity),
        ]}
      />
    );
  }

  function renderRow(row: WidgetRow) {
    return (
      <HStack key={row.symbol.ios} spacing={6}>
        <Image systemName={row.symbol.ios} size={14} modifiers={[frame({ width: 20 })]} />
        {renderText(row.text, row.fontSize, "semibold", 2)}
      </HStack>
    );
  }

  function renderSmall(score: ScoreContent) {
    return (
      <VStack alignment="leading" spacing={1}>
        {renderText(score.title, 14, "semibold")}
        <Spacer minLength={0} />
        <HStack alignment="firstTextBaseline" spacing={4}>
          {renderText(score.scoreText, 46, "bold")}
          <HStack modifiers={[foregroundStyle(score.ratingColor), fixedSize()]}>
            {renderText(score.ratingLabel, 14, "bold")}
          </HStack>
        </HStack>
        <ProgressView
          value={score.gaugePercent / 100}
          modifiers={[progressViewStyle("linear"), tint(score.gaugeColor)]}
        />
        <Spacer minLength={4} />
        {renderBadgeRow(score.badge, renderText(score.levelText, 16, "semibold"))}
        {renderText(score.timestampText, 12, "regular")}
      </VStack>
    );
  }

  function renderMedium(score: ScoreContent) {
    return (
      <HStack spacing={14}>
        <ZStack modifiers={[offset({ y: 12 })]}>
          {dialStrokes.map(renderDialStroke)}
          <VStack spacing={-4} modifiers={[offset({ y: 2 })]}>
            {renderText(score.scoreText, 38, "bold")}
            {renderText(score.ratingLabel, 14, "semibold")}
          </VStack>
        </ZStack>
        <VStack alignment="leading" spacing={5}>
          {renderText(score.title, 16, "semibold")}
          {score.rows.map(renderRow)}
          {renderBadgeRow(score.badge, renderText(score.timestampText, 12, "regular"))}
        </VStack>
      </HStack>
    );
  }

  function renderMessage(message: MessageContent) {
    return (
      <VStack alignment="leading" spacing={2}>
        <HStack>
          {renderText(message.title, 14, "semibold")}
          <Spacer minLength={0} />
          <Image systemName={message.symbol.ios} size={18} />
        </HStack>
        <Spacer minLength={0} />
        {renderText(message.headline, isSmall ? 16 : 24, "bold")}
        {renderText(message.message, 13, "regular", 3)}
      </VStack>
    );
  }

  const renderScore = isSmall ? renderSmall : renderMedium;
  const rootModifiers = [
    foregroundStyle("#FFFFFF"),
    accessibilityElement("ignore"),
    accessibilityLabel(content.accessibilityLabel),
    containerBackground(
      {
        type: "linearGradient",
        colors: [content.background.top, content.background.bottom],
        startPoint: { x: 0.5, y: 0 },
        endPoint: { x: 0.5, y: 1 },
      },
      "widget",
    ),
  ];
  if (url) rootModifiers.push(widgetURL(url));

  return (
    <VStack modifiers={rootModifiers}>
      {content.kind === "message" ? renderMessage(content) : renderScore(content)}
    </VStack>
  );
}

/** Its name is that of the widget in app.config.ts. */
export const lakeDayWidget = createWidget("LakeDayWidget", renderLayout, INITIAL_PROPS);

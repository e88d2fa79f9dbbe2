import { formatCompassPoint, formatFeet, formatSignedFeet } from "@/format";
import { LAKE } from "@/lake";
import { ACTIVITIES, SUBJECT_LABELS, SUBJECT_SYMBOLS } from "@/scoring/activities";
import type { Assessment, Weather } from "@/scoring/assessment";
import { getRating } from "@/scoring/rating";
import { formatMonthDay, formatTimestamp } from "@/time/format";
import { selectScene } from "@/today/scene";
import { SYMBOLS, type SymbolName } from "@/ui/symbols";
import { FIXED_COLORS } from "@/ui/theme";
import type { Snapshot } from "@/widgets/snapshot";

export type WidgetRow = { symbol: SymbolName; text: string; fontSize: number };
type Background = { top: string; bottom: string };

export type ScoreContent = {
  kind: "score";
  background: Background;
  title: string;
  scoreText: string;
  /** The filled part of the dial or bar, 0 to 100. */
  gaugePercent: number;
  gaugeColor: string;
  ratingLabel: string;
  ratingColor: string;
  levelText: string;
  rows: WidgetRow[];
  badge: "Forecast" | "Old data" | "";
  timestampText: string;
  accessibilityLabel: string;
};

export type MessageContent = {
  kind: "message";
  background: Background;
  symbol: SymbolName;
  title: string;
  headline: string;
  message: string;
  accessibilityLabel: string;
};

/** Everything that a widget draws. iOS stores it in a property list, so no value may be null. */
export type WidgetContent = ScoreContent | MessageContent;

const HAZARD_BACKGROUND = { top: "#5A130F", bottom: "#93261E" };
const OLD_DATA_BACKGROUND = { top: "#2B3945", bottom: "#4A5B69" };
const INACTIVE_GAUGE_COLOR = "#B9C7D1";
/** A longer row needs a smaller font to fit on two lines. */
const MAX_FULL_SIZE_ROW_LENGTH = 31;

export const NO_DATA_CONTENT: MessageContent = {
  kind: "message",
  background: { top: "#0B559C", bottom: "#2672B4" },
  symbol: SYMBOLS.level,
  title: LAKE.name,
  headline: "No readings yet",
  message: "Open Lake Day to load them.",
  accessibilityLabel: "No readings yet. Open Lake Day to load them.",
};

/** Stays on screen indefinitely, so it has a date instead of a weekday, and no score. */
export function buildExpiredContent(updatedAtMs: number): MessageContent {
  const headline = "Data is old";
  const message = `Last updated ${formatMonthDay(updatedAtMs)}. Open Lake Day to refresh.`;
  return {
    kind: "message",
    background: OLD_DATA_BACKGROUND,
    symbol: SYMBOLS.clock,
    title: LAKE.name,
    headline,
    message,
    accessibilityLabel: `${headline}. ${message}`,
  };
}

function buildRow(symbol: SymbolName, text: string): WidgetRow {
  return { symbol, text, fontSize: text.length > MAX_FULL_SIZE_ROW_LENGTH ? 12 : 14 };
}

function describeWind({ windMph, windDirDeg }: Weather): string {
  if (windMph === null) return "No wind reading";
  if (windMph === 0) return "Calm";
  return windDirDeg === null
    ? `${windMph} mph`
    : `${windMph} mph ${formatCompassPoint(windDirDeg)}`;
}

/** The hazard, else the top activity. No activity is recommended under a red hazard. */
function buildAdviceRows({ assessment, recommendation }: Snapshot): WidgetRow[] {
  const { hazards, scores } = assessment;
  if (hazards.length > 0) return [buildRow(SYMBOLS.warning, recommendation.reason)];
  if (!scores) return [];
  const topActivity = ACTIVITIES.reduce((top, activity) =>
    scores[activity].value > scores[top].value ? activity : top,
  );
  const text = `Best: ${SUBJECT_LABELS[topActivity]} ${scores[topActivity].value}`;
  return [buildRow(SUBJECT_SYMBOLS[topActivity], text)];
}

function selectBackground({ assessment, conditions, hasStaleReading }: Snapshot): Background {
  if (assessment.hazards.length > 0) return HAZARD_BACKGROUND;
  if (assessment.staleReadingTimeMs !== null) return OLD_DATA_BACKGROUND;
  const scene = selectScene(assessment.timeMs, hasStaleReading ? null : conditions.sky, []);
  return { top: scene.skyTop, bottom: scene.skyBottom };
}

function selectBadge({ staleReadingTimeMs, isForecast }: Assessment): ScoreContent["badge"] {
  if (staleReadingTimeMs !== null) return "Old data";
  return isForecast ? "Forecast" : "";
}

function buildScoreFields({ scores, hazards, staleReadingTimeMs }: Assessment) {
  const score = scores?.overall.value;
  const { label, tone } = getRating(score ?? 0, hazards);
  const hasRating = hazards.length > 0 || score !== undefined;
  const isCurrent = hazards.length > 0 || (hasRating && staleReadingTimeMs === null);
  const gaugeColor = isCurrent ? FIXED_COLORS[`${tone}OnSky`] : INACTIVE_GAUGE_COLOR;
  return {
    scoreText: String(score ?? "–"),
    gaugePercent: score ?? 0,
    gaugeColor,
    ratingLabel: hasRating ? label : "No score",
    // The gauge's red has too little contrast as text.
    ratingColor: isCurrent && tone !== "poor" ? gaugeColor : FIXED_COLORS.onColor,
  };
}

export function buildScoreContent(snapshot: Snapshot): ScoreContent {
  const { conditions, assessment, recommendation, readingTimeMs } = snapshot;
  const { hazards, poolDifferenceFt, weather, timeMs } = assessment;
  const { levelFt } = conditions;

  const title = hazards.length > 0 ? recommendation.headline : LAKE.name;
  const scoreFields = buildScoreFields(assessment);
  const levelText = levelFt === null ? "No level" : `${formatFeet(levelFt)} ft`;
  const poolSuffix = poolDifferenceFt === null ? "" : ` · ${formatSignedFeet(poolDifferenceFt)}`;
  const windText = describeWind(weather);
  const adviceRows = buildAdviceRows(snapshot);
  const badge = selectBadge(assessment);
  const timestampText =
    readingTimeMs === null ? "No readings yet" : `As of ${formatTimestamp(readingTimeMs, timeMs)}`;

  const summarySentences = [
    title,
    badge,
    assessment.scores && `Score ${scoreFields.scoreText}`,
    scoreFields.ratingLabel,
    levelFt !== null && `Level ${levelText}`,
    weather.windMph !== null && `Wind ${windText}`,
    ...adviceRows.map((row) => row.text),
    timestampText,
  ];

  return {
    kind: "score",
    background: selectBackground(snapshot),
    title,
    ...scoreFields,
    levelText,
    rows: [
      buildRow(SYMBOLS.level, levelText + poolSuffix),
      buildRow(SYMBOLS.wind, windText),
      ...adviceRows,
    ],
    badge,
    timestampText,
    accessibilityLabel: summarySentences.filter(Boolean).join(". "),
  };
}

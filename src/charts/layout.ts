import { findNearestIndex } from "@/charts/findNearestIndex";
import { buildChartGeometry, type ChartGeometry } from "@/charts/geometry";
import type { ChartData, Size, TimeTick } from "@/charts/types";

/** Labels inside a chart grow less than other text, so that the plot keeps its room. */
export const MAX_LABEL_SCALE = 1.3;

const LABEL_MARGIN = 6;
const VALUE_LABEL_LENGTH = 5;
const VALUE_TICK_COUNT = 4;
const REFERENCE_LABEL_POSITION_COUNT = 8;

export type ChartLabel = { text: string; frame: Size & { left: number; top: number } };
export type ChartLayout = ReturnType<typeof buildChartLayout>;

/** An upper estimate of the size of one character of a label. */
export function getCharacterSize(fontScale: number): Size {
  const labelScale = Math.min(fontScale, MAX_LABEL_SCALE);
  return { width: 8 * labelScale, height: 18 * labelScale };
}

function layOutValueTicks(data: ChartData, geometry: ChartGeometry, character: Size) {
  const { formatValueTick = String } = data;
  return geometry.valueScale.ticks(VALUE_TICK_COUNT).map((value) => {
    const y = geometry.valueScale(value);
    const frame = {
      left: geometry.width + LABEL_MARGIN,
      top: y - character.height / 2,
      width: VALUE_LABEL_LENGTH * character.width,
      height: character.height,
    };
    return { y, text: formatValueTick(value), frame };
  });
}

function layOutTimeLabels(ticks: readonly TimeTick[], geometry: ChartGeometry, character: Size) {
  const labels: ChartLabel[] = [];
  let previousRight = 0;
  for (const { timeMs, label: text } of ticks) {
    const width = (text.length + 1) * character.width;
    const left = Math.max(0, geometry.timeScale(timeMs) - width / 2);
    if (left < previousRight) continue;
    const top = geometry.height + LABEL_MARGIN;
    labels.push({ text, frame: { left, top, width, height: character.height } });
    previousRight = left + width;
  }
  return labels;
}

/** The number of line segments whose bounding box intersects `frame`. */
function countCoveredSegments({ xs, series }: ChartGeometry, frame: ChartLabel["frame"]): number {
  const firstIndex = findNearestIndex(xs, frame.left);
  const lastIndex = findNearestIndex(xs, frame.left + frame.width);
  let segmentCount = 0;
  for (const { ys } of series) {
    for (let index = firstIndex; index <= lastIndex; index++) {
      const startY = ys[index] ?? null;
      if (startY === null) continue;
      const endY = ys[index + 1] ?? startY;
      const isAbove = startY < frame.top && endY < frame.top;
      const isBelow = startY > frame.top + frame.height && endY > frame.top + frame.height;
      if (!isAbove && !isBelow) segmentCount++;
    }
  }
  return segmentCount;
}

/** Positions the label along the line, above or below it, where it covers the least data. */
export function layOutReferenceLine(
  { value, label: text }: NonNullable<ChartData["referenceLine"]>,
  geometry: ChartGeometry,
  character: Size,
) {
  const y = geometry.valueScale(value);
  const size = { width: (text.length + 1) * character.width, height: character.height };
  const maxLeft = geometry.width - size.width;
  const stepX = maxLeft / REFERENCE_LABEL_POSITION_COUNT;
  const tops = [y - size.height - 2, y + 2].filter(
    (top) => top >= 0 && top + size.height <= geometry.height,
  );
  let best = { frame: { left: 0, top: 0, ...size }, segmentCount: Infinity };
  for (const top of tops) {
    for (let index = 0; index < REFERENCE_LABEL_POSITION_COUNT && best.segmentCount > 0; index++) {
      const frame = { left: maxLeft - index * stepX, top, ...size };
      const segmentCount = countCoveredSegments(geometry, frame);
      if (segmentCount < best.segmentCount) best = { frame, segmentCount };
    }
  }
  return { y, text, frame: best.frame };
}

function layOutShadedSpans({ shadedSpans = [] }: ChartData, { timeScale }: ChartGeometry) {
  const getClampedX = timeScale.copy().clamp(true);
  return shadedSpans.map(({ startMs, endMs, color = "screenBackground" }) => {
    const x = getClampedX(startMs);
    return { x, width: getClampedX(endMs) - x, color };
  });
}

/** Lays out a chart of the given size: the plot, values to its right and times below it. */
export function buildChartLayout(data: ChartData, size: Size, fontScale: number) {
  const character = getCharacterSize(fontScale);
  const geometry = buildChartGeometry(data, {
    width: size.width - VALUE_LABEL_LENGTH * character.width - LABEL_MARGIN,
    height: size.height - character.height - LABEL_MARGIN,
  });
  return {
    size,
    geometry,
    valueTicks: layOutValueTicks(data, geometry, character),
    timeLabels: layOutTimeLabels(data.timeTicks ?? [], geometry, character),
    referenceLine:
      data.referenceLine && layOutReferenceLine(data.referenceLine, geometry, character),
    shadedSpans: layOutShadedSpans(data, geometry),
  };
}

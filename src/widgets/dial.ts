import { buildDialArcPath, DIAL_BANDS, DIAL_SWEEP_RADIANS } from "@/scoring/dialGeometry";
import { MAX_SCORE } from "@/scoring/scores";
import { FIXED_COLORS } from "@/ui/theme";
import type { ScoreContent, WidgetContent } from "@/widgets/content";

export const DIAL_SIZE = 124;

const BAND = { radius: 60, width: 2, opacity: 1 };
const TRACK = { radius: 50, width: 9, opacity: 1 };
/** The knob is an arc so short that only its round caps show. */
const KNOB_SCORE_SPAN = 0.1;

type Arc = typeof TRACK & { startScore: number; endScore: number; color: string };

/** The arcs of the medium widget's dial, from back to front. */
function listDialArcs({ gaugePercent, gaugeColor, background }: ScoreContent): Arc[] {
  const scaleArcs = [
    ...DIAL_BANDS.map(({ band, ...range }) => ({
      ...BAND,
      ...range,
      color: FIXED_COLORS[`${band}OnSky`],
    })),
    { ...TRACK, startScore: 0, endScore: MAX_SCORE, color: FIXED_COLORS.onColor, opacity: 0.2 },
  ];
  if (gaugePercent === 0) return scaleArcs;
  return [
    ...scaleArcs,
    { ...TRACK, startScore: 0, endScore: gaugePercent, color: gaugeColor },
    {
      ...TRACK,
      width: 5,
      startScore: gaugePercent,
      endScore: gaugePercent + KNOB_SCORE_SPAN,
      color: background.top,
    },
  ];
}

/** The dial as an SVG document, for Android. */
export function buildDialSvg(content: ScoreContent): string {
  const paths = listDialArcs(content).map(
    ({ startScore, endScore, radius, width, color, opacity }) =>
      `<path d="${buildDialArcPath(startScore, endScore, radius)}" stroke="${color}" stroke-width="${width}" stroke-opacity="${opacity}"/>`,
  );
  const viewBox = `${-DIAL_SIZE / 2} ${-DIAL_SIZE / 2} ${DIAL_SIZE} ${DIAL_SIZE}`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="${viewBox}" fill="none" stroke-linecap="round">${paths.join("")}</svg>`;
}

/**
 * The dial for iOS, whose widget runtime has no path or trim. Each arc is the first dash of a
 * rotated circle's border, which starts at 3 o'clock and runs clockwise.
 */
export function buildDialStrokes(content: WidgetContent) {
  if (content.kind === "message") return [];
  return listDialArcs(content).map(({ startScore, endScore, radius, width, color, opacity }) => ({
    color,
    opacity,
    width,
    diameter: 2 * radius + width,
    dash: [
      ((endScore - startScore) / MAX_SCORE) * DIAL_SWEEP_RADIANS * radius,
      2 * Math.PI * radius,
    ],
    rotationDeg: ((startScore / MAX_SCORE - 0.5) * DIAL_SWEEP_RADIANS * 180) / Math.PI - 90,
  }));
}

export type DialStroke = ReturnType<typeof buildDialStrokes>[number];

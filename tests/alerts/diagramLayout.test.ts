import * as fc from "fast-check";
import { computeDiagramLines, LABEL_HEIGHT } from "@/alerts/diagramLayout";

const DIAGRAM_HEIGHT = 108;

const buildLevel = (levelFt, change24hFt = 0) => ({ levelFt, change24hFt, isStale: false });
const listLabels = (lines) => lines.map(({ markers }) => markers.map(({ label }) => label));

test("puts markers of equal elevation on one line", () => {
  const lines = computeDiagramLines(
    { kind: "above", thresholdFt: 594 },
    buildLevel(592),
    DIAGRAM_HEIGHT,
  );

  expect(listLabels(lines)).toEqual([["Pool 594.0", "Your alert 594.0"], ["Now 592.0"]]);
});

test("measures a change from the level 24 hours ago", () => {
  const lines = computeDiagramLines(
    { kind: "change24h", thresholdFt: 1 },
    buildLevel(600, 1.5),
    DIAGRAM_HEIGHT,
  );

  expect(listLabels(lines)).toEqual([["Now 600.0"], ["Up 1.0 ft"], ["Down 1.0 ft"]]);
});

test("keeps every label inside the diagram and clear of the line above it", () => {
  const elevationFt = fc.integer({ min: 55_000, max: 65_000 }).map((value) => value / 100);
  const property = fc.property(elevationFt, elevationFt, (thresholdFt, levelFt) => {
    const lines = computeDiagramLines(
      { kind: "below", thresholdFt },
      buildLevel(levelFt),
      DIAGRAM_HEIGHT,
    );
    lines.forEach(({ y }, lineIndex) => {
      expect(y - (lines[lineIndex - 1]?.y ?? 0)).toBeGreaterThanOrEqual(LABEL_HEIGHT);
      expect(y).toBeLessThan(DIAGRAM_HEIGHT);
    });
  });

  fc.assert(property, { seed: 594 });
});

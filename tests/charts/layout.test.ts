import { buildChartLayout } from "@/charts/layout";

/** Lays out one series on a plot that is 300 pt wide, with values from y = 112 up to y = 12. */
function buildLayout(values, options = {}) {
  const timesMs = values.map((_, index) => index);
  const data = { timesMs, series: [{ values, color: "water" }], ...options };
  return buildChartLayout(data, { width: 346, height: 136 }, 1);
}

const buildSeries = (values) => buildLayout(values, { valueDomain: [0, 100] }).geometry.series[0];
const getTickTexts = (layout) => layout.valueTicks.map((tick) => tick.text);

describe("paths", () => {
  test("breaks the line at a null value", () => {
    expect(buildSeries([0, 50, null, 100, 100]).linePath).toBe("M0,112L75,62M225,12L300,12");
  });

  test("leaves the area under a gap unfilled", () => {
    expect(buildSeries([0, 50, null, 100, 100]).areaPath).toBe(
      "M0,112L75,62V112H0ZM225,12L300,12V112H225Z",
    );
  });

  test("fills the area of a negative value up to 0", () => {
    const layout = buildLayout([-50, -50], { valueDomain: [-100, 100] });

    expect(layout.geometry.series[0].areaPath).toBe("M0,87L300,87V62H0Z");
  });

  test("draws a point between two gaps as a dot", () => {
    expect(buildSeries([null, 50, null, null])).toMatchObject({
      linePath: "",
      isolatedPointsPath: "M100,62h0.01",
    });
  });

  test("centers a single point", () => {
    expect(buildLayout([592]).geometry.series[0].isolatedPointsPath).toBe("M150,62h0.01");
  });

  test("centers a flat line", () => {
    expect(buildLayout([594, 594]).geometry.series[0].linePath).toBe("M0,62L300,62");
  });

  test("draws nothing without a point", () => {
    expect(buildLayout([]).geometry.series[0].linePath).toBe("");
  });
});

describe("automatic domain", () => {
  test("covers a reference line far from the values", () => {
    const layout = buildLayout([578, 579], { referenceLine: { value: 594, label: "Pool" } });

    expect(layout.referenceLine.y).toBeCloseTo(18.9);
  });

  test("covers negative values", () => {
    expect(getTickTexts(buildLayout([-120, 250]))).toEqual(["-100", "0", "100", "200"]);
  });

  test("covers minValueDomain", () => {
    const layout = buildLayout([3, 4], { minValueDomain: [0, 15] });

    expect(getTickTexts(layout)).toEqual(["0", "5", "10", "15"]);
  });
});

test("moves the reference label below the line when the data runs above it", () => {
  const { referenceLine } = buildLayout([58, 58, 58], {
    valueDomain: [0, 100],
    referenceLine: { value: 50, label: "Pool" },
  });

  expect(referenceLine).toMatchObject({ y: 62, frame: { top: 64 } });
});

test("omits a time label that would overlap the previous one", () => {
  const timeTicks = [
    { timeMs: 0.5, label: "Mon" },
    { timeMs: 0.55, label: "Tue" },
    { timeMs: 0.7, label: "Wed" },
  ];
  const { timeLabels } = buildLayout([1, 2], { timeTicks });

  expect(timeLabels.map((label) => label.text)).toEqual(["Mon", "Wed"]);
});

test("clips a shaded span to the plot", () => {
  const { shadedSpans } = buildLayout([1, 2, 3], { shadedSpans: [{ startMs: 1, endMs: 9 }] });

  expect(shadedSpans).toMatchObject([{ x: 150, width: 150 }]);
});

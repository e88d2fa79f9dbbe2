import * as fc from "fast-check";
import { ACTIVITIES } from "@/scoring/activities";
import { getBand } from "@/scoring/rating";
import { computeScores } from "@/scoring/scores";

const MILD = {
  windMph: 5,
  gustMph: null,
  waveFt: 0.5,
  tempF: 75,
  precipPct: 10,
  levelStatus: "near",
  isNight: false,
  hasWeatherWarning: false,
};

/** Fishing, skiing, boating and kayaking. */
function computeValues(inputs) {
  const scores = computeScores({ ...MILD, ...inputs });
  return ACTIVITIES.map((activity) => scores[activity].value);
}

test.each([
  [{ windMph: 10 }, [100, 100, 100, 100]],
  [{ windMph: 20 }, [80, 68, 92, 60]],
  [{ windMph: 20, isNight: true }, [70, 18, 42, 10]],
  [{ windMph: 10, gustMph: 20 }, [100, 100, 100, 100]],
  [{ windMph: 10, gustMph: 21 }, [76, 64, 88, 56]],
  [{ windMph: 60 }, [0, 0, 0, 0]],
  [{ waveFt: 1 }, [100, 100, 100, 100]],
  [{ waveFt: 1.15 }, [95, 95, 95, 91]],
  [{ waveFt: 2 }, [70, 70, 70, 40]],
  [{ tempF: 50 }, [100, 100, 100, 100]],
  [{ tempF: 49 }, [85, 85, 85, 85]],
  [{ tempF: 100 }, [100, 100, 100, 100]],
  [{ tempF: 101 }, [85, 85, 85, 85]],
  [{ precipPct: 50 }, [100, 100, 100, 100]],
  [{ precipPct: 51 }, [80, 80, 80, 80]],
  [{ levelStatus: "flood" }, [70, 70, 70, 70]],
  [{ hasWeatherWarning: true }, [0, 0, 0, 0]],
  [{ waveFt: null, tempF: null, precipPct: null, levelStatus: null }, [100, 100, 100, 100]],
])("%j scores %j", (inputs, expected) => {
  expect(computeValues(inputs)).toEqual(expected);
});

test("the overall score is the rounded mean of the clamped activity scores", () => {
  expect(computeScores({ ...MILD, windMph: 25, isNight: true }).overall.value).toBe(18);
});

test("an overall factor is the rounded mean of the activities' factors", () => {
  const { factors } = computeScores({ ...MILD, waveFt: 2 }).overall;
  expect(factors).toContainEqual({ name: "waves", delta: -38 });
});

test.each([
  [39, "poor"],
  [40, "fair"],
  [69, "fair"],
  [70, "good"],
])("a score of %i is %s", (score, expected) => {
  expect(getBand(score)).toBe(expected);
});

describe("for any inputs", () => {
  const arbitraryInputs = fc.record({
    windMph: fc.nat(60),
    gustMph: fc.option(fc.nat(90)),
    waveFt: fc.option(fc.double({ min: 0, max: 4, noNaN: true })),
    tempF: fc.option(fc.integer({ min: -10, max: 115 })),
    precipPct: fc.option(fc.nat(100)),
    levelStatus: fc.constantFrom(null, "below", "near", "above", "flood"),
    isNight: fc.boolean(),
    hasWeatherWarning: fc.boolean(),
  });
  const arbitraryActivity = fc.constantFrom(...ACTIVITIES);

  test("an activity's factors add up to its score before clamping", () => {
    const property = fc.property(arbitraryInputs, arbitraryActivity, (inputs, activity) => {
      const { value, factors } = computeScores(inputs)[activity];
      expect(value).toBe(
        Math.max(
          0,
          factors.reduce((sum, { delta }) => sum + delta, 100),
        ),
      );
    });
    fc.assert(property, { seed: 594 });
  });

  test("the overall score is an integer from 0 to 100", () => {
    const property = fc.property(arbitraryInputs, (inputs) => {
      expect(String(computeScores(inputs).overall.value)).toMatch(/^(\d\d?|100)$/);
    });
    fc.assert(property, { seed: 594 });
  });
});

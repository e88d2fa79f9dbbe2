import { describePoolDifference } from "@/conditions/level";
import { formatFeet, formatTemperature, NOT_REPORTED } from "@/format";
import { ACTIVITIES, type ScoreSubject } from "@/scoring/activities";
import type { Assessment, Weather } from "@/scoring/assessment";
import { describeHazard } from "@/scoring/reasons";
import {
  findLargestDeduction,
  getScoredWindMph,
  MAX_COMFORTABLE_TEMP_F,
  MAX_DRY_PRECIP_PCT,
  MIN_COMFORTABLE_TEMP_F,
  WAVE_ALLOWANCE_FT,
  WIND_LIMITS_MPH,
  type FactorName,
  type Score,
} from "@/scoring/scores";
import { getNextSunEvent } from "@/time/daylight";
import { formatClockTime } from "@/time/format";

const DEDUCTION_SUMMARIES: Record<FactorName, string> = {
  warning: "A warning rules out",
  wind: "Wind holds back",
  waves: "Waves hold back",
  temperature: "The temperature holds back",
  precipitation: "Likely rain holds back",
  daylight: "Darkness holds back",
  level: "Flooding holds back",
};

/** One sentence on what matters most to this score. */
export function summarizeScore(
  subject: ScoreSubject,
  score: Score,
  assessment: Assessment,
): string {
  const [hazard] = assessment.hazards;
  if (hazard) return describeHazard(hazard, assessment);
  const outing = subject === "overall" ? "the score" : subject;
  const factor = findLargestDeduction(score);
  return `${factor ? DEDUCTION_SUMMARIES[factor.name] : "Nothing holds back"} ${outing}`;
}

function describeWind({ windMph, gustMph }: Weather, subject: ScoreSubject): string {
  if (windMph === null) return NOT_REPORTED;
  const scoredWindMph = getScoredWindMph({ windMph, gustMph });
  const speed = scoredWindMph === windMph ? `${windMph} mph` : `Gusts to ${scoredWindMph} mph`;
  if (subject === "overall") {
    const exceeded = ACTIVITIES.filter((activity) => scoredWindMph > WIND_LIMITS_MPH[activity]);
    if (exceeded.length === ACTIVITIES.length) return `${speed}, over every limit`;
    return exceeded.length === 0
      ? `${speed}, within every limit`
      : `${speed}, over ${exceeded.length} of the ${ACTIVITIES.length} limits`;
  }
  const limitMph = WIND_LIMITS_MPH[subject];
  return scoredWindMph > limitMph
    ? `${speed}, ${scoredWindMph - limitMph} over the ${subject} limit`
    : `${speed}, within the ${limitMph} mph limit`;
}

function describeWaves({ waveFt }: Weather): string {
  if (waveFt === null) return NOT_REPORTED;
  const comparison = waveFt > WAVE_ALLOWANCE_FT ? "over" : "within";
  return `${formatFeet(waveFt)} ft, ${comparison} the ${WAVE_ALLOWANCE_FT} ft limit`;
}

function describeTemperature({ tempF }: Weather): string {
  if (tempF === null) return NOT_REPORTED;
  const temperature = `${formatTemperature(tempF)}F`;
  if (tempF < MIN_COMFORTABLE_TEMP_F) return `${temperature}, under ${MIN_COMFORTABLE_TEMP_F}°F`;
  if (tempF > MAX_COMFORTABLE_TEMP_F) return `${temperature}, over ${MAX_COMFORTABLE_TEMP_F}°F`;
  return temperature;
}

function describePrecipitation({ precipPct }: Weather): string {
  if (precipPct === null) return NOT_REPORTED;
  return `${precipPct}%${precipPct > MAX_DRY_PRECIP_PCT ? `, over ${MAX_DRY_PRECIP_PCT}%` : ""}`;
}

function describeLevel({ poolDifferenceFt, isForecast }: Assessment): string {
  if (poolDifferenceFt === null) return NOT_REPORTED;
  // No agency forecasts the level.
  return describePoolDifference(poolDifferenceFt) + (isForecast ? " at last reading" : "");
}

/** The input behind a factor's points. */
export function describeFactor(name: FactorName, subject: ScoreSubject, assessment: Assessment) {
  const { weather, hazards, isNight, timeMs } = assessment;
  switch (name) {
    case "warning":
      return hazards[0] && describeHazard(hazards[0], assessment);
    case "wind":
      return describeWind(weather, subject);
    case "waves":
      return describeWaves(weather);
    case "temperature":
      return describeTemperature(weather);
    case "precipitation":
      return describePrecipitation(weather);
    case "daylight":
      return `${isNight ? "Dark until" : "Sunset at"} ${formatClockTime(getNextSunEvent(timeMs).timeMs)}`;
    case "level":
      return describeLevel(assessment);
  }
}

import { describePoolDifference } from "@/conditions/level";
import { formatFeet, formatTemperature } from "@/format";
import type { Assessment, Weather } from "@/scoring/assessment";
import type { Hazard } from "@/scoring/hazards";
import {
  findLargestDeduction,
  getScoredWindMph,
  MIN_COMFORTABLE_TEMP_F,
  type Score,
} from "@/scoring/scores";
import { formatTimestamp } from "@/time/format";

const MIN_WINDY_MPH = 20;

export function describeHazard(hazard: Hazard, assessment: Assessment): string {
  switch (hazard.kind) {
    case "warning":
    case "watch":
      return hazard.alert.endsAt === null
        ? `${hazard.danger} until further notice`
        : `${hazard.danger} until ${formatTimestamp(Date.parse(hazard.alert.endsAt), assessment.timeMs)}`;
    case "observedThunder":
      return "Thunder reported near the lake";
    case "likelyThunder":
      return `${assessment.weather.thunderPct}% chance of thunder this hour`;
    case "flood":
      return `The lake is ${describePoolDifference(assessment.poolDifferenceFt ?? 0)}`;
    case "freezing":
      return `It’s freezing, at ${formatTemperature(assessment.weather.tempF)}`;
  }
}

function describeStrongWind({ windMph, gustMph }: Weather): string {
  const scoredWindMph = getScoredWindMph({ windMph: windMph ?? 0, gustMph });
  if (scoredWindMph !== windMph) return `It’s gusty, with gusts to ${scoredWindMph} mph`;
  return `It’s ${windMph < MIN_WINDY_MPH ? "breezy" : "windy"}, with wind at ${windMph} mph`;
}

function describeLightWind({ windMph, tempF }: Weather): string {
  const wind = windMph === 0 ? "No wind" : "Light wind";
  return tempF === null ? wind : `${wind} and ${formatTemperature(tempF)}`;
}

/** Explains a daylight score without a hazard: its largest deduction, or the pleasant weather. */
export function describeWeatherReason(score: Score, weather: Weather): string {
  switch (findLargestDeduction(score)?.name) {
    case "wind":
      return describeStrongWind(weather);
    case "waves":
      return `Waves are about ${formatFeet(weather.waveFt ?? 0)} ft`;
    case "temperature": {
      const isCold = (weather.tempF ?? 0) < MIN_COMFORTABLE_TEMP_F;
      return `It’s ${isCold ? "cold" : "very hot"}, at ${formatTemperature(weather.tempF)}`;
    }
    case "precipitation":
      return `${weather.precipPct}% chance of rain`;
    default:
      return describeLightWind(weather);
  }
}

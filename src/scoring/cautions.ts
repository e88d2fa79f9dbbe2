import { SCORE_SUBJECTS, type ScoreSubject } from "@/scoring/activities";
import type { Assessment } from "@/scoring/assessment";
import { getScoredWindMph, MIN_COMFORTABLE_TEMP_F } from "@/scoring/scores";

export const MIN_CAUTION_THUNDER_PCT = 30;

type Caution = {
  title: string;
  advice: string;
  subjects: readonly ScoreSubject[];
  appliesTo: (assessment: Assessment) => boolean;
};

const CAUTIONS: Caution[] = [
  {
    title: "Lightning risk",
    advice: "Thunderstorms are possible. Head for shore at the first rumble.",
    subjects: SCORE_SUBJECTS,
    appliesTo: ({ weather }) => (weather.thunderPct ?? 0) >= MIN_CAUTION_THUNDER_PCT,
  },
  {
    title: "Strong wind",
    advice: "Wind like this can carry a kayak away. Stay close to a sheltered shore.",
    subjects: ["kayaking"],
    appliesTo: ({ weather: { windMph, gustMph } }) =>
      windMph !== null && getScoredWindMph({ windMph, gustMph }) >= 15,
  },
  {
    title: "Too dark to ski",
    advice: "Other boats can’t see a fallen skier. Wait for daylight.",
    subjects: ["skiing"],
    appliesTo: ({ isNight }) => isNight,
  },
  {
    title: "Cold if you fall in",
    advice: "Wear a life jacket, and dress for the water rather than the air.",
    subjects: ["kayaking", "skiing"],
    appliesTo: ({ weather }) => weather.tempF !== null && weather.tempF < MIN_COMFORTABLE_TEMP_F,
  },
];

export function listCautions(subject: ScoreSubject, assessment: Assessment): Caution[] {
  return CAUTIONS.filter(
    (caution) => caution.subjects.includes(subject) && caution.appliesTo(assessment),
  );
}

import { Stack } from "expo-router";
import { BestWindowCard } from "@/outlook/components/BestWindowCard";
import { DayChartCard } from "@/outlook/components/DayChartCard";
import { DayFacts } from "@/outlook/components/DayFacts";
import { DayPicker } from "@/outlook/components/DayPicker";
import { NoForecastCard } from "@/outlook/components/NoForecastCard";
import { OUTLOOK_SYMBOLS } from "@/outlook/components/symbols";
import { listWeekDayIndexes, planDay } from "@/outlook/dayPlan";
import { summarizeDay } from "@/outlook/daySummary";
import type { Outlook } from "@/outlook/outlook";
import type { ScoreSubject } from "@/scoring/activities";
import { SubjectPicker } from "@/scoring/components/SubjectPicker";
import { getSunTimes } from "@/time/daylight";
import { formatWeekdayDate } from "@/time/format";
import { formatIsoDate, getLakeDayIndex } from "@/time/lakeTime";
import { HazardBanners } from "@/today/components/HazardBanners";
import { Card } from "@/ui/Card";
import { EmptyState } from "@/ui/EmptyState";

type Props = {
  outlook: Outlook;
  /** An ISO date at the lake. Undefined selects the first day of the week. */
  date: string | undefined;
  subject: ScoreSubject;
  onChangeDate: (date: string | undefined) => void;
  onChangeSubject: (subject: ScoreSubject) => void;
};

export function DayDetail(props: Props) {
  const { outlook, date, onChangeDate } = props;
  const dayIndexes = listWeekDayIndexes(outlook);
  const dayIndex = dayIndexes.find((index) => date === undefined || formatIsoDate(index) === date);
  if (dayIndexes.length === 0) return <NoForecastCard />;
  return (
    <>
      <Stack.Screen
        options={{
          title:
            dayIndex === undefined
              ? "Forecast"
              : formatWeekdayDate(getSunTimes(dayIndex).sunriseMs),
        }}
      />
      <DayPicker dayIndexes={dayIndexes} selectedDayIndex={dayIndex} onChangeDate={onChangeDate} />
      {dayIndex === undefined ? (
        <Card>
          <EmptyState
            symbol={OUTLOOK_SYMBOLS.calendar}
            title="No forecast for that day"
            message="Its daylight is over, or it is too far ahead."
            action={{ label: "Show the first day", onPress: () => onChangeDate(undefined) }}
          />
        </Card>
      ) : (
        <DayCards {...props} dayIndex={dayIndex} />
      )}
    </>
  );
}

function DayCards({
  outlook,
  dayIndex,
  subject,
  onChangeDate,
  onChangeSubject,
}: Props & { dayIndex: number }) {
  const plan = planDay(outlook, dayIndex, subject);
  const summary = summarizeDay(outlook, dayIndex);
  const { present } = outlook;
  const isToday = dayIndex === getLakeDayIndex(present.timeMs);
  const hazards = present.hazards.filter((hazard) =>
    "alert" in hazard ? summary.alerts.includes(hazard.alert) : isToday,
  );
  return (
    <>
      <SubjectPicker value={subject} onChange={onChangeSubject} />
      <HazardBanners alerts={summary.alerts} assessment={{ ...present, hazards }} />
      <BestWindowCard
        outlook={outlook}
        plan={plan}
        summary={summary}
        subject={subject}
        onChangeDate={onChangeDate}
      />
      <DayChartCard key={dayIndex} outlook={outlook} dayIndex={dayIndex} subject={subject} />
      <DayFacts summary={summary} dayIndex={dayIndex} />
    </>
  );
}

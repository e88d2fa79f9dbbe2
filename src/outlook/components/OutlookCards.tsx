import { NextHoursCard } from "@/outlook/components/NextHoursCard";
import { NoForecastCard } from "@/outlook/components/NoForecastCard";
import { WeekCard } from "@/outlook/components/WeekCard";
import { listWeekDayIndexes } from "@/outlook/dayPlan";
import type { Outlook } from "@/outlook/outlook";

export function OutlookCards({ outlook }: { outlook: Outlook }) {
  const dayIndexes = listWeekDayIndexes(outlook);
  if (dayIndexes.length === 0) return <NoForecastCard />;
  return (
    <>
      <NextHoursCard outlook={outlook} />
      <WeekCard outlook={outlook} dayIndexes={dayIndexes} />
    </>
  );
}

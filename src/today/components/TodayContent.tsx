import { StyleSheet } from "react-native";
import type { Conditions } from "@/api/generated";
import { LAKE } from "@/lake";
import { OutlookCards } from "@/outlook/components/OutlookCards";
import { getOutlook } from "@/outlook/outlook";
import { ACTIVITIES } from "@/scoring/activities";
import { assessPresent, type Assessment } from "@/scoring/assessment";
import { getRating } from "@/scoring/rating";
import { getRecommendation } from "@/scoring/recommendation";
import { LaunchCard } from "@/shelter/components/LaunchCard";
import { ActivityCard } from "@/today/components/ActivityCard";
import { FreshnessNotices } from "@/today/components/FreshnessNotices";
import { HazardBanners } from "@/today/components/HazardBanners";
import { LevelCard } from "@/today/components/LevelCard";
import { TodayHeader } from "@/today/components/TodayHeader";
import { TodayLayout } from "@/today/components/TodayLayout";
import { Verdict } from "@/today/components/Verdict";
import { WavesCard } from "@/today/components/WavesCard";
import { WeatherCard } from "@/today/components/WeatherCard";
import { WindCard } from "@/today/components/WindCard";
import { selectScene } from "@/today/scene";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/theme";
import { TwoColumnGrid } from "@/ui/TwoColumnGrid";

function getCompactTitle({ scores, hazards, staleReadingTimeMs }: Assessment): string {
  if (!scores) return LAKE.name;
  if (staleReadingTimeMs !== null && hazards.length === 0) return `${LAKE.name} · Last known`;
  const { value } = scores.overall;
  return `${LAKE.name} · ${value} ${getRating(value, hazards).label}`;
}

export function TodayContent({ conditions, nowMs }: { conditions: Conditions; nowMs: number }) {
  const assessment = assessPresent(conditions, nowMs);
  return (
    <TodayLayout
      scene={selectScene(nowMs, conditions.sky, assessment.hazards)}
      compactTitle={getCompactTitle(assessment)}
      hero={
        <>
          <TodayHeader conditions={conditions} nowMs={nowMs} />
          <HazardBanners alerts={conditions.weatherAlerts} assessment={assessment} />
          <FreshnessNotices conditions={conditions} nowMs={nowMs} />
          <Verdict
            assessment={assessment}
            recommendation={getRecommendation(assessment, conditions)}
          />
        </>
      }
    >
      <TwoColumnGrid>
        {ACTIVITIES.map((activity) => (
          <ActivityCard key={activity} activity={activity} assessment={assessment} />
        ))}
      </TwoColumnGrid>
      <LevelCard conditions={conditions} nowMs={nowMs} />
      <TwoColumnGrid>
        <WindCard conditions={conditions} nowMs={nowMs} />
        <WavesCard conditions={conditions} nowMs={nowMs} />
      </TwoColumnGrid>
      <LaunchCard conditions={conditions} assessment={assessment} />
      <WeatherCard conditions={conditions} assessment={assessment} />
      <OutlookCards outlook={getOutlook(conditions, assessment)} />
      <Text variant="caption" color="textSecondary" align="center" style={styles.footnote}>
        Scores rate the weather and water, not the bite.{"\n"}Data from USGS, the Army Corps and the
        NWS.
      </Text>
    </TodayLayout>
  );
}

const styles = StyleSheet.create({ footnote: { marginTop: SPACING.xs } });

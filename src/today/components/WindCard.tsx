import type { Conditions } from "@/api/generated";
import { formatObservedAt } from "@/conditions/freshness";
import { formatCompassPoint, NOT_REPORTED } from "@/format";
import { WindCompass } from "@/today/components/WindCompass";
import { getScoreLinkProps } from "@/today/scoreLink";
import { Card } from "@/ui/Card";
import { CardHeader } from "@/ui/CardHeader";
import { SYMBOLS } from "@/ui/symbols";
import { Text } from "@/ui/Text";

function describeDirection({ windMph, windDirDeg }: Conditions): string {
  if (windMph === null) return NOT_REPORTED;
  if (windMph === 0) return "Calm";
  return windDirDeg === null ? "Variable" : formatCompassPoint(windDirDeg);
}

export function WindCard({ conditions, nowMs }: { conditions: Conditions; nowMs: number }) {
  const { windMph, gustMph, windDirDeg, isWindForecast, observedAt } = conditions;
  return (
    <Card {...getScoreLinkProps()} style={{ flexGrow: 1 }}>
      <CardHeader
        symbol={SYMBOLS.wind}
        title="Wind"
        detail={formatObservedAt(observedAt.windMph, nowMs)}
      />
      <WindCompass windMph={windMph} directionDeg={windMph ? windDirDeg : null} />
      <Text align="center">
        {describeDirection(conditions)}
        {gustMph !== null && gustMph > (windMph ?? 0) && `, gusts ${gustMph}`}
      </Text>
      {isWindForecast && (
        <Text variant="captionStrong" color="primary" align="center">
          Forecast
        </Text>
      )}
    </Card>
  );
}

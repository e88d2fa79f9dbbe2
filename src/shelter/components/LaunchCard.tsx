import { router } from "expo-router";
import { Fragment, useDeferredValue, useMemo } from "react";
import { View } from "react-native";
import type { Conditions } from "@/api/generated";
import { formatObservedAt } from "@/conditions/freshness";
import { loadDepthGrid } from "@/depth/loaders";
import { usePlaces } from "@/places/hooks/usePlaces";
import { useSavedPlaces } from "@/places/hooks/useSavedPlaces";
import { PLACE_TYPE_STYLES } from "@/places/placeTypes";
import type { Assessment } from "@/scoring/assessment";
import { describeLaunch, getLaunchCaution, selectLaunches, type Launch } from "@/shelter/launches";
import { SHELTER_RATINGS } from "@/shelter/shelter";
import { getShelterWind, type ShelterWind } from "@/shelter/wind";
import { Card } from "@/ui/Card";
import { CardHeader } from "@/ui/CardHeader";
import { CautionNote } from "@/ui/CautionNote";
import { Divider } from "@/ui/Divider";
import { IconCircle } from "@/ui/IconCircle";
import { ListRow } from "@/ui/ListRow";
import type { SymbolName } from "@/ui/symbols";
import { Text } from "@/ui/Text";

const HEADER_SYMBOL: SymbolName = { ios: "mappin.and.ellipse", android: "location_on" };

type Props = { conditions: Conditions; assessment: Assessment };

/** "Where to launch". It renders nothing in light wind or under a red hazard. */
export function LaunchCard({ conditions, assessment }: Props) {
  // False in the first render, so that Today is committed before the grid is decoded.
  const canLoadGrid = useDeferredValue(true, false);
  const wind = getShelterWind(conditions, assessment);
  if (!canLoadGrid || !wind) return null;
  return <LaunchList conditions={conditions} wind={wind} nowMs={assessment.timeMs} />;
}

type LaunchListProps = { conditions: Conditions; wind: ShelterWind; nowMs: number };

function LaunchList({ conditions: { levelFt, observedAt }, wind, nowMs }: LaunchListProps) {
  const places = usePlaces();
  const { savedPlaces } = useSavedPlaces();
  const windDirDeg = wind.directionDeg;
  const launches = useMemo(
    () =>
      selectLaunches(places, { grid: loadDepthGrid(), levelFt, windDirDeg, savedPlaces, nowMs }),
    [places, levelFt, windDirDeg, savedPlaces, nowMs],
  );
  if (launches.length === 0) return null;

  const caution = getLaunchCaution(launches);
  return (
    <Card>
      <CardHeader
        symbol={HEADER_SYMBOL}
        title="Where to launch"
        detail={formatObservedAt(observedAt.windMph, nowMs)}
      />
      <Text variant="headline">Calmest in this {wind.description}</Text>
      <View>
        {launches.map((launch, index) => (
          <Fragment key={launch.place.id}>
            {index > 0 && <Divider />}
            <LaunchRow launch={launch} />
          </Fragment>
        ))}
      </View>
      {caution !== null && <CautionNote text={caution} />}
      <Text variant="caption" color="textSecondary">
        Estimated from the shoreline. Check for closures.
      </Text>
    </Card>
  );
}

function LaunchRow({ launch }: { launch: Launch }) {
  const { id, name } = launch.place;
  const { tone } = SHELTER_RATINGS[launch.shelter.rating];
  const { symbol } = PLACE_TYPE_STYLES.ramp;
  return (
    <ListRow
      title={name}
      subtitle={describeLaunch(launch)}
      leading={
        <IconCircle symbol={symbol} size={36} color={tone} background={`${tone}Background`} />
      }
      onPress={() => router.navigate({ pathname: "/map", params: { placeId: id } })}
    />
  );
}

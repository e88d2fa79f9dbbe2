import { View } from "react-native";
import { useConditions } from "@/conditions/hooks/useConditions";
import type { Coordinate } from "@/depth/grid";
import { loadDepthGrid } from "@/depth/loaders";
import { assessPresent } from "@/scoring/assessment";
import {
  computeShelter,
  describeFetch,
  describeOffshoreCaution,
  SHELTER_RATINGS,
} from "@/shelter/shelter";
import { getShelterWind } from "@/shelter/wind";
import { useNow } from "@/time/useNow";
import { CautionNote } from "@/ui/CautionNote";
import { Icon } from "@/ui/Icon";
import { ListRow } from "@/ui/ListRow";
import { SYMBOLS } from "@/ui/symbols";

/** The wind shelter of a position. It renders nothing when shelter does not apply. */
export function ShelterNote(coordinate: Coordinate) {
  const { data: conditions } = useConditions();
  const nowMs = useNow();
  const wind = conditions && getShelterWind(conditions, assessPresent(conditions, nowMs));
  if (!wind) return null;

  const shelter = computeShelter(coordinate, {
    grid: loadDepthGrid(),
    levelFt: conditions.levelFt,
    windDirDeg: wind.directionDeg,
  });
  if (!shelter) return null;

  const { label, tone } = SHELTER_RATINGS[shelter.rating];
  return (
    <View>
      <ListRow
        title={label}
        subtitle={`The ${wind.description} crosses ${describeFetch(shelter)} to get here.`}
        leading={<Icon symbol={SYMBOLS.wind} size={26} color={tone} />}
      />
      {shelter.isWindOffshore && <CautionNote text={describeOffshoreCaution("here")} />}
    </View>
  );
}

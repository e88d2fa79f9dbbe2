import { StyleSheet, View } from "react-native";
import { useConditions } from "@/conditions/hooks/useConditions";
import { DepthFigure } from "@/depth/components/DepthFigure";
import { estimateDepth } from "@/depth/estimate";
import { findLakeCell, type Coordinate } from "@/depth/grid";
import { loadDepthGrid } from "@/depth/loaders";
import { DEPTH_SOURCE } from "@/depth/metadata";
import { MapSheet } from "@/map/components/MapSheet";
import {
  DEPTH_SOURCE_NOTES,
  describeDepthLevel,
  formatCoordinate,
  LAND_HINT,
} from "@/map/depthText";
import { ShelterNote } from "@/shelter/components/ShelterNote";
import { useNow } from "@/time/useNow";
import { CopyField } from "@/ui/CopyField";
import { Icon } from "@/ui/Icon";
import { Row } from "@/ui/Row";
import { SYMBOLS } from "@/ui/symbols";
import { Text } from "@/ui/Text";

const TITLE = "Estimated depth";

export function DepthSheet({ coordinate }: { coordinate: Coordinate | null }) {
  const conditions = useConditions().data;
  const nowMs = useNow();
  const cell = coordinate && findLakeCell(loadDepthGrid(), coordinate);

  if (!coordinate || !cell) {
    return (
      <MapSheet title={TITLE}>
        <Text>{LAND_HINT}</Text>
      </MapSheet>
    );
  }

  const estimate = estimateDepth(cell.bottomElevFt, conditions?.levelFt ?? null);
  const coordinateText = formatCoordinate(coordinate);
  return (
    <MapSheet title={TITLE} subtitle={describeDepthLevel(conditions, nowMs)}>
      <DepthFigure estimate={estimate} />
      {/* The key removes "Copied" when the sheet switches to another point. */}
      <CopyField key={coordinateText} text={coordinateText} accessibilityLabel="Copy coordinates" />
      <Row align="flex-start">
        <Icon symbol={SYMBOLS.warning} color="fair" />
        <View style={styles.disclaimer}>
          <Text variant="label">Estimate — not for navigation.</Text>
          <Text color="textSecondary">{DEPTH_SOURCE_NOTES[DEPTH_SOURCE]}</Text>
        </View>
      </Row>
      {estimate.kind !== "likelyDry" && <ShelterNote {...coordinate} />}
    </MapSheet>
  );
}

const styles = StyleSheet.create({ disclaimer: { flex: 1 } });

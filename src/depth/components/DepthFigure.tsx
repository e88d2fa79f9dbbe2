import { StyleSheet } from "react-native";
import type { DepthEstimate } from "@/depth/estimate";
import { Badge } from "@/ui/Badge";
import { Measurement } from "@/ui/Measurement";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/theme";

export function DepthFigure({ estimate }: { estimate: DepthEstimate }) {
  return (
    <Row gap="md" wrap style={styles.figure}>
      {estimate.kind === "depth" && (
        <Measurement variant="hero" value={String(estimate.depthFt)} unit="ft" />
      )}
      {estimate.kind === "likelyDry" && (
        <>
          <Measurement variant="hero" value="<1" unit="ft" />
          <Badge label="Likely dry" tone="fair" />
        </>
      )}
      {estimate.kind === "unknown" && (
        <Text variant="largeTitle" color="textSecondary">
          Unknown
        </Text>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  figure: { minHeight: 62, marginTop: -SPACING.md, marginBottom: -SPACING.xs },
});

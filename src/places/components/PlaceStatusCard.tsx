import { StyleSheet, View } from "react-native";
import type { Place } from "@/api/generated";
import { PlaceStatusLabel } from "@/places/components/PlaceStatusLabel";
import { usePlaceStatus } from "@/places/hooks/usePlaceStatus";
import { Text } from "@/ui/Text";
import { RADIUS, SPACING, useColors, useIsDarkMode } from "@/ui/theme";

export function PlaceStatusCard({ place }: { place: Place }) {
  const status = usePlaceStatus(place);
  // In light mode, red text has a contrast under 4.5 on controlBackground.
  const backgroundColor = useColors()[useIsDarkMode() ? "controlBackground" : "screenBackground"];
  return (
    <View accessible style={[styles.card, { backgroundColor }]}>
      <PlaceStatusLabel status={status} />
      <Text>{status.evidence}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: 2,
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.control,
    borderCurve: "continuous",
  },
});

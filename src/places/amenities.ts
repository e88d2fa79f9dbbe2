import { formatSentenceCase } from "@/format";

const IRREGULAR_LABELS = new Map([
  ["multi_lane", "Multi-lane"],
  ["wifi", "Wi-Fi"],
]);

/** "boat_ramp" becomes "Boat ramp", so the server can add an amenity without an app release. */
export function getAmenityLabel(amenity: string): string {
  return IRREGULAR_LABELS.get(amenity) ?? formatSentenceCase(amenity.replace(/_/g, " "));
}

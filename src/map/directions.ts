import { openURL } from "expo-linking";
import { Platform } from "react-native";
import type { Place } from "@/api/generated";

function getDirectionsUrl({ name, lat, lon }: Place): string {
  if (Platform.OS !== "android") return `https://maps.apple.com/?daddr=${lat},${lon}&dirflg=d`;
  // Parentheses delimit the label of a geo URI, and encodeURIComponent does not escape them.
  const label = encodeURIComponent(name.replace(/[()]/g, ""));
  return `geo:${lat},${lon}?q=${lat},${lon}(${label})`;
}

/** Rejects when the phone has no maps app. */
export async function openDirections(place: Place): Promise<void> {
  await openURL(getDirectionsUrl(place));
}

import type { Place, PlaceAccess, PlaceType } from "@/api/generated";
import type { SymbolName } from "@/ui/symbols";

type PlaceTypeStyle = { label: string; pluralLabel: string; symbol: SymbolName; pinColor: string };

export const PLACE_TYPES: readonly PlaceType[] = ["ramp", "marina", "park"];

export const PLACE_TYPE_STYLES: Record<PlaceType, PlaceTypeStyle> = {
  ramp: {
    label: "Boat ramp",
    pluralLabel: "Ramps",
    symbol: { ios: "ferry.fill", android: "directions_boat" },
    pinColor: "#D9620F",
  },
  marina: {
    label: "Marina",
    pluralLabel: "Marinas",
    // SF Symbols has no anchor.
    symbol: { ios: "helm", android: "anchor" },
    pinColor: "#7A4FD0",
  },
  park: {
    label: "Park",
    pluralLabel: "Parks",
    symbol: { ios: "tree.fill", android: "park" },
    pinColor: "#23874B",
  },
};

const ACCESS_LABELS: Record<PlaceAccess, string> = {
  public: "public",
  restricted: "restricted",
  semiPrivate: "semi-private",
};

/** "Boat ramp · public" */
export function describePlaceType({ type, access, isConfirmed }: Place): string {
  const labels = [
    PLACE_TYPE_STYLES[type].label,
    access && ACCESS_LABELS[access],
    !isConfirmed && "unconfirmed",
  ];
  return labels.filter(Boolean).join(" · ");
}

import type { SkyKind } from "@/conditions/sky";
import { Icon } from "@/ui/Icon";
import { SYMBOLS, type SymbolName } from "@/ui/symbols";
import type { ColorName } from "@/ui/theme";

const DAY_SYMBOLS: Record<SkyKind, SymbolName> = {
  clear: SYMBOLS.sun,
  partlyCloudy: { ios: "cloud.sun.fill", android: "partly_cloudy_day" },
  cloudy: { ios: "cloud.fill", android: "cloud" },
  fog: { ios: "cloud.fog.fill", android: "foggy" },
  rain: { ios: "cloud.rain.fill", android: "rainy" },
  snow: { ios: "cloud.snow.fill", android: "weather_snowy" },
  storm: { ios: "cloud.bolt.rain.fill", android: "thunderstorm" },
};

const NIGHT_SYMBOLS: Record<SkyKind, SymbolName> = {
  ...DAY_SYMBOLS,
  clear: { ios: "moon.fill", android: "bedtime" },
  partlyCloudy: { ios: "cloud.moon.fill", android: "partly_cloudy_night" },
};

type Props = { kind: SkyKind; isNight: boolean; size: number; isOnSky?: boolean };

function getIconColor({ kind, isNight, isOnSky }: Props): ColorName {
  const isSkyVisible = kind === "clear" || kind === "partlyCloudy";
  if (isSkyVisible && !isNight) return isOnSky ? "fairOnSky" : "sun";
  if (isOnSky) return "onColor";
  return isSkyVisible ? "moon" : "textSecondary";
}

export function SkyIcon(props: Props) {
  const symbols = props.isNight ? NIGHT_SYMBOLS : DAY_SYMBOLS;
  return <Icon symbol={symbols[props.kind]} size={props.size} color={getIconColor(props)} />;
}

import { router } from "expo-router";
import type { WeatherAlert } from "@/api/generated";
import { formatAlertPeriod, getAlertEndMs } from "@/conditions/weatherAlerts";
import type { Assessment } from "@/scoring/assessment";
import { Banner } from "@/ui/Banner";
import { SYMBOLS } from "@/ui/symbols";

const LIGHTNING_ADVICE = "Lightning is deadly on open water";

const HAZARD_NOTICES = {
  observedThunder: { title: "Thunderstorms nearby", message: LIGHTNING_ADVICE },
  likelyThunder: { title: "Thunderstorms likely", message: LIGHTNING_ADVICE },
  flood: { title: "The lake is in flood", message: "Expect debris and submerged ramps" },
  freezing: { title: "Freezing weather", message: "Expect icy ramps and dangerous cold" },
};

function buildOpenAction({ id }: WeatherAlert) {
  return {
    hint: "Opens the full notice",
    onPress: () => router.navigate({ pathname: "/weather-alert", params: { id } }),
  };
}

type Props = { alerts: WeatherAlert[]; assessment: Assessment };

/** Red banners for the hazards, then amber ones for the other NWS alerts that have not ended. */
export function HazardBanners({ alerts, assessment: { hazards, timeMs } }: Props) {
  const hazardAlerts = hazards.flatMap((hazard) => ("alert" in hazard ? hazard.alert : []));
  const otherAlerts = alerts.filter(
    (alert) => !hazardAlerts.includes(alert) && getAlertEndMs(alert) > timeMs,
  );
  // Beside a red NWS alert, only a flood, which outlasts it, adds information.
  const notices = hazards.flatMap((hazard) =>
    "alert" in hazard || (hazardAlerts.length > 0 && hazard.kind !== "flood")
      ? []
      : HAZARD_NOTICES[hazard.kind],
  );

  const renderAlert = (alert: WeatherAlert, variant: "danger" | "caution") => (
    <Banner
      key={alert.id}
      variant={variant}
      symbol={SYMBOLS.warning}
      title={alert.event}
      message={formatAlertPeriod(alert, timeMs)}
      action={buildOpenAction(alert)}
    />
  );

  return (
    <>
      {hazardAlerts.map((alert) => renderAlert(alert, "danger"))}
      {notices.map((notice) => (
        <Banner key={notice.title} variant="danger" symbol={SYMBOLS.warning} {...notice} />
      ))}
      {otherAlerts.map((alert) => renderAlert(alert, "caution"))}
    </>
  );
}

import { StyleSheet } from "react-native";
import { useIsPushTokenMissing } from "@/device/hooks/useDeviceRegistration";
import { useNotificationPermission } from "@/device/hooks/useNotificationPermission";
import { useServices } from "@/services/context";
import { Banner } from "@/ui/Banner";
import type { SymbolName } from "@/ui/symbols";
import { TextButton } from "@/ui/TextButton";
import { SPACING } from "@/ui/theme";

const SYMBOL: SymbolName = { ios: "bell.slash.fill", android: "notifications_off" };

/** Explains why notifications cannot arrive. Renders nothing when they can. */
export function NotificationBanner({ hasRules }: { hasRules: boolean }) {
  const { pushGateway } = useServices();
  const { permission, requestPermission } = useNotificationPermission();
  const isTokenMissing = useIsPushTokenMissing();

  if (permission === "granted" && isTokenMissing) {
    return (
      <Banner
        variant="caution"
        symbol={SYMBOL}
        title="Notifications can’t reach this phone yet"
        message="Your alerts are saved, and Lake Day keeps trying to connect."
      />
    );
  }

  // Rules exist without an answered prompt after a restore from a backup.
  const isPromptRequired = permission === "undetermined" && hasRules;
  if (permission !== "denied" && !isPromptRequired) return null;

  return (
    <Banner
      variant="caution"
      symbol={SYMBOL}
      title="Notifications are off"
      message="Your alerts are saved, but they can’t reach you until you turn notifications on."
    >
      <TextButton
        label={isPromptRequired ? "Turn on notifications" : "Open Settings"}
        onPress={() => void (isPromptRequired ? requestPermission() : pushGateway.openSettings())}
        style={styles.button}
      />
    </Banner>
  );
}

const styles = StyleSheet.create({
  button: { alignSelf: "flex-start", marginBottom: -SPACING.sm },
});

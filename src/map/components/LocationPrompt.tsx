import { openSettings, sendIntent } from "expo-linking";
import { Platform, ScrollView, StyleSheet } from "react-native";
import type { LocationFailure } from "@/map/userLocation";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { SHADOWS, SPACING } from "@/ui/theme";

const PROMPTS: Record<LocationFailure, { title: string; message: string }> = {
  denied: {
    title: "Location is off for Lake Day",
    message: "Allow it in Settings to see where you are. Your position stays on this phone.",
  },
  servicesOff: {
    title: "Location services are off",
    message: "Turn them on in Settings to see where you are on the lake.",
  },
};

type Props = { failure: LocationFailure; onDismiss: () => void };

export function LocationPrompt({ failure, onDismiss }: Props) {
  const { title, message } = PROMPTS[failure];

  async function openLocationSettings() {
    onDismiss();
    // iOS has no public link to the system-wide location setting.
    if (failure === "servicesOff" && Platform.OS === "android") {
      await sendIntent("android.settings.LOCATION_SOURCE_SETTINGS");
    } else {
      await openSettings();
    }
  }

  return (
    <Card style={styles.card}>
      <ScrollView alwaysBounceVertical={false}>
        <Text variant="headline" role="alert">
          {title}
        </Text>
        <Text color="textSecondary">{message}</Text>
        <Row wrap style={styles.buttons}>
          <Button label="Not now" variant="secondary" onPress={onDismiss} style={styles.button} />
          <Button
            label="Open Settings"
            onPress={() => void openLocationSettings().catch(console.warn)}
            style={styles.button}
          />
        </Row>
      </ScrollView>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexShrink: 1, boxShadow: SHADOWS.floating },
  buttons: { marginTop: SPACING.md, rowGap: SPACING.sm },
  button: { flexGrow: 1 },
});

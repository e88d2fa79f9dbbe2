import { openURL } from "expo-linking";
import { StyleSheet } from "react-native";
import { PlaceFact } from "@/places/components/PlaceFact";
import { MIN_TARGET_SIZE, SPACING } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

export function PhoneLink({ phone }: { phone: string }) {
  // iOS also rejects when the user cancels the call, so a rejection is not shown as an error.
  const dialNumber = () => void openURL(`tel:${phone.replace(/[^\d+]/g, "")}`).catch(console.warn);
  return (
    <Touchable aria-label={`Call ${phone}`} onPress={dialNumber} style={styles.link}>
      <PlaceFact kind="phone" text={phone} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: MIN_TARGET_SIZE, justifyContent: "center", marginVertical: -SPACING.sm },
});

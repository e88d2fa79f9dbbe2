import { StyleSheet, View } from "react-native";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { RADIUS, useColors } from "@/ui/theme";

export function NumberedSteps({ steps }: { steps: string[] }) {
  const backgroundColor = useColors().primaryBackground;
  return steps.map((step, stepIndex) => (
    <Row key={step} accessible gap="md">
      <View style={[styles.number, { backgroundColor }]}>
        <Text variant="label" color="primary" maxFontSizeMultiplier={1.3}>
          {stepIndex + 1}
        </Text>
      </View>
      <Text style={styles.text}>{step}</Text>
    </Row>
  ));
}

const styles = StyleSheet.create({
  number: {
    width: 28,
    height: 28,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: RADIUS.pill,
  },
  text: { flex: 1 },
});

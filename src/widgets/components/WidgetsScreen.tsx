import { router } from "expo-router";
import { Platform, StyleSheet, useWindowDimensions, View } from "react-native";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { CardHeader } from "@/ui/CardHeader";
import { Row } from "@/ui/Row";
import { Screen } from "@/ui/Screen";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/theme";
import { NumberedSteps } from "@/widgets/components/NumberedSteps";
import { WidgetPreview } from "@/widgets/components/WidgetPreview";
import { ANDROID_SETUP_GUIDE, IOS_SETUP_GUIDE } from "@/widgets/setupGuides";

export function WidgetsScreen() {
  const { fontScale } = useWindowDimensions();
  const guide = Platform.OS === "android" ? ANDROID_SETUP_GUIDE : IOS_SETUP_GUIDE;
  return (
    <Screen hasNavigationBar title="Widgets and voice">
      <Card style={styles.card}>
        <CardHeader
          symbol={{ ios: "square.grid.2x2.fill", android: "widgets" }}
          title="Add a widget"
        />
        <Row gap="lg" justify="center" wrap style={styles.overview}>
          <WidgetPreview />
          <View style={[styles.description, { flexBasis: 130 * fontScale }]}>
            <Text variant="headline">Two sizes</Text>
            <Text color="textSecondary">
              Small has the score and level. Medium adds the wind and the best activity.
            </Text>
            <Text variant="caption" color="textSecondary">
              Updates about every 30 minutes.
            </Text>
          </View>
        </Row>
        <NumberedSteps steps={guide.widgetSteps} />
      </Card>
      <Card>
        <CardHeader symbol={{ ios: "mic.fill", android: "mic" }} title={guide.voiceTitle} />
        <Text variant="headline">{guide.voicePhrase}</Text>
        <Text color="textSecondary">{guide.voiceHelp}</Text>
        <Button
          label="Try it"
          symbol={{ ios: "play.fill", android: "play_arrow" }}
          onPress={() => router.navigate("/voice")}
          style={styles.button}
        />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  overview: { rowGap: SPACING.md, marginBottom: SPACING.xs },
  description: { flexGrow: 1, flexShrink: 1, gap: SPACING.xs },
  button: { marginTop: SPACING.xs },
});

import { StyleSheet, View } from "react-native";
import { useIsOnline } from "@/api/network";
import { useConditions } from "@/conditions/hooks/useConditions";
import { DamGraphic } from "@/dam/components/DamGraphic";
import { Button } from "@/ui/Button";
import { Card } from "@/ui/Card";
import { SYMBOLS } from "@/ui/symbols";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/theme";

function describeCause(isOnline: boolean, hasRequestFailed: boolean): string {
  if (!isOnline) return "You’re offline.";
  if (hasRequestFailed) return "Lake Day isn’t answering right now.";
  return "The Army Corps isn’t reporting right now.";
}

export function DamUnavailable() {
  const { data, isError, isFetching, refetch } = useConditions();
  const isOnline = useIsOnline();
  return (
    <Card style={styles.card}>
      <DamGraphic levelFt={data?.levelFt ?? null} />
      <View style={styles.message}>
        <Text variant="sheetTitle" align="center" role="heading">
          Dam data unavailable
        </Text>
        <Text color="textSecondary" align="center">
          {describeCause(isOnline, isError)}
        </Text>
        <Button
          label="Retry"
          symbol={SYMBOLS.retry}
          isBusy={isFetching}
          onPress={() => void refetch()}
          style={styles.button}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  message: { padding: SPACING.lg, gap: 2 },
  button: { marginTop: SPACING.md },
});

import { useState } from "react";
import { StyleSheet, Switch, View } from "react-native";
import Swipeable from "react-native-gesture-handler/ReanimatedSwipeable";
import type { RuleChange } from "@/alerts/ruleChanges";
import { formatRuleTitle } from "@/alerts/ruleText";
import type { AlertKind, AlertRule } from "@/api/generated";
import { Icon } from "@/ui/Icon";
import { IconTile, type IconTileProps } from "@/ui/IconTile";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { SPACING, useColors } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

const KIND_TILES: Record<AlertKind, IconTileProps> = {
  above: { color: "blue", symbol: { ios: "arrow.up", android: "arrow_upward" } },
  below: { color: "orange", symbol: { ios: "arrow.down", android: "arrow_downward" } },
  change24h: { color: "purple", symbol: { ios: "arrow.up.arrow.down", android: "show_chart" } },
};

type Props = {
  rule: AlertRule;
  status: string;
  onPress: () => void;
  onChange: (change: RuleChange) => void;
};

export function RuleRow({ rule, status, onPress, onChange }: Props) {
  const colors = useColors();
  const [isSwiped, setIsSwiped] = useState(false);
  const { id } = rule;
  const title = formatRuleTitle(rule);
  const deleteRule = () => onChange({ type: "delete", id });

  const renderDeleteButton = () => (
    <Touchable
      aria-label={`Delete ${title}`}
      aria-hidden={!isSwiped}
      tabIndex={isSwiped ? 0 : -1}
      onPress={deleteRule}
      style={[styles.deleteButton, { backgroundColor: colors.dangerBackground }]}
    >
      <Icon symbol={{ ios: "trash.fill", android: "delete" }} color="onColor" />
      <Text variant="captionStrong" color="onColor">
        Delete
      </Text>
    </Touchable>
  );

  return (
    <Swipeable
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      <Row style={[styles.row, { backgroundColor: colors.cardBackground }]}>
        <Touchable
          accessibilityHint="Edits the alert"
          accessibilityActions={[{ name: "delete", label: "Delete" }]}
          onAccessibilityAction={({ nativeEvent }) => {
            if (nativeEvent.actionName === "delete") deleteRule();
          }}
          onPress={isSwiped ? undefined : onPress}
          style={styles.editButton}
        >
          <IconTile {...KIND_TILES[rule.kind]} />
          <View style={styles.text}>
            <Text variant="headline">{title}</Text>
            <Text color="textSecondary">{status}</Text>
          </View>
        </Touchable>
        <Switch
          // Switch does not translate aria-label for its native view.
          accessibilityLabel={title}
          value={rule.enabled}
          onValueChange={(enabled) => onChange({ type: "update", id, values: { enabled } })}
          trackColor={{ true: colors.goodFill }}
          hitSlop={SPACING.sm}
          style={styles.switch}
        />
      </Row>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: SPACING.lg },
  editButton: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: 14,
  },
  text: { flex: 1 },
  switch: { alignSelf: "center" },
  deleteButton: { alignItems: "center", justifyContent: "center", paddingHorizontal: SPACING.xl },
});

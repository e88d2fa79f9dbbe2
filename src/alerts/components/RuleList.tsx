import { Fragment, useState } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { RuleRow } from "@/alerts/components/RuleRow";
import type { LatestLevel } from "@/alerts/condition";
import { useRuleMutation } from "@/alerts/hooks/useAlertRules";
import { describeChangeError, MAX_RULE_COUNT, type RuleChange } from "@/alerts/ruleChanges";
import { describeRuleStatus } from "@/alerts/ruleText";
import type { AlertRule } from "@/api/generated";
import { useNow } from "@/time/useNow";
import { Banner } from "@/ui/Banner";
import { Card } from "@/ui/Card";
import { Divider } from "@/ui/Divider";
import { EmptyState } from "@/ui/EmptyState";
import { SYMBOLS } from "@/ui/symbols";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/theme";

type Props = {
  rules: AlertRule[];
  level: LatestLevel | null;
  /** Opens the rule with this `id`, or a new rule without one. */
  onEdit: (id?: string) => void;
};

export function RuleList({ rules, level, onEdit }: Props) {
  const nowMs = useNow();
  const [failure, setFailure] = useState<{ title: string; message: string } | null>(null);
  const { mutate } = useRuleMutation((error, { type }) => {
    const title = `Couldn’t ${type === "delete" ? "delete" : "change"} the alert`;
    setFailure({ title, message: describeChangeError(error) });
    AccessibilityInfo.announceForAccessibility(title);
  });

  function changeRule(change: RuleChange) {
    setFailure(null);
    mutate(change);
  }

  return (
    <>
      {failure && (
        <Banner
          variant="caution"
          symbol={SYMBOLS.warning}
          action={{ hint: "Dismisses", symbol: SYMBOLS.close, onPress: () => setFailure(null) }}
          {...failure}
        />
      )}
      {rules.length >= MAX_RULE_COUNT && (
        <Banner
          variant="neutral"
          symbol={{ ios: "info.circle.fill", android: "info" }}
          title={`You have all ${MAX_RULE_COUNT} alerts`}
          message="Delete one to add another."
        />
      )}
      {rules.length === 0 ? (
        <Card>
          <EmptyState
            symbol={{ ios: "bell.badge.fill", android: "notifications_active" }}
            title="No alerts yet"
            message="Get one notification when the lake passes a level you choose, or moves fast in a day."
            action={{ label: "Add an alert", onPress: () => onEdit() }}
          />
        </Card>
      ) : (
        <>
          <Card style={styles.card}>
            {rules.map((rule, ruleIndex) => (
              <Fragment key={rule.id}>
                <View style={styles.inset}>{ruleIndex > 0 && <Divider />}</View>
                <RuleRow
                  rule={rule}
                  status={describeRuleStatus(rule, level, nowMs)}
                  onPress={() => onEdit(rule.id)}
                  onChange={changeRule}
                />
              </Fragment>
            ))}
          </Card>
          <Text variant="caption" color="textSecondary" style={styles.inset}>
            {rules.length} of {MAX_RULE_COUNT} alerts. The level is checked every 15 minutes. Swipe
            an alert to delete it.
          </Text>
        </>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // Rows reach the card's edges, so that a swipe reveals Delete at the edge.
  card: { padding: 0, gap: 0 },
  inset: { paddingHorizontal: SPACING.lg },
});

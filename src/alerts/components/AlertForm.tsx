import { useState } from "react";
import { AccessibilityInfo, StyleSheet, useWindowDimensions } from "react-native";
import { ThresholdDiagram } from "@/alerts/components/ThresholdDiagram";
import { ThresholdField } from "@/alerts/components/ThresholdField";
import { isConditionMet } from "@/alerts/condition";
import { useConditionInput } from "@/alerts/hooks/useConditionInput";
import { useLatestLevel } from "@/alerts/hooks/useLatestLevel";
import { useRuleEditor } from "@/alerts/hooks/useRuleEditor";
import { describeSaveOutcome } from "@/alerts/ruleText";
import { describeThresholdRange } from "@/alerts/threshold";
import type { AlertRule } from "@/api/generated";
import { useNow } from "@/time/useNow";
import { Button } from "@/ui/Button";
import { Row } from "@/ui/Row";
import { SegmentedControl } from "@/ui/SegmentedControl";
import { Sheet } from "@/ui/Sheet";
import { Text } from "@/ui/Text";
import { FieldError } from "@/ui/TextField";

const KIND_OPTIONS = [
  { value: "above", label: "Is above" },
  { value: "below", label: "Is below" },
  { value: "change24h", label: "Changes" },
] as const;

/** Below this window height, at a font scale of 1, the form uses its compact layout. */
const COMPACT_HEIGHT = 660;

export function AlertForm({ rule }: { rule: AlertRule | undefined }) {
  const nowMs = useNow();
  const level = useLatestLevel();
  const { condition, ...input } = useConditionInput(rule, level?.levelFt);
  const { saveRule, deleteRule, pendingAction, errorMessage } = useRuleEditor(rule?.id);
  const rangeMessage = describeThresholdRange(input.kind);

  // A sheet rises with the keyboard only until it reaches the top of the screen, so the form
  // becomes shorter during typing to keep Save visible.
  const [isTyping, setIsTyping] = useState(false);
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height / fontScale < COMPACT_HEIGHT;
  const isKindVisible = !(isTyping && isCompact);

  function submitForm() {
    if (condition) saveRule(condition);
    else AccessibilityInfo.announceForAccessibility(rangeMessage);
  }

  return (
    <Sheet
      title={rule ? "Edit alert" : "New alert"}
      subtitle={isKindVisible ? "Tell me when the lake level" : undefined}
    >
      {isKindVisible && (
        <SegmentedControl
          accessibilityLabel="Condition"
          options={KIND_OPTIONS}
          value={input.kind}
          onChange={input.setKind}
        />
      )}
      <ThresholdField
        label={input.kind === "change24h" ? "Change in feet" : "Level in feet"}
        text={input.text}
        isInvalid={condition === null}
        isFocused={isTyping}
        onChangeText={input.setText}
        onStep={input.stepValue}
        onFocusChange={setIsTyping}
      />
      {condition === null && <FieldError message={rangeMessage} align="center" />}
      {level && !isTyping && (
        <ThresholdDiagram condition={condition} level={level} height={isCompact ? 108 : 150} />
      )}
      {condition && errorMessage !== null && <FieldError message={errorMessage} align="center" />}
      {condition && errorMessage === null && (
        <Text align="center" color={isConditionMet(condition, level) ? "fair" : "textSecondary"}>
          {describeSaveOutcome({ lastFiredAt: null, ...rule, ...condition }, level, nowMs)}
        </Text>
      )}
      <Row gap="md">
        {rule && (
          <Button
            label="Delete"
            variant="destructive"
            isBusy={pendingAction === "delete"}
            onPress={deleteRule}
            style={styles.deleteButton}
          />
        )}
        <Button
          label="Save"
          isBusy={pendingAction === "save"}
          onPress={submitForm}
          style={styles.saveButton}
        />
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({ deleteButton: { flexGrow: 1 }, saveButton: { flexGrow: 4 } });

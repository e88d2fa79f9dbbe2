import { useState } from "react";
import { AccessibilityInfo } from "react-native";
import type { AlertCondition } from "@/alerts/condition";
import {
  formatThreshold,
  getDefaultThreshold,
  parseThreshold,
  stepThreshold,
} from "@/alerts/threshold";
import type { AlertKind } from "@/api/generated";

/** `above` and `below` share their text. `change24h` has its own, because its range differs. */
function getTextKey(kind: AlertKind) {
  return kind === "change24h" ? "change" : "level";
}

/** The state of Alert Edit's controls. `condition` is null while the text is invalid. */
export function useConditionInput(
  initial: AlertCondition | undefined,
  levelFt: number | undefined,
) {
  const [kind, setKind] = useState(initial?.kind ?? "below");
  const [texts, setTexts] = useState(
    initial ? { [getTextKey(initial.kind)]: formatThreshold(initial.thresholdFt) } : {},
  );
  const defaultFt = getDefaultThreshold(kind, levelFt);
  const text = texts[getTextKey(kind)] ?? formatThreshold(defaultFt);
  const thresholdFt = parseThreshold(text, kind);

  function setText(nextText: string) {
    setTexts({ ...texts, [getTextKey(kind)]: nextText });
  }

  function stepValue(direction: 1 | -1) {
    const nextText = formatThreshold(stepThreshold(thresholdFt ?? defaultFt, kind, direction));
    setText(nextText);
    AccessibilityInfo.announceForAccessibility(`${nextText} feet`);
  }

  const condition = thresholdFt === null ? null : { kind, thresholdFt };
  return { kind, setKind, text, setText, stepValue, condition };
}

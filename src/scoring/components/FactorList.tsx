import { StyleSheet } from "react-native";
import { formatInteger } from "@/format";
import type { ScoreSubject } from "@/scoring/activities";
import type { Assessment } from "@/scoring/assessment";
import { describeFactor } from "@/scoring/factorText";
import { MAX_SCORE, sumFactors, type FactorName, type Score } from "@/scoring/scores";
import { IconCircle } from "@/ui/IconCircle";
import { ListCard } from "@/ui/ListCard";
import { ListRow } from "@/ui/ListRow";
import { Row } from "@/ui/Row";
import { SYMBOLS, type SymbolName } from "@/ui/symbols";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/theme";

const FACTORS: Record<FactorName, { title: string; symbol: SymbolName }> = {
  warning: { title: "Weather warning", symbol: SYMBOLS.warning },
  wind: { title: "Wind", symbol: SYMBOLS.wind },
  waves: { title: "Waves", symbol: SYMBOLS.waves },
  temperature: { title: "Temperature", symbol: SYMBOLS.temperature },
  precipitation: { title: "Chance of rain", symbol: SYMBOLS.rain },
  daylight: { title: "Daylight", symbol: SYMBOLS.sun },
  level: { title: "Lake level", symbol: SYMBOLS.level },
};

function getTotalLabel(subject: ScoreSubject, score: Score): string {
  if (subject === "overall") return "Average of the four activities";
  return MAX_SCORE + sumFactors(score.factors) < 0 ? "A score stops at" : "That leaves";
}

type Props = { subject: ScoreSubject; score: Score; assessment: Assessment };

export function FactorList({ subject, score, assessment }: Props) {
  const factors = score.factors.filter(({ name, delta }) => name !== "warning" || delta < 0);
  return (
    <ListCard>
      <TotalRow label="Every score starts at" value={MAX_SCORE} />
      {factors.map(({ name, delta }) => {
        const color = delta < 0 ? "poor" : "textSecondary";
        const background = delta < 0 ? "poorBackground" : "controlBackground";
        return (
          <ListRow
            key={name}
            title={FACTORS[name].title}
            subtitle={describeFactor(name, subject, assessment)}
            leading={
              <IconCircle
                symbol={FACTORS[name].symbol}
                size={36}
                color={color}
                background={background}
              />
            }
            trailing={
              <Text variant="headline" color={color}>
                {formatInteger(delta)}
              </Text>
            }
          />
        );
      })}
      <TotalRow label={getTotalLabel(subject, score)} value={score.value} />
    </ListCard>
  );
}

function TotalRow({ label, value }: { label: string; value: number }) {
  return (
    <Row accessible aria-label={`${label} ${value}`} role="group" style={styles.totalRow}>
      <Text color="textSecondary" style={styles.totalLabel}>
        {label}
      </Text>
      <Text variant="headline">{value}</Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  totalRow: { paddingVertical: SPACING.md },
  totalLabel: { flex: 1 },
});

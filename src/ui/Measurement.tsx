import { MISSING_VALUE, NOT_REPORTED } from "@/format";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import type { ColorName } from "@/ui/theme";

type Props = {
  /** The formatted number, or null when it is missing. */
  value: string | null;
  unit: string;
  variant?: "hero" | "largeTitle";
  color?: ColorName;
};

/** A large figure followed by its unit. */
export function Measurement({ value, unit, variant = "largeTitle", color }: Props) {
  if (value === null) {
    return (
      <Text variant={variant} color="textSecondary" role="img" aria-label={NOT_REPORTED}>
        {MISSING_VALUE}
      </Text>
    );
  }
  return (
    <Row accessible align="baseline" gap="xs" wrap>
      <Text variant={variant} color={color}>
        {value}
      </Text>
      <Text variant="headline" color="textSecondary">
        {unit}
      </Text>
    </Row>
  );
}

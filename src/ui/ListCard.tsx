import { Children, Fragment, isValidElement, type PropsWithChildren } from "react";
import { StyleSheet } from "react-native";
import { Card } from "@/ui/Card";
import { Divider } from "@/ui/Divider";
import { SPACING } from "@/ui/theme";

/** A card of rows with dividers between them. */
export function ListCard({ children }: PropsWithChildren) {
  return (
    <Card style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, rowIndex) => (
          <Fragment key={row.key}>
            {rowIndex > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.xs, gap: 0 } });

import { router } from "expo-router";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, useWindowDimensions, View, type ViewProps } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { IconCircle } from "@/ui/IconCircle";
import { Row } from "@/ui/Row";
import { SYMBOLS } from "@/ui/symbols";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/theme";
import { Touchable } from "@/ui/Touchable";

const MAX_HEIGHT_FRACTION = 0.85;

type Props = Pick<ViewProps, "onLayout"> & {
  title: string;
  subtitle?: string;
  children: ReactNode;
};

/** The content of a sheet route. The sheet fits it, and it scrolls when it is too tall. */
export function Sheet({ title, subtitle, onLayout, children }: Props) {
  const { height } = useWindowDimensions();
  const paddingBottom = Math.max(useSafeAreaInsets().bottom, 20);
  return (
    <ScrollView
      nestedScrollEnabled
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={onLayout}
      style={{ flexGrow: 0, maxHeight: height * MAX_HEIGHT_FRACTION }}
      contentContainerStyle={[styles.content, { paddingBottom }]}
    >
      <Row align="flex-start" gap="md">
        <View style={styles.heading}>
          <Text variant="sheetTitle" role="heading">
            {title}
          </Text>
          {subtitle !== undefined && <Text color="textSecondary">{subtitle}</Text>}
        </View>
        <Touchable aria-label="Close" onPress={() => router.back()}>
          <IconCircle symbol={SYMBOLS.close} />
        </Touchable>
      </Row>
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: 20, paddingTop: SPACING.xl, gap: SPACING.lg },
  heading: { flex: 1, alignSelf: "center" },
});

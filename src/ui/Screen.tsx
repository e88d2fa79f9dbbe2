import type { ReactNode } from "react";
import { RefreshControl, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { SPACING, useColors } from "@/ui/theme";
import { usePullToRefresh } from "@/ui/usePullToRefresh";

type Props = {
  title?: string;
  subtitle?: string;
  /** A control beside the title. */
  titleAccessory?: ReactNode;
  /** Set on a pushed screen, whose navigation bar already clears the status bar. */
  hasNavigationBar?: boolean;
  /** Enables pull to refresh. */
  onRefresh?: () => Promise<unknown>;
  children: ReactNode;
};

/** A scrolling column of cards that stays clear of the system bars and the keyboard. */
export function Screen(props: Props) {
  const { title, subtitle, titleAccessory, hasNavigationBar, onRefresh, children } = props;
  const backgroundColor = useColors().screenBackground;
  const insets = useSafeAreaInsets();
  const pullToRefresh = usePullToRefresh(onRefresh);
  return (
    <View style={{ flex: 1, backgroundColor, paddingTop: hasNavigationBar ? 0 : insets.top }}>
      <ScrollView
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
        refreshControl={onRefresh && <RefreshControl {...pullToRefresh} />}
      >
        {title !== undefined && (
          <Row justify="space-between" wrap>
            <View style={styles.heading}>
              <Text variant="largeTitle" role="heading">
                {title}
              </Text>
              {subtitle !== undefined && <Text color="textSecondary">{subtitle}</Text>}
            </View>
            {titleAccessory}
          </Row>
        )}
        {children}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm, gap: SPACING.md },
  heading: { flexShrink: 1, paddingHorizontal: SPACING.xs },
});

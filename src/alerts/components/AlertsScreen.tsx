import { router, Stack } from "expo-router";
import { StyleSheet } from "react-native";
import { NotificationBanner } from "@/alerts/components/NotificationBanner";
import { RuleList } from "@/alerts/components/RuleList";
import { useAlertRules } from "@/alerts/hooks/useAlertRules";
import { useLatestLevel } from "@/alerts/hooks/useLatestLevel";
import { MAX_RULE_COUNT } from "@/alerts/ruleChanges";
import { describeLatestLevel } from "@/alerts/ruleText";
import { ConnectionBanner } from "@/api/components/ConnectionBanner";
import { QueryContent } from "@/api/components/QueryContent";
import { Screen } from "@/ui/Screen";
import { Skeleton, SkeletonCard } from "@/ui/Skeleton";
import { TextButton } from "@/ui/TextButton";
import { SPACING } from "@/ui/theme";

function openAlertEdit(id?: string) {
  router.navigate({ pathname: "/alert-edit", params: id === undefined ? {} : { id } });
}

export function AlertsScreen() {
  const { query, rules } = useAlertRules();
  const level = useLatestLevel();

  const renderAddButton = () => (
    <TextButton
      label="Add"
      disabled={rules.length >= MAX_RULE_COUNT}
      onPress={() => openAlertEdit()}
      style={styles.addButton}
    />
  );

  return (
    <Screen
      hasNavigationBar
      title="Alerts"
      subtitle={level ? describeLatestLevel(level) : undefined}
      onRefresh={query.refetch}
    >
      <Stack.Screen options={{ headerRight: renderAddButton }} />
      <NotificationBanner hasRules={rules.length > 0} />
      {query.data && <ConnectionBanner query={query} message="Showing your saved alerts" />}
      <QueryContent
        query={query}
        resourceName="your alerts"
        skeleton={
          <Skeleton>
            <SkeletonCard />
          </Skeleton>
        }
      >
        {() => <RuleList rules={rules} level={level} onEdit={openAlertEdit} />}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({ addButton: { paddingHorizontal: SPACING.lg } });

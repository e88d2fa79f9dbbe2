import { useState } from "react";
import { AlertForm } from "@/alerts/components/AlertForm";
import { useAlertRules } from "@/alerts/hooks/useAlertRules";
import { QueryContent } from "@/api/components/QueryContent";
import { Sheet } from "@/ui/Sheet";
import { Skeleton, SkeletonBlock } from "@/ui/Skeleton";
import { Text } from "@/ui/Text";

/** Edits the rule with this `ruleId`, or a new rule without one. */
export function AlertEditSheet({ ruleId }: { ruleId: string | undefined }) {
  const { query, rules } = useAlertRules();
  const listedRule = rules.find(({ id }) => id === ruleId);
  // The form keeps the rule that it opened with, also while that rule is being deleted.
  const [rule, setRule] = useState(listedRule);
  if (listedRule && !rule) setRule(listedRule);

  if (ruleId === undefined || rule) return <AlertForm rule={rule} />;
  return (
    <Sheet title="Edit alert">
      <QueryContent
        query={query}
        resourceName="this alert"
        skeleton={
          <Skeleton>
            <SkeletonBlock height={120} />
          </Skeleton>
        }
      >
        {() => <Text>This alert has been deleted. You can add a new one in Alerts.</Text>}
      </QueryContent>
    </Sheet>
  );
}

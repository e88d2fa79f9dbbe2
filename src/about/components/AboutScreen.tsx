import { AnonymousIdCard } from "@/about/components/AnonymousIdCard";
import { SourceList } from "@/about/components/SourceList";
import { TopicList } from "@/about/components/TopicList";
import { CREDIT_TOPICS, ESTIMATE_TOPICS, PRIVACY_TOPICS } from "@/about/topics";
import { ConnectionBanner } from "@/api/components/ConnectionBanner";
import { useConditions } from "@/conditions/hooks/useConditions";
import { APP_VERSION } from "@/device/appVersion";
import { Screen } from "@/ui/Screen";
import { SectionTitle } from "@/ui/SectionTitle";
import { Text } from "@/ui/Text";

export function AboutScreen() {
  const query = useConditions();
  return (
    <Screen
      hasNavigationBar
      title="About"
      subtitle={`Lake Day, version ${APP_VERSION}`}
      onRefresh={query.refetch}
    >
      <ConnectionBanner query={query} message="The sources’ status can’t be updated" />
      <SectionTitle>Data sources</SectionTitle>
      <SourceList conditions={query.data} />
      <SectionTitle>How it’s estimated</SectionTitle>
      <TopicList topics={ESTIMATE_TOPICS} />
      <SectionTitle>Privacy</SectionTitle>
      <TopicList topics={PRIVACY_TOPICS} />
      <AnonymousIdCard />
      <SectionTitle>Credits</SectionTitle>
      <TopicList topics={CREDIT_TOPICS} />
      <Text variant="caption" color="textSecondary" align="center">
        Lake Day is independent of these agencies. Their readings are provisional and can be
        revised.
      </Text>
    </Screen>
  );
}

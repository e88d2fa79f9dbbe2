import { anonIdStore } from "@/device/anonId";
import { usePersistedStore } from "@/storage/persistedStore";
import { Card } from "@/ui/Card";
import { CopyField } from "@/ui/CopyField";
import { Text } from "@/ui/Text";

export function AnonymousIdCard() {
  const { anonId } = usePersistedStore(anonIdStore).value;
  if (anonId === null) return null;
  return (
    <Card>
      <Text variant="headline">Your anonymous ID</Text>
      <Text color="textSecondary">
        It was made at random on this phone and isn’t linked to you. Anyone who has it can change
        your alerts, so keep it private.
      </Text>
      <CopyField text={anonId} accessibilityLabel="Copy anonymous ID" />
    </Card>
  );
}

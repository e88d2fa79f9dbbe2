import { StyleSheet, View } from "react-native";
import type { Topic } from "@/about/topics";
import { IconTile } from "@/ui/IconTile";
import { ListCard } from "@/ui/ListCard";
import { Row } from "@/ui/Row";
import { Text } from "@/ui/Text";
import { SPACING } from "@/ui/theme";

export function TopicList({ topics }: { topics: Topic[] }) {
  return (
    <ListCard>
      {topics.map(({ title, text, tile }) => (
        <Row key={title} accessible align="flex-start" gap="md" style={styles.row}>
          {tile && <IconTile {...tile} />}
          <View style={styles.text}>
            <Text variant="headline">{title}</Text>
            <Text color="textSecondary">{text}</Text>
          </View>
        </Row>
      ))}
    </ListCard>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.md },
  text: { flex: 1, gap: 2 },
});

import { router } from "expo-router";
import { FallbackScreen } from "@/navigation/FallbackScreen";
import { EmptyState } from "@/ui/EmptyState";

export function NotFoundScreen() {
  return (
    <FallbackScreen>
      <EmptyState
        symbol={{ ios: "signpost.right.and.left.fill", android: "signpost" }}
        title="That link doesn’t work"
        message="It may be mistyped, or from another version of Lake Day."
        action={{ label: "Go to Today", onPress: () => router.dismissTo("/") }}
      />
    </FallbackScreen>
  );
}

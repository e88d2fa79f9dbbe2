import { router, type Href } from "expo-router";
import { AppCard } from "@/more/components/AppCard";
import { IconTile, type IconTileProps } from "@/ui/IconTile";
import { ListCard } from "@/ui/ListCard";
import { ListRow } from "@/ui/ListRow";
import { Screen } from "@/ui/Screen";

type MenuItem = IconTileProps & { href: Href; title: string; subtitle: string };

const MENU_SECTIONS: MenuItem[][] = [
  [
    {
      href: "/more/alerts",
      title: "Alerts",
      subtitle: "Know when the level changes",
      color: "orange",
      symbol: { ios: "bell.fill", android: "notifications" },
    },
    {
      href: "/more/saved-places",
      title: "Saved places",
      subtitle: "Your ramps, marinas and parks",
      color: "green",
      symbol: { ios: "bookmark.fill", android: "bookmark" },
    },
    {
      href: "/more/widgets",
      title: "Widgets and voice",
      subtitle: "The score, without opening the app",
      color: "purple",
      symbol: { ios: "square.grid.2x2.fill", android: "widgets" },
    },
  ],
  [
    {
      href: "/more/feedback",
      title: "Feedback",
      subtitle: "Bugs and suggestions",
      color: "blue",
      symbol: { ios: "bubble.left.fill", android: "chat_bubble" },
    },
    {
      href: "/more/about",
      title: "About",
      subtitle: "Data sources, privacy and credits",
      color: "gray",
      symbol: { ios: "info.circle.fill", android: "info" },
    },
  ],
];

export function MoreScreen() {
  return (
    <Screen title="More">
      <AppCard />
      {MENU_SECTIONS.map((items, sectionIndex) => (
        <ListCard key={sectionIndex}>
          {items.map(({ href, title, subtitle, ...tile }) => (
            <ListRow
              key={title}
              title={title}
              subtitle={subtitle}
              leading={<IconTile {...tile} />}
              onPress={() => router.navigate(href)}
            />
          ))}
        </ListCard>
      ))}
    </Screen>
  );
}

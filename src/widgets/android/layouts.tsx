import { FlexWidget, OverlapWidget, SvgWidget, type HexColor } from "react-native-android-widget";
import { BadgeRow } from "@/widgets/android/BadgeRow";
import { WidgetSymbol } from "@/widgets/android/WidgetSymbol";
import { WidgetText } from "@/widgets/android/WidgetText";
import type { MessageContent, ScoreContent } from "@/widgets/content";
import { buildDialSvg, DIAL_SIZE } from "@/widgets/dial";

/** `scale` multiplies every length, because each launcher has its own cell size. */
type Props<Content> = { content: Content; scale: number };

function ScoreBar({ content, scale }: Props<ScoreContent>) {
  const { gaugePercent, gaugeColor } = content;
  const bar = { height: 5 * scale, borderRadius: 3 * scale };
  return (
    <FlexWidget
      style={{
        ...bar,
        width: "match_parent",
        flexDirection: "row",
        marginBottom: 8 * scale,
        backgroundColor: "#FFFFFF33",
      }}
    >
      <FlexWidget style={{ ...bar, flex: gaugePercent, backgroundColor: gaugeColor as HexColor }} />
      <FlexWidget style={{ flex: 100 - gaugePercent }} />
    </FlexWidget>
  );
}

export function SmallLayout({ content, scale }: Props<ScoreContent>) {
  return (
    <FlexWidget style={{ width: "match_parent" }}>
      <WidgetText text={content.title} size={14 * scale} />
      <FlexWidget style={{ flexDirection: "row", flexGap: 4 * scale }}>
        <WidgetText text={content.scoreText} size={44 * scale} weight="700" />
        <WidgetText
          text={content.ratingLabel}
          size={14 * scale}
          weight="700"
          color={content.ratingColor}
        />
      </FlexWidget>
      <ScoreBar content={content} scale={scale} />
      <BadgeRow badge={content.badge} scale={scale}>
        <WidgetText text={content.levelText} size={16 * scale} />
      </BadgeRow>
      <WidgetText text={content.timestampText} size={12 * scale} weight="400" />
    </FlexWidget>
  );
}

export function MediumLayout({ content, scale }: Props<ScoreContent>) {
  const dial = { width: DIAL_SIZE * scale, height: DIAL_SIZE * scale };
  return (
    <FlexWidget
      style={{
        width: "match_parent",
        flexDirection: "row",
        alignItems: "center",
        flexGap: 12 * scale,
      }}
    >
      <FlexWidget style={{ paddingTop: 24 * scale }}>
        <OverlapWidget>
          <SvgWidget svg={buildDialSvg(content)} style={dial} />
          <FlexWidget style={{ ...dial, alignItems: "center", justifyContent: "center" }}>
            <WidgetText text={content.scoreText} size={38 * scale} weight="700" />
            <WidgetText text={content.ratingLabel} size={14 * scale} />
          </FlexWidget>
        </OverlapWidget>
      </FlexWidget>
      <FlexWidget style={{ width: 0, flex: 1, flexGap: 4 * scale }}>
        <WidgetText text={content.title} size={16 * scale} />
        {content.rows.map(({ symbol, text, fontSize }) => (
          <FlexWidget
            key={symbol.android}
            style={{ flexDirection: "row", alignItems: "center", flexGap: 6 * scale }}
          >
            <WidgetSymbol symbol={symbol} size={17 * scale} />
            <WidgetText text={text} size={fontSize * scale} maxLines={2} />
          </FlexWidget>
        ))}
        <BadgeRow badge={content.badge} scale={scale}>
          <WidgetText text={content.timestampText} size={12 * scale} weight="400" />
        </BadgeRow>
      </FlexWidget>
    </FlexWidget>
  );
}

export function MessageLayout(props: Props<MessageContent> & { isMedium: boolean }) {
  const { content, scale, isMedium } = props;
  return (
    <FlexWidget style={{ width: "match_parent", flexGap: 4 * scale }}>
      <FlexWidget
        style={{
          width: "match_parent",
          flexDirection: "row",
          alignItems: "center",
          justifyContent: "space-between",
          marginBottom: 14 * scale,
        }}
      >
        <WidgetText text={content.title} size={14 * scale} />
        <WidgetSymbol symbol={content.symbol} size={22 * scale} />
      </FlexWidget>
      <WidgetText text={content.headline} size={(isMedium ? 24 : 16) * scale} weight="700" />
      <WidgetText text={content.message} size={13 * scale} weight="400" maxLines={3} />
    </FlexWidget>
  );
}

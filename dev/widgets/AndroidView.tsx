import type { CSSProperties, ReactElement, ReactNode } from "react";
import type {
  FlexWidgetStyle,
  IconWidgetProps,
  TextWidgetProps,
  TextWidgetStyle,
} from "react-native-android-widget";
import { Text } from "./Text";

type Style = FlexWidgetStyle & TextWidgetStyle;
type Props = Omit<TextWidgetProps & IconWidgetProps, "style"> & {
  style?: Style;
  svg: string;
  children?: ReactNode;
};

/** The height of a one-line TextView in Roboto, relative to its font size. */
const LINE_HEIGHT = 1.33;

function convertLength(length: Style["width"]) {
  return length === "match_parent" ? "100%" : length;
}

function convertLayoutStyle(style: Style): CSSProperties {
  const { flexDirection = "column", backgroundGradient: gradient } = style;
  return {
    ...(style as CSSProperties),
    display: "flex",
    flexDirection,
    alignItems: style.alignItems ?? (flexDirection === "row" ? "baseline" : "flex-start"),
    flex: style.flex ?? "none",
    gap: style.flexGap,
    width: convertLength(style.width),
    height: convertLength(style.height),
    paddingInline: style.paddingHorizontal,
    paddingBlock: style.paddingVertical,
    backgroundImage: gradient && `linear-gradient(${gradient.from}, ${gradient.to})`,
  };
}

/** Approximates in HTML the Android views that a widget's element tree describes. */
export function AndroidView({ element }: { element: ReactElement }): ReactNode {
  const component = element.type as (props: Props) => ReactElement;
  const props = element.props as Props;
  const { style = {} } = props;
  const children = ([props.children].flat(2).filter(Boolean) as ReactElement[]).map(
    (child, childIndex) => <AndroidView key={childIndex} element={child} />,
  );

  switch (component.name) {
    case "FlexWidget":
      return <div style={convertLayoutStyle(style)}>{children}</div>;
    case "OverlapWidget":
      return <div className="overlap">{children}</div>;
    case "SvgWidget":
      return (
        <img width={style.width} src={`data:image/svg+xml,${encodeURIComponent(props.svg)}`} />
      );
    case "IconWidget":
      return (
        <div style={{ font: `${props.size}px/1.2 Symbols`, color: style.color }}>{props.icon}</div>
      );
    case "TextWidget": {
      const textStyle = { ...(style as CSSProperties), lineHeight: LINE_HEIGHT };
      return <Text text={props.text} maxLineCount={props.maxLines} style={textStyle} />;
    }
    default:
      return <AndroidView element={component(props)} />;
  }
}

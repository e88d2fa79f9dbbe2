import type { CSSProperties, ReactNode } from "react";
import { SUBJECT_SYMBOLS } from "@/scoring/activities";
import { SYMBOLS } from "@/ui/symbols";
import { Text } from "./Text";

type Paint = { color?: string; colors?: string[] };
type Modifiers = Partial<{
  background: { style: Paint };
  containerBackground: { style: Paint };
  fixedSize: object;
  font: { size: number; weight?: keyof typeof FONT_WEIGHTS };
  foregroundStyle: { style: Paint };
  frame: { width: number; height?: number };
  lineLimit: { limit: number };
  offset: { y: number };
  opacity: { value: number };
  padding: { horizontal?: number; vertical?: number };
  rotationEffect: { angle: number };
  strokeBorder: { content: Paint; style: { lineWidth: number; dash: number[] } };
  tint: { tint: Paint };
}>;

/** A view as expo-widgets' JavaScript runtime hands it to SwiftUI. */
export type IosNode = {
  type: string;
  props: Partial<{
    children: IosNode | (IosNode | false)[];
    modifiers: { $type: string }[];
    alignment: keyof typeof ALIGNMENTS;
    spacing: number;
    minLength: number;
    systemName: string;
    text: string;
    value: number;
  }>;
};

const FONT_WEIGHTS = { regular: 400, semibold: 600, bold: 700 };
const ALIGNMENTS = { leading: "stretch", center: "center", firstTextBaseline: "baseline" };
// SF Symbols are not available here, so each is drawn as its Material counterpart.
const SYMBOL_NAMES = [...Object.values(SYMBOLS), ...Object.values(SUBJECT_SYMBOLS)];

function convertModifiers(modifiers: Modifiers): CSSProperties {
  const { background, containerBackground, font, frame, offset, rotationEffect } = modifiers;
  return {
    flexShrink: modifiers.fixedSize || frame ? 0 : undefined,
    width: frame?.width,
    height: frame?.height,
    paddingInline: modifiers.padding?.horizontal,
    paddingBlock: modifiers.padding?.vertical,
    fontSize: font?.size,
    fontWeight: font?.weight && FONT_WEIGHTS[font.weight],
    color: modifiers.foregroundStyle?.style.color,
    opacity: modifiers.opacity?.value,
    translate: offset && `0 ${offset.y}px`,
    rotate: rotationEffect && `${rotationEffect.angle}deg`,
    ...(background && { backgroundColor: background.style.color, borderRadius: 999 }),
    ...(containerBackground && {
      height: "100%",
      padding: 16,
      alignItems: "stretch",
      backgroundImage: `linear-gradient(${containerBackground.style.colors?.join()})`,
    }),
  };
}

/** Approximates in HTML the SwiftUI views that a widget's node tree describes. */
export function IosView({
  node,
  isRootChild,
}: {
  node: IosNode;
  isRootChild?: boolean;
}): ReactNode {
  const { type, props } = node;
  const modifiers: Modifiers = Object.fromEntries(
    (props.modifiers ?? []).toReversed().map((modifier) => [modifier.$type, modifier]),
  );
  const style = convertModifiers(modifiers);
  const children = [props.children]
    .flat()
    .map(
      (child, childIndex) =>
        child && (
          <IosView key={childIndex} node={child} isRootChild={"containerBackground" in modifiers} />
        ),
    );
  const stack = {
    display: "flex",
    alignItems: ALIGNMENTS[props.alignment ?? "center"],
    gap: props.spacing,
  };

  switch (type) {
    case "VStackView":
      return (
        <div style={{ ...stack, flexDirection: "column", flexGrow: 1, ...style }}>{children}</div>
      );
    case "HStackView":
      return <div style={{ ...stack, flexGrow: isRootChild ? 1 : 0, ...style }}>{children}</div>;
    case "ZStackView":
      return (
        <div className="overlap" style={style}>
          {children}
        </div>
      );
    case "SpacerView":
      return <div style={{ flex: `1 0 ${props.minLength}px` }} />;
    case "TextView":
      return <Text text={props.text} maxLineCount={modifiers.lineLimit?.limit} style={style} />;
    case "ImageView":
      return (
        <div
          style={{
            ...style,
            fontFamily: "Symbols",
            fontSize: Number(style.fontSize) * 1.3,
            lineHeight: 1,
          }}
        >
          {SYMBOL_NAMES.find(({ ios }) => ios === props.systemName)?.android}
        </div>
      );
    case "ProgressView": {
      const fill = `${modifiers.tint?.tint.color} ${100 * (props.value ?? 0)}%`;
      return (
        <div
          style={{
            height: 4,
            borderRadius: 2,
            background: `linear-gradient(90deg, ${fill}, #FFFFFF33 0)`,
          }}
        />
      );
    }
    case "CircleView": {
      const { lineWidth = 0, dash } = modifiers.strokeBorder?.style ?? {};
      const stroke = {
        stroke: modifiers.strokeBorder?.content.color,
        strokeWidth: lineWidth,
        strokeDasharray: dash?.join(),
      };
      return (
        <svg style={style} fill="none" strokeLinecap="round" {...stroke}>
          <circle cx="50%" cy="50%" r={(Number(style.width) - lineWidth) / 2} />
        </svg>
      );
    }
    default:
      throw new Error(`IosView has no case for the view type ${type}`);
  }
}

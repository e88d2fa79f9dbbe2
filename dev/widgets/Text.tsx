import type { CSSProperties } from "react";

type Props = { text?: string; maxLineCount?: number; style?: CSSProperties };

export function Text({ text, maxLineCount, style }: Props) {
  return <p style={{ ...style, WebkitLineClamp: maxLineCount }}>{text}</p>;
}

import { Line } from "react-native-svg";
import { useColors } from "@/ui/theme";

export function ReferenceLine({ y, width }: { y: number; width: number }) {
  const stroke = useColors().textSecondary;
  return (
    <Line x2={width} y1={y} y2={y} stroke={stroke} strokeWidth={1.25} strokeDasharray={[4, 4]} />
  );
}

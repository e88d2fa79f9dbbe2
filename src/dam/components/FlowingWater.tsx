import Animated, { useAnimatedProps } from "react-native-reanimated";
import { Path } from "react-native-svg";
import { DamLayer } from "@/dam/components/DamLayer";
import type { FlowMotion } from "@/dam/flowMotion";
import { getLabelFrames } from "@/dam/geometry";
import { useLoopProgress } from "@/ui/useLoopProgress";

const AnimatedPath = Animated.createAnimatedComponent(Path);

const DASH_LENGTH = 9;
const DASH_PERIOD = 22;
const INTAKE = { x: 130, y: 258 };
const OUTLET = { x: 322, y: 259 };
const FOAM = { stroke: "#FFFFFF", strokeLinecap: "round", fill: "none" } as const;

/** Streamlines from the left edge to the intake, in the water below the level's label. */
function buildInflowPath(levelFt: number): string {
  const { top, height } = getLabelFrames(levelFt).level;
  return [241, 224, 207]
    .filter((startY) => startY > top + height)
    .map(
      (startY, index) =>
        `M${-7 * index} ${startY}Q75 ${startY} ${INTAKE.x} ${INTAKE.y - 4 * index}`,
    )
    .join("");
}

type Props = { levelFt: number; inflow: FlowMotion | null; outflow: FlowMotion | null };

export function FlowingWater({ levelFt, inflow, outflow }: Props) {
  return (
    <DamLayer>
      {inflow && <Current path={buildInflowPath(levelFt)} motion={inflow} opacity={0.45} />}
      {outflow && (
        <>
          <Current
            path={`M138 ${262 - 3.5 * outflow.intensity}H358`}
            motion={outflow}
            opacity={0.9}
          />
          <Spray motion={outflow} />
        </>
      )}
    </DamLayer>
  );
}

function Current({ path, motion, opacity }: { path: string; motion: FlowMotion; opacity: number }) {
  const progress = useLoopProgress(motion.cycleDurationMs);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: DASH_PERIOD * (1 - progress.get()),
  }));
  return (
    <AnimatedPath
      {...FOAM}
      testID="dam-current"
      d={path}
      strokeOpacity={opacity}
      strokeWidth={1.4 + 1.4 * motion.intensity}
      strokeDasharray={[DASH_LENGTH, DASH_PERIOD - DASH_LENGTH]}
      animatedProps={animatedProps}
    />
  );
}

/** Droplets on parabolas from the outlet. Each is a round line cap, so one path draws them all. */
function Spray({ motion: { intensity, dropletCount } }: { motion: FlowMotion }) {
  const progress = useLoopProgress(1500 - 700 * intensity);
  const animatedProps = useAnimatedProps(() => {
    let path = "";
    for (let index = 0; index < dropletCount; index++) {
      const phase = (progress.get() + index / dropletCount) % 1;
      // The golden ratio spreads the droplets' heights evenly.
      const peakHeight = (7 + 34 * intensity ** 2) * (0.35 + ((index * 0.618) % 1));
      const x = OUTLET.x + phase * (12 + 22 * intensity);
      path += `M${x} ${OUTLET.y - 4 * peakHeight * phase * (1 - phase)}h0.1`;
    }
    return { d: path };
  });
  return <AnimatedPath {...FOAM} strokeWidth={3.5 + 3 * intensity} animatedProps={animatedProps} />;
}

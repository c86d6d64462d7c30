import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from "react-native-reanimated";
import Svg, { Circle, Line } from "react-native-svg";

import { Text } from "@/components/ui/text";
import { DIAL_SPRING } from "@/constants/motion";
import type { ColorName } from "@/constants/tokens";
import { useThemeColors } from "@/hooks/use-theme";

/** Lengths below are in the units of this box, whose origin is the dial's centre. */
const VIEW_BOX = "-50 -50 100 100";
const SWEEP_DEGREES = 270;
/** Lets the user see the starting position before the pointer leaves it. */
const CHANGE_DELAY_MS = 400;

interface DialProps {
  size: number;
  color: ColorName;
  /** The text in the centre. */
  text: string;
  /** Ticks run clockwise from fully open, index 0, to the closed stop. */
  tickCount: number;
  tickIndex: number;
  /** For a change: the tick that the pointer starts from. */
  fromTickIndex?: number;
}

/** Returns degrees clockwise from the top. */
function calculateTickAngle(tickIndex: number, tickCount: number): number {
  return SWEEP_DEGREES * (tickIndex / Math.max(1, tickCount - 1) - 0.5);
}

function calculateTickEnds(angleDegrees: number) {
  const x = Math.sin((angleDegrees * Math.PI) / 180);
  const y = -Math.cos((angleDegrees * Math.PI) / 180);
  return { x1: 39 * x, y1: 39 * y, x2: 46 * x, y2: 46 * y };
}

export function Dial({ size, color, text, tickCount, tickIndex, fromTickIndex }: DialProps) {
  const colors = useThemeColors();
  const targetAngle = calculateTickAngle(tickIndex, tickCount);
  const pointerAngle = useSharedValue(calculateTickAngle(fromTickIndex ?? tickIndex, tickCount));
  const pointerStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${pointerAngle.get()}deg` }],
  }));
  const delayMs = fromTickIndex === undefined ? 0 : CHANGE_DELAY_MS;

  useEffect(
    () => pointerAngle.set(withDelay(delayMs, withSpring(targetAngle, DIAL_SPRING))),
    [pointerAngle, targetAngle, delayMs],
  );

  const firstHighlightedIndex = Math.min(fromTickIndex ?? 0, tickIndex);
  const lastHighlightedIndex = Math.max(fromTickIndex ?? 0, tickIndex);
  const fontSize = size * (text.length > 3 ? 0.22 : 0.3);

  return (
    <View aria-hidden className="items-center justify-center" style={{ width: size, height: size }}>
      <Svg viewBox={VIEW_BOX} width={size} height={size} style={StyleSheet.absoluteFill}>
        {Array.from({ length: tickCount }, (_, index) => {
          const isHighlighted = index >= firstHighlightedIndex && index <= lastHighlightedIndex;
          return (
            <Line
              key={index}
              {...calculateTickEnds(calculateTickAngle(index, tickCount))}
              stroke={isHighlighted ? colors[color] : colors.muted}
              strokeOpacity={isHighlighted ? 0.75 : 0.35}
              strokeWidth={tickCount > 30 ? 1.5 : 2.75}
              strokeLinecap="round"
            />
          );
        })}
        <Circle
          r={27}
          fill={colors[color]}
          fillOpacity={0.15}
          stroke={colors[color]}
          strokeWidth={2}
        />
      </Svg>
      <Animated.View style={[StyleSheet.absoluteFill, pointerStyle]}>
        <Svg viewBox={VIEW_BOX} width={size} height={size}>
          <Line y1={-34} y2={-47} stroke={colors[color]} strokeWidth={5} strokeLinecap="round" />
        </Svg>
      </Animated.View>
      <Text
        variant="heading"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.2 }}
      >
        {text}
      </Text>
    </View>
  );
}

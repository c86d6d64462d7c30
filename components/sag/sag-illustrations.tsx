import type { ReactNode } from "react";
import { View } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";

import { useThemeColors } from "@/hooks/use-theme";

/** Coordinates below are in a box of this size, with y pointing down. */
const SIZE = 88;
const SEAL_Y = 58;

function IllustrationFrame({ children }: { children: ReactNode }) {
  return (
    <View aria-hidden className="overflow-hidden rounded-xl bg-raised">
      <Svg width={SIZE} height={SIZE} viewBox={`0 0 ${SIZE} ${SIZE}`}>
        <G fill="none" strokeWidth={2} strokeLinecap="round" strokeLinejoin="round">
          {children}
        </G>
      </Svg>
    </View>
  );
}

/** A fork leg: the crown, the stanchion with its O-ring, the seal and the lower leg. */
function ForkLeg({ crownY, ringY }: { crownY: number; ringY: number }) {
  const colors = useThemeColors();
  return (
    <>
      <G stroke={colors.muted} strokeWidth={1.5}>
        <Path d={`M26 ${crownY} H44 V${SEAL_Y} H26 Z`} fill={colors.surface} />
        <Path d={`M-2 ${crownY} H44 q4 0 4 4 v3 q0 4 -4 4 H-2 Z`} fill={colors.border} />
        <Path d={`M22 ${SEAL_Y} H48 v40 H22 Z`} fill={colors.border} />
        <Path d={`M20 ${SEAL_Y} H50 v7 H20 Z`} fill={colors.border} />
      </G>
      <Path d={`M25 ${ringY} H45`} stroke={colors["accent-text"]} strokeWidth={4.5} />
    </>
  );
}

export function RiderIllustration() {
  const colors = useThemeColors();
  return (
    <IllustrationFrame>
      <G stroke={colors.muted}>
        <Circle cx={20} cy={66} r={13} />
        <Circle cx={68} cy={66} r={13} />
        <Path d="M20 66 L40 68 L60 49 L36 56 Z M40 68 L34 50 M30 49 H38 M68 66 L58 43" />
      </G>
      <Path
        d="M44 67 H39 L44 50 L32 35 L50 24 L51 35 L58 42"
        stroke={colors.foreground}
        strokeWidth={4}
      />
      <Circle cx={57} cy={17} r={5.5} fill={colors.foreground} />
      <Path
        d="M16 14 V36 M11 19 L16 14 L21 19 M11 31 L16 36 L21 31"
        stroke={colors["accent-text"]}
      />
    </IllustrationFrame>
  );
}

export function SealIllustration() {
  const colors = useThemeColors();
  return (
    <IllustrationFrame>
      <ForkLeg crownY={22} ringY={SEAL_Y - 3} />
      <Path d="M65 32 V56 M59 50 L65 56 L71 50" stroke={colors["accent-text"]} />
    </IllustrationFrame>
  );
}

export function MeasurementIllustration() {
  const colors = useThemeColors();
  return (
    <IllustrationFrame>
      <ForkLeg crownY={6} ringY={38} />
      <Path
        d={`M56 38 H74 M56 ${SEAL_Y} H74 M65 41 V55 M62 44 L65 41 L68 44 M62 52 L65 55 L68 52`}
        stroke={colors["accent-text"]}
      />
    </IllustrationFrame>
  );
}

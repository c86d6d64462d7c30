import {
  ADJUSTER_ROLE_DETAILS,
  clampToRange,
  formatAdjusterValue,
  getOpenValue,
  type AdjusterGroup,
} from "@detent/domain/adjusters";
import type { Adjuster } from "@detent/domain/records";

import type { ColorName } from "@/constants/tokens";

import { Dial } from "./dial";

const GROUP_COLORS: Record<AdjusterGroup, ColorName> = {
  spring: "accent-text",
  compression: "compression",
  rebound: "rebound",
};

export function getAdjusterColor(adjuster: Pick<Adjuster, "role">): ColorName {
  return GROUP_COLORS[ADJUSTER_ROLE_DETAILS[adjuster.role].group];
}

function calculateTickIndex(adjuster: Adjuster, value: number): number {
  return Math.round(
    Math.abs(clampToRange(adjuster, value) - getOpenValue(adjuster)) / adjuster.step,
  );
}

interface AdjusterDialProps {
  /** An adjuster that is counted in clicks or turns. */
  adjuster: Adjuster;
  value: number;
  fromValue?: number;
  size: number;
}

export function AdjusterDial({ adjuster, value, fromValue, size }: AdjusterDialProps) {
  return (
    <Dial
      size={size}
      color={getAdjusterColor(adjuster)}
      text={formatAdjusterValue(adjuster, value, "psi")}
      tickCount={Math.round((adjuster.max - adjuster.min) / adjuster.step) + 1}
      tickIndex={calculateTickIndex(adjuster, value)}
      fromTickIndex={fromValue === undefined ? undefined : calculateTickIndex(adjuster, fromValue)}
    />
  );
}

import { NUMBER_LIMITS } from "@detent/domain/records";
import type { FeelPoint } from "@detent/domain/setup-history";
import { formatDate } from "@detent/domain/units";
import { Fragment } from "react";
import { Pressable, View } from "react-native";
import Svg, { Circle, Line } from "react-native-svg";

import { Text } from "@/components/ui/text";
import { useThemeColors } from "@/hooks/use-theme";

const FEEL_LEVELS = [5, 4, 3, 2, 1];
const LEVEL_HEIGHT = 26;
const PLOT_HEIGHT = FEEL_LEVELS.length * LEVEL_HEIGHT;

function calculateY(feel: number): number {
  return (NUMBER_LIMITS.feel.max - feel + 0.5) * LEVEL_HEIGHT;
}

/** The dashed line that marks a setup change, in the plot and in its legend. */
export function SetupChangeLine({ x }: { x: string }) {
  const colors = useThemeColors();
  return (
    <Line x1={x} x2={x} y2="100%" stroke={colors.muted} strokeWidth={1.5} strokeDasharray="3 3" />
  );
}

interface FeelSeriesProps {
  points: readonly FeelPoint[];
  selectedRideId: string;
}

/** Each point is in the middle of a column of equal width, and a setup change is on its left edge. */
function FeelSeries({ points, selectedRideId }: FeelSeriesProps) {
  const colors = useThemeColors();
  const calculateX = (columnOffset: number) => `${(100 * columnOffset) / points.length}%`;
  return (
    <Svg width="100%" height={PLOT_HEIGHT}>
      {FEEL_LEVELS.map(calculateY).map((y) => (
        <Line key={y} x2="100%" y1={y} y2={y} stroke={colors.border} />
      ))}
      {points.map(({ ride, isSetupChanged }, index) => {
        const nextRide = points[index + 1]?.ride;
        const isSelected = ride.id === selectedRideId;
        return (
          <Fragment key={ride.id}>
            {isSetupChanged && <SetupChangeLine x={calculateX(index)} />}
            {nextRide && (
              <Line
                x1={calculateX(index + 0.5)}
                y1={calculateY(ride.feel)}
                x2={calculateX(index + 1.5)}
                y2={calculateY(nextRide.feel)}
                stroke={colors["accent-text"]}
                strokeWidth={2}
              />
            )}
            <Circle
              cx={calculateX(index + 0.5)}
              cy={calculateY(ride.feel)}
              r={isSelected ? 7 : 3.5}
              fill={isSelected ? colors.accent : colors.surface}
              stroke={colors["accent-text"]}
              strokeWidth={2}
            />
          </Fragment>
        );
      })}
    </Svg>
  );
}

interface FeelPlotProps extends FeelSeriesProps {
  now: Date;
  onSelect: (rideId: string) => void;
}

/** The series with its axis. A control over each column selects its ride and describes it to screen readers. */
export function FeelPlot({ points, selectedRideId, now, onSelect }: FeelPlotProps) {
  return (
    <View className="flex-row gap-2">
      <View aria-hidden className="items-center justify-around">
        {FEEL_LEVELS.map((level) => (
          <Text key={level} variant="caption" maxFontSizeMultiplier={1.3}>
            {level}
          </Text>
        ))}
      </View>
      <View className="flex-1">
        <View aria-hidden>
          <FeelSeries points={points} selectedRideId={selectedRideId} />
        </View>
        <View role="radiogroup" aria-label="Rated rides" className="absolute inset-0 flex-row">
          {points.map(({ ride, isSetupChanged }) => (
            <Pressable
              key={ride.id}
              role="radio"
              aria-label={`${formatDate(ride.startAt, now)}, felt ${ride.feel} out of 5${isSetupChanged ? ", after a setup change" : ""}`}
              aria-checked={ride.id === selectedRideId}
              onPress={() => onSelect(ride.id)}
              className="flex-1 rounded-lg active:bg-muted/20"
            />
          ))}
        </View>
      </View>
    </View>
  );
}

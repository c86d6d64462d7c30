import type { UserSettings } from "@detent/domain/records";
import { View } from "react-native";

import { Card, CardHeader } from "@/components/ui/card";
import { buildOptions, type SelectionProps } from "@/components/ui/options";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { Text } from "@/components/ui/text";
import { updateUserSettings } from "@/data/actions/user-actions";
import { useAction } from "@/hooks/use-action";
import { useFontScale } from "@/hooks/use-font-scale";
import { useUser } from "@/hooks/use-records";
import { useSession } from "@/hooks/use-session";

/** Without a width, Yoga stretches the control to the full row, below its label. */
const CONTROL_WIDTH = 152;

const PRESSURE_OPTIONS = buildOptions({ psi: "psi", bar: "bar" });
const WEIGHT_OPTIONS = buildOptions({ kg: "kg", lb: "lb" });
const DISTANCE_OPTIONS = buildOptions({ km: "km", mi: "miles" });

function UnitRow<Unit>(props: SelectionProps<Unit>) {
  const width = CONTROL_WIDTH * useFontScale();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <Text variant="strong">{props.label}</Text>
      <View className="max-w-full" style={{ width }}>
        <SegmentedControl {...props} />
      </View>
    </View>
  );
}

export function UnitsCard() {
  const { store } = useSession();
  const user = useUser();
  const saveAction = useAction((settings: Partial<UserSettings>) =>
    updateUserSettings(store, settings),
  );
  return (
    <Card>
      <CardHeader title="Units" />
      <UnitRow
        label="Pressure"
        options={PRESSURE_OPTIONS}
        value={user.unitsPressure}
        onChange={(unitsPressure) => saveAction.mutate({ unitsPressure })}
      />
      <UnitRow
        label="Weight"
        options={WEIGHT_OPTIONS}
        value={user.unitsWeight}
        onChange={(unitsWeight) => saveAction.mutate({ unitsWeight })}
      />
      <UnitRow
        label="Distance"
        options={DISTANCE_OPTIONS}
        value={user.unitsDistance}
        onChange={(unitsDistance) => saveAction.mutate({ unitsDistance })}
      />
    </Card>
  );
}

import { REMINDER_PERCENT, type ServicePreset } from "@detent/domain/service";
import { useFormikContext } from "formik";
import { View } from "react-native";

import { Chip } from "@/components/ui/chip";
import { Columns } from "@/components/ui/columns";
import { NumberField, TextField } from "@/components/ui/form/text-field";
import { Text } from "@/components/ui/text";

import { formatTaskFields, type TaskFormValues } from "./task-form-values";

/** A task's name and intervals. Pressing one of `presets` fills them in. */
export function TaskFields({ presets }: { presets: readonly ServicePreset[] }) {
  const { values, setValues } = useFormikContext<TaskFormValues>();
  return (
    <>
      <TextField name="task" label="Task" placeholder="What needs doing" returnKeyType="next" />
      {presets.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {presets.map((preset) => (
            <Chip
              key={preset.task}
              label={preset.task}
              onPress={() => void setValues({ ...values, ...formatTaskFields(preset) })}
            />
          ))}
        </View>
      )}
      <View className="gap-1.5">
        <Columns>
          <NumberField
            name="intervalHours"
            label="Every (hours ridden)"
            unit="h"
            className="flex-1"
          />
          <NumberField
            name="intervalDays"
            label="Every (days)"
            unit="days"
            inputMode="numeric"
            className="flex-1"
          />
        </Columns>
        <Text variant="caption">
          Set either or both: the first one reached counts. The task is due soon from{" "}
          {REMINDER_PERCENT}%.
        </Text>
      </View>
    </>
  );
}

import { formatIntervals, listServicePresets, type PresetQuery } from "@detent/domain/service";
import { useField } from "formik";
import { View } from "react-native";

import { CheckboxRow } from "@/components/ui/checkbox-row";
import { Field } from "@/components/ui/form/field";
import { NumberField } from "@/components/ui/form/text-field";

import { LastServiceField } from "./last-service-field";

interface InitialServiceFieldsProps {
  /** The path of an InitialServiceValues object in the form. */
  name: string;
  /** The component as typed so far. */
  component: PresetQuery;
}

/** The service tasks to track on a new component, and how much it has been used. */
export function InitialServiceFields({ name, component }: InitialServiceFieldsProps) {
  const tasksName = `${name}.excludedTasks`;
  const [{ value: excludedTasks }, , { setValue }] = useField<readonly string[]>(tasksName);

  function toggleTask(task: string, isSelected: boolean) {
    const otherTasks = excludedTasks.filter((excludedTask) => excludedTask !== task);
    void setValue(isSelected ? otherTasks : [...otherTasks, task]);
  }

  return (
    <View className="gap-3">
      <Field name={tasksName} label="Service to track" hint="You can change the intervals later.">
        {listServicePresets(component).map((preset) => (
          <CheckboxRow
            key={preset.task}
            label={preset.task}
            description={formatIntervals(preset)}
            isChecked={!excludedTasks.includes(preset.task)}
            onChange={(isSelected) => toggleTask(preset.task, isSelected)}
          />
        ))}
      </Field>
      <LastServiceField name={`${name}.lastServiceDate`} />
      <NumberField
        name={`${name}.priorHours`}
        label="Hours so far"
        unit="h"
        placeholder="0"
        hint="Since the last service, or since new. Rides you log by hand are added on top."
      />
    </View>
  );
}

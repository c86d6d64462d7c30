import type { ServiceItem } from "@detent/domain/records";
import { formatIntervals, listIncludedItemIds, OTHER_WORK_TASK } from "@detent/domain/service";
import { useFormikContext } from "formik";

import { Card } from "@/components/ui/card";
import { CheckboxRow } from "@/components/ui/checkbox-row";
import { Field } from "@/components/ui/form/field";

import type { VisitFormValues } from "./visit-form-values";

/** Selecting a full service also selects the smaller tasks, which the user can deselect again. */
export function VisitTasksField({ serviceItems }: { serviceItems: readonly ServiceItem[] }) {
  const { values, setFieldValue } = useFormikContext<VisitFormValues>();

  function toggleItem(item: ServiceItem, isSelected: boolean) {
    const itemIds = isSelected
      ? [...new Set([...values.serviceItemIds, ...listIncludedItemIds(item, serviceItems)])]
      : values.serviceItemIds.filter((id) => id !== item.id);
    void setFieldValue("serviceItemIds", itemIds);
  }

  return (
    <Field name="serviceItemIds" label="Tasks">
      <Card className="gap-1 py-2.5">
        {serviceItems.map((item) => (
          <CheckboxRow
            key={item.id}
            label={item.task}
            description={formatIntervals(item)}
            isChecked={values.serviceItemIds.includes(item.id)}
            onChange={(isSelected) => toggleItem(item, isSelected)}
          />
        ))}
        <CheckboxRow
          label={OTHER_WORK_TASK}
          description="A repair or a one-off job"
          isChecked={values.hasOtherWork}
          onChange={(isSelected) => void setFieldValue("hasOtherWork", isSelected)}
        />
      </Card>
    </Field>
  );
}

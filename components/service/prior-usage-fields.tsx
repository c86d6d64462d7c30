import { DateField } from "@/components/ui/form/date-field";
import { NumberField } from "@/components/ui/form/text-field";

export function LastServiceField({ name }: { name: string }) {
  return <DateField name={name} label="Last service" emptyText="Never, or not sure" />;
}

export function PriorHoursField({ name }: { name: string }) {
  return (
    <NumberField
      name={name}
      label="Hours so far"
      unit="h"
      placeholder="0"
      hint="Since the last service, or since new. Rides you logged by hand are added on top."
    />
  );
}

import { DateField } from "@/components/ui/form/date-field";

export function LastServiceField({ name }: { name: string }) {
  return <DateField name={name} label="Last service" emptyText="Never, or not sure" />;
}

import { useField } from "formik";
import X from "lucide-react-native/icons/x";
import { View } from "react-native";

import { Button } from "../button";
import { DateTimeInput } from "../date-time-input";
import { Field, type FieldProps } from "./field";

interface DateFieldProps extends FieldProps {
  /** Makes the field optional: the text shown for a null value. */
  emptyText?: string;
}

/** Its value is a Date, or null. */
export function DateField({ emptyText, ...fieldProps }: DateFieldProps) {
  const [{ value }, , { setValue, setTouched }] = useField<Date | null>(fieldProps.name);
  const changeValue = (date: Date | null) => {
    void setTouched(true, false);
    void setValue(date);
  };
  return (
    <Field {...fieldProps}>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <DateTimeInput
            label={fieldProps.label}
            mode="date"
            value={value}
            placeholder={emptyText}
            onChange={changeValue}
          />
        </View>
        {emptyText !== undefined && value && (
          <Button
            label={`Clear ${fieldProps.label}`}
            icon={X}
            variant="secondary"
            size="icon"
            onPress={() => changeValue(null)}
          />
        )}
      </View>
    </Field>
  );
}

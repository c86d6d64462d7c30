export interface Option<Value> {
  value: Value;
  label: string;
}

/** The props of every control that selects one of several options. */
export interface SelectionProps<Value> {
  /** Names the control for screen readers. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => void;
}

/** Turns a table of labels into options, in the table's order. */
export function buildOptions<Value extends string>(labels: Record<Value, string>): Option<Value>[] {
  return (Object.keys(labels) as Value[]).map((value) => ({ value, label: labels[value] }));
}
